import type { TextTable } from '../textTable';

export const push = {
  enable: ['Turn on notifications', '开启通知'],
  hostNotAllowed: [
    'This server does not send notifications through {{host}}',
    '此服务器不通过 {{host}} 发送通知',
  ],
  'kind.alarm': ['Alarms and emergencies', '警报与应急'],
  'kind.duty': ['Duty, patrol and tasks', '勤务、巡逻与任务'],
  'kind.incidents': ['Incidents', '事件'],
  'kind.office': ['Office', '办公'],
  'kind.publications': ['Tenders and news', '招标与资讯'],
  sendTest: ['Send a test notification', '发送测试通知'],
  alwaysOn: ['These cannot be switched off.', '此类通知无法关闭。'],
  'status.blocked': [
    "Notifications are blocked in this device's settings.",
    '通知已在本机设置中被禁用。',
  ],
  'status.noDistributor': [
    'Install a UnifiedPush app, such as ntfy, to be notified while Watchround is closed.',
    '请安装 ntfy 等 UnifiedPush 应用，以便在 Watchround 关闭时接收通知。',
  ],
  'status.off': [
    'This device is not notified while the app is closed.',
    '应用关闭时，本机不会收到通知。',
  ],
  'status.on': ['This device receives notifications.', '本机可接收通知。'],
  'status.unavailable': [
    'Notifications show while the app is open. Unanswered alarms follow by SMS or e-mail.',
    '通知仅在应用打开时显示，未确认的警报会通过短信或邮件发送。',
  ],
  testBody: ['Notifications work on this device', '本机通知功能正常'],
  title: ['Notifications', '通知'],
} satisfies TextTable;
