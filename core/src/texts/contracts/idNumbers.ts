import type { TextTable } from '../textTable';

export const idNumbers = {
  auditSet: ['Set the ID number of {{name}}', '设置了{{name}}的证件号码'],
  badFormat: ['Enter 6 to 30 letters and digits', '请输入 6 至 30 位字母或数字'],
  badResidentNumber: [
    'This is not a valid resident ID number. Check each digit.',
    '身份证号码无效，请逐位核对。',
  ],
  dialogTitle: ['ID number of {{name}}', '{{name}}的证件号码'],
  duplicate: ['{{name}} already has this ID number', '{{name}}已使用该证件号码'],
  hint: ['Only the last four characters can be seen after saving.', '保存后只能查看后四位。'],
  label: ['ID number', '证件号码'],
} satisfies TextTable;
