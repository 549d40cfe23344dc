import type { TextTable } from '../textTable';

export const field = {
  endBeforeStart: ['The end must be after the start', '结束时间必须晚于开始时间'],
  invalid: ['This is not a valid value', '填写的内容无效'],
  number: ['Enter a number, such as 1200 or 2.5', '请输入数字，例如 1200 或 2.5'],
  periodTooLong: ['Choose at most one year', '时间范围最长为一年'],
  required: ['This is required', '此项为必填项'],
  tooBig: ['Enter at most {{limit}}', '不能大于 {{limit}}'],
  tooFew: ['Add at least {{limit}}', '请至少添加 {{limit}} 项'],
  tooLong: ['Use at most {{limit}} characters', '最多 {{limit}} 个字符'],
  tooMany: ['At most {{limit}} are allowed', '最多允许 {{limit}} 项'],
  tooShort: ['Use at least {{limit}} characters', '至少需要 {{limit}} 个字符'],
  tooSmall: ['Enter at least {{limit}}', '不能小于 {{limit}}'],
  wholeNumber: ['Enter a whole number', '请输入整数'],
} satisfies TextTable;
