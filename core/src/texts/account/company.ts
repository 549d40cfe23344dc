import type { TextTable } from '../textTable';

export const company = {
  licenceNo: ['Licence number', '许可证号'],
  name: ['Company name', '公司名称'],
  timeZone: ['Time zone', '时区'],
  timeZoneHint: [
    'All times are shown in it, and it decides when a day ends.',
    '所有时间均按此时区显示，并据此划分日期。',
  ],
  title: ['Company', '公司'],
} satisfies TextTable;
