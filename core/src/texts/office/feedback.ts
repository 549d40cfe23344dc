import type { TextTable } from '../textTable';

export const feedback = {
  author: ['From', '反馈人'],
  dismiss: ['Dismiss', '不予认定'],
  empty: ['No feedback yet', '暂无反馈'],
  emptyHint: [
    'Praise and complaints about guards appear here.',
    '对保安员的表扬和投诉会显示在这里。',
  ],
  give: ['Give feedback', '提交反馈'],
  'kind.complaint': ['Complaint', '投诉'],
  'kind.praise': ['Praise', '表扬'],
  kindQuestion: ['What do you want to say about {{name}}?', '您对{{name}}有何反馈？'],
  memberQuestion: ['Who is it about?', '反馈对象是谁？'],
  'notice.assigned': ['Feedback about {{name}} needs your review', '关于{{name}}的反馈待您核实'],
  'notice.decided': ['Your feedback about {{name}} has been reviewed', '您对{{name}}的反馈已处理'],
  privacyHint: [
    'The guard never sees your name or your words, only a summary by the reviewer.',
    '保安员不会看到您的姓名和原文，只能看到审核人的摘要。',
  ],
  reviewer: ['Reviewer', '审核人'],
  send: ['Send', '发送'],
  sent: ['Feedback sent', '反馈已提交'],
  'state.dismissed': ['Dismissed', '未认定'],
  'state.pending': ['In review', '核实中'],
  'state.upheld': ['Upheld', '已认定'],
  summary: ['Summary', '处理摘要'],
  summaryHint: [
    'The guard reads this. Leave out anything that identifies the author.',
    '保安员会看到此摘要，请勿包含可识别反馈人的信息。',
  ],
  textQuestion: ['What happened?', '发生了什么？'],
  title: ['Feedback', '表扬与投诉'],
  uphold: ['Uphold', '认定属实'],
} satisfies TextTable;
