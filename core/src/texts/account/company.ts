import type { TextTable } from '../textTable';

export const company = {
  auditRetention: ['Set track retention to {{days}} days', '将轨迹保存期限设为 {{days}} 天'],
  licenceNo: ['Licence number', '许可证号'],
  name: ['Company name', '公司名称'],
  retention: ['Track retention', '轨迹保存期限'],
  retentionDays: ['For how many days are tracks kept?', '轨迹保存多少天？'],
  retentionHint: [
    'Older tracks are deleted for good, except around an incident or emergency.',
    '超期轨迹将被永久删除，事件或应急前后的轨迹除外。',
  ],
  timeZone: ['Time zone', '时区'],
  timeZoneHint: [
    'All times are shown in it, and it decides when a day ends.',
    '所有时间均按此时区显示，并据此划分日期。',
  ],
  title: ['Company', '公司'],
} satisfies TextTable;
