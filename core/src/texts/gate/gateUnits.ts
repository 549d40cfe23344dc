import type { TextTable } from '../textTable';

export const gateUnits = {
  add: ['Add a gate unit', '添加门口机'],
  'audit.added': ['Added the gate unit {{name}}', '添加了门口机{{name}}'],
  'audit.revoked': ['Revoked the gate unit {{name}}', '撤销了门口机{{name}}'],
  call: ['Call the gate', '呼叫门岗'],
  callHint: ['Press the button to speak to the gate operator.', '按下按钮，与门岗人员通话。'],
  code: ['Pairing code', '配对码'],
  codeHint: [
    'On the tablet or browser, choose “Use as a gate unit” on the sign-in screen and enter this code within {{minutes}} minutes.',
    '请在平板或浏览器的登录页选择“用作门口机”，并在 {{minutes}} 分钟内输入此配对码。',
  ],
  codeInvalid: ['This code is wrong, used or expired', '配对码错误、已使用或已过期'],
  empty: ['No gate units', '暂无门口机'],
  emptyHint: [
    'A gate unit is a tablet or browser from which visitors call the gate operators.',
    '门口机是供访客呼叫门岗人员的平板或浏览器。',
  ],
  nameQuestion: ['Where is it mounted?', '安装在哪里？'],
  operator: ['Gate operator', '门岗人员'],
  pair: ['Pair', '配对'],
  paired: ['Paired', '已配对'],
  pairingHint: [
    'Enter the code that your admin got under Gate units.',
    '请输入管理员在“门口机”中获取的配对码。',
  ],
  revoke: ['Revoke', '撤销'],
  revoked: ['This gate unit was revoked', '该门口机已被撤销'],
  revokeWarning: ['It can no longer call the gate.', '该设备将无法再呼叫门岗。'],
  setUp: ['Use as a gate unit', '用作门口机'],
  title: ['Gate units', '门口机'],
  unpaired: ['Not paired', '未配对'],
} satisfies TextTable;
