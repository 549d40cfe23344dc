import type { TextTable } from '../textTable';

export const audit = {
  codesPrinted: ['Printed the checkpoint codes of {{name}}', '打印了“{{name}}”的巡逻点二维码'],
  companyEdited: [
    'Set the company to {{name}}, licence {{licenceNo}}, {{timeZone}}',
    '将公司信息改为{{name}}，许可证号 {{licenceNo}}，时区 {{timeZone}}',
  ],
  consent: [
    'Consent to face checks: {{face, text}}. To tracking: {{track, text}}',
    '同意人脸核验：{{face, text}}；同意轨迹记录：{{track, text}}',
  ],
  contactChanged: ['Changed their phone number or e-mail address', '更改了本人的手机号或邮箱'],
  empty: ['Nothing logged yet', '暂无记录'],
  emptyHint: [
    'Changes to roles, faces and settings, and every export, appear here.',
    '角色、人脸、设置的变更及所有导出操作都会显示在这里。',
  ],
  exported: ['Exported: {{what, text}}', '导出了：{{what, text}}'],
  faceAdded: ['Added a face photo of {{name}}', '添加了{{name}}的人脸照片'],
  faceRemoved: ['Removed a face photo of {{name}}', '删除了{{name}}的人脸照片'],
  invited: ['Invited {{name}} as {{role, text}}', '邀请{{name}}担任{{role, text}}'],
  markedLeft: ['Marked {{name}} as left', '为{{name}}办理了离职'],
  rejoined: [
    'Joined their record to an account by a new invite',
    '通过新的邀请将本人档案关联到账号',
  ],
  renamed: ['Changed their name from {{from}} to {{to}}', '将姓名由{{from}}改为{{to}}'],
  roleChanged: ['Gave {{name}} the role {{role, text}}', '将{{name}}的角色改为{{role, text}}'],
  title: ['Audit log', '操作日志'],
} satisfies TextTable;
