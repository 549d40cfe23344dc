import type { TextTable } from '../textTable';

export const home = {
  goHome: ['Go to Home', '返回首页'],
  'group.command': ['Command', '指挥'],
  'group.company': ['Company', '公司'],
  'group.mine': ['My work', '我的工作'],
  'group.more': ['More', '更多'],
  'group.office': ['Office', '办公'],
  notFound: ['There is no such page', '页面不存在'],
  notFoundHint: [
    'The link may be old, or meant for another role.',
    '链接可能已失效，或仅供其他角色使用。',
  ],
  screenErrorHint: [
    'Your unsent records are safe, and alarms still work.',
    '未发送的记录不会丢失，警报功能仍然可用。',
  ],
  'setup.awaitingStaff': [
    'Nobody has joined yet. Shifts can be planned once they enter their code.',
    '还没有人加入。对方输入邀请码后即可排班。',
  ],
  'setup.hasPost': ['Add your first post', '添加第一个岗点'],
  'setup.hasRoute': ['Lay out a patrol route', '设置巡逻路线'],
  'setup.hasShift': ['Plan the first shift', '安排第一个班次'],
  'setup.hasStaff': ['Invite your people', '邀请员工'],
  'setup.title': ['Get your company ready', '完成公司的初始设置'],
  title: ['Home', '首页'],
  unread: ['{{title}}, {{count}} unread', '{{title}}，{{count}} 条未读'],
} satisfies TextTable;
