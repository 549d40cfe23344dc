import type { TextTable } from '../textTable';

export const inbox = {
  empty: ['No notifications', '暂无通知'],
  emptyHint: [
    'News about your shifts and records appears here.',
    '与您的班次和记录有关的消息会显示在这里。',
  ],
  markAllRead: ['Mark all as read', '全部标为已读'],
  new: ['New', '未读'],
  title: ['Inbox', '消息'],
} satisfies TextTable;
