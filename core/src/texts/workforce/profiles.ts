import type { TextTable } from '../textTable';

export const profiles = {
  'audit.printed': ['Printed the card of {{name}}', '打印了{{name}}的工牌'],
  'audit.replaced': ['Replaced the QR code of {{name}}', '更换了{{name}}的二维码'],
  code: ['QR code', '二维码'],
  dutyYears: ['Duty years', '从业年限'],
  employed: ['Employed', '在职'],
  incidentCount: ['Incidents reported', '上报事件'],
  left: ['No longer employed', '已离职'],
  notProfileCode: ["This is not the QR code of a guard's card", '这不是保安员工牌上的二维码'],
  open: ['Open public profile', '查看公开档案'],
  openOwn: ['See my own profile', '查看我的公开档案'],
  patrolCount: ['Patrols completed', '完成巡逻'],
  print: ['Print card', '打印工牌'],
  printedHint: ['Scan with Watchround', '请用 Watchround 扫码'],
  replace: ['Replace code', '更换二维码'],
  replaced: ['Code replaced. Print the card again.', '二维码已更换，请重新打印工牌。'],
  replaceWarning: [
    'Every card printed with the current code stops working.',
    '印有当前二维码的工牌都将失效。',
  ],
  rewardCount: ['Rewards', '获得奖励'],
  scan: ['Scan a card', '扫描工牌'],
  scanHint: [
    "The QR code on a guard's card shows their company, licence and record, and lets you give feedback.",
    '扫描保安员工牌上的二维码，可查看其公司、证件和履职记录，并提交评价。',
  ],
  scanTitle: ['Check who is on guard', '核验保安员身份'],
  shiftCount: ['Shifts worked', '出勤班次'],
  single: ['Public profile', '公开档案'],
  title: ['QR scan', '扫一扫'],
  totals: ['Lifetime record', '从业记录'],
  unknownCode: [
    'This code is not valid. It may have been replaced.',
    '此二维码无效，可能已被更换。',
  ],
} satisfies TextTable;
