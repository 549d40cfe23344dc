import type { TextTable } from '../textTable';

export const onPost = {
  confirmOvertime: ['Work {{hours}} h overtime', '加班 {{hours}} 小时'],
  handover: ['Handover note', '交接留言'],
  handoverHint: [
    'Optional. The next guard reads it at clock-in.',
    '选填。下一班人员上班打卡时会看到。',
  ],
  handoverNotes: ['Handover notes', '交接留言'],
  handoverNotice: ['{{name}} left a handover note', '{{name}}写了交接留言'],
  handoverQuestion: ['What should the next guard know?', '有什么需要告诉下一班？'],
  markRead: ['I have read this', '我已阅读'],
  nextShift: [
    'Your next shift runs from {{time}}. Clock out, then clock in for it.',
    '您的下一班次从 {{time}} 开始。请先下班打卡，再为该班次上班打卡。',
  ],
  noPost: [
    'This clock-out belongs to no post, so nobody would see the note',
    '该下班卡不属于任何岗点，留言无人可见',
  ],
  orders: ['Post orders', '岗位守则'],
  ordersHint: [
    'Guards at this post can read them without a signal.',
    '本岗点的保安员无网络时也可查看。',
  ],
  overtimeConfirmed: ['Overtime confirmed', '已确认加班'],
  shiftEnded: [
    'Your shift has ended and tracking has stopped. Clock out, or confirm overtime.',
    '您的班次已结束，轨迹记录已停止。请下班打卡或确认加班。',
  ],
  trackingEnds: ['Tracking stops at {{time}}', '轨迹记录将于 {{time}} 停止'],
} satisfies TextTable;
