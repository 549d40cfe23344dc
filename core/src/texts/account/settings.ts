import type { TextTable } from '../textTable';

export const settings = {
  changeContact: ['Change phone or e-mail', '更改手机号或邮箱'],
  changeName: ['Change name', '更改姓名'],
  language: ['Language', '语言'],
  'language.en': ['English', 'English'],
  'language.zh-CN': ['简体中文', '简体中文'],
  signOut: ['Sign out', '退出登录'],
  signOutPending_one: [
    '{{count}} item is not sent yet. It stays on this device until you sign in here again.',
    '还有 {{count}} 项未发送，将保留在本机，待您再次登录后发送。',
  ],
  signOutPending_other: [
    '{{count}} items are not sent yet. They stay on this device until you sign in here again.',
    '还有 {{count}} 项未发送，将保留在本机，待您再次登录后发送。',
  ],
  signOutText: [
    'Tracking and notifications stop on this device.',
    '本机将停止记录轨迹和接收通知。',
  ],
  signOutTitle: ['Sign out?', '退出登录？'],
  title: ['Settings', '设置'],
  yourName: ['Your name', '您的姓名'],
} satisfies TextTable;
