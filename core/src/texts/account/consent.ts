import type { TextTable } from '../textTable';

export const consent = {
  'answer.false': ['Declined', '未同意'],
  'answer.null': ['Not asked yet', '尚未询问'],
  'answer.true': ['Agreed', '已同意'],
  face: ['I agree to face checks', '我同意人脸核验'],
  faceChecks: ['Face checks', '人脸核验'],
  faceHint: [
    "Your selfies are compared with your staff photo, on your company's own server.",
    '您的自拍将在公司自己的服务器上与档案照片比对。',
  ],
  optional: [
    'Without these you can still patrol by QR code and clock in, and your clock-in is flagged for a supervisor. You can change your answers in Settings.',
    '即使不同意，您仍可扫码巡逻和打卡，但打卡会被标记并交主管查看。您可随时在设置中更改。',
  ],
  save: ['Save my answers', '保存我的选择'],
  title: ['Your consent', '授权同意'],
  track: ['I agree to tracking on duty', '我同意在岗期间记录轨迹'],
  trackHint: [
    'Your position is recorded every 30 seconds while you are clocked in or on patrol, and never otherwise.',
    '仅在上班或巡逻期间每 30 秒记录一次位置，其他时间不会记录。',
  ],
  tracking: ['Tracking', '轨迹记录'],
  withdraw: ['Withdraw', '撤回'],
  withdrawText: [
    'Your photos are deleted from the face library, and your clock-ins will be flagged.',
    '您的照片将从人脸库中删除，此后的打卡会被标记。',
  ],
  withdrawTitle: ['Withdraw consent to face checks?', '撤回人脸核验授权？'],
} satisfies TextTable;
