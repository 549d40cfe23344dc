import type { TextTable } from '../textTable';

export const shifts = {
  absenceNotice: [
    'Not clocked in for the {{time}} shift: {{count}}',
    '{{time}} 的班次有 {{count}} 人未打卡',
  ],
  cancelled: ['Shift removed', '班次已取消'],
  cancelledNotice: [
    'Your shift at {{post}} on {{time}} is cancelled',
    '您 {{time}} 在{{post}}的班次已取消',
  ],
  clockInReminder: [
    'No clock-in has arrived for your {{time}} shift',
    '尚未收到您 {{time}} 班次的上班打卡',
  ],
  cover: ['Assign cover', '安排补位'],
  empty: ['No shifts on this day', '当天没有班次'],
  emptyHint: ['Plan who stands at which post.', '请安排各岗点的值勤人员。'],
  ends: ['Ends', '结束'],
  endsHint: ['A time before the start means the next day.', '早于开始时间即表示次日。'],
  leaverNotice: [
    '{{name}} is off the roster. Coming shifts that now need cover: {{count}}',
    '{{name}}已不再排班，有 {{count}} 个后续班次需要补位',
  ],
  new: ['Plan a shift', '安排班次'],
  notFieldStaff: ['This role does not work shifts', '该角色不参与排班'],
  onLeave: ['{{name}} is on leave then', '{{name}}该时段已请假'],
  overlap: ['{{name}} already has a shift at {{post}} then', '{{name}}该时段已在{{post}}有班次'],
  planned: ['Shift planned', '班次已安排'],
  plannedNotice: ['New shift at {{post}} on {{time}}', '新班次：{{time}}，{{post}}'],
  remove: ['Remove shift', '取消班次'],
  removeText: ['{{name}} is told that the shift is cancelled.', '将通知{{name}}该班次已取消。'],
  starts: ['Starts', '开始'],
  title: ['Shifts', '排班'],
  tooLong: ['A shift may last at most one day', '一个班次最长为一天'],
  uncovered: ['Uncovered', '待补位'],
  who: ['Who works it?', '由谁值勤？'],
} satisfies TextTable;
