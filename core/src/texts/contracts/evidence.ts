import type { TextTable } from '../textTable';

export const evidence = {
  agreed: ['Read and agreed to sign electronically: {{time}}', '阅读并同意电子签署：{{time}}'],
  code: [
    'One-time code: sent to {{contact}} and entered correctly',
    '一次性验证码：发送至 {{contact}} 并验证通过',
  ],
  heading: ['Signatures and evidence', '签署页及存证信息'],
  idNumber: [
    'ID number ending in {{lastFour}}: matches the staff archive',
    '证件号码（尾号 {{lastFour}}）：与员工档案一致',
  ],
  originalHash: ['SHA-256 of the original file: {{hash}}', '原始文件 SHA-256：{{hash}}'],
  reference: ['Reference: {{id}}', '合同编号：{{id}}'],
  rejoined: [
    'This staff record was joined to an account by a new invite: {{time}}',
    '该员工档案曾通过新的邀请关联账号：{{time}}',
  ],
  scope: [
    "Identity was checked against the employer's staff archive, not a state register. The company issued the certificates and holds their keys.",
    '身份核验依据用人单位的员工档案，而非国家身份数据库。证书由公司签发，密钥由公司保管。',
  ],
  sealed: [
    'Company seal, applied after all signatures: {{time}}',
    '公司印章，于全部签署完成后加盖：{{time}}',
  ],
  selfVouched: [
    'Nobody else reviewed this: the company had no other admin or supervisor.',
    '未经他人复核：公司当时没有其他管理员或主管。',
  ],
  signed: ['Signed: {{time}}', '签署时间：{{time}}'],
  term: ['Term: {{start}} – {{end}}', '合同期限：{{start}} – {{end}}'],
  timeZone: ['Time zone: {{timeZone}}', '时区：{{timeZone}}'],
  title: ['Contract: {{title}}', '合同名称：{{title}}'],
  vouched: [
    'Vouched for by {{name}}, {{time}}: {{reason}}',
    '由{{name}}于 {{time}} 担保：{{reason}}',
  ],
} satisfies TextTable;
