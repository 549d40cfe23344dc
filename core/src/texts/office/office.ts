import type { TextTable } from '../textTable';

export const office = {
  byPost: ['By post', '按岗点'],
  noData: ['No data', '暂无数据'],
  settingsChanged: ['Changed the settings: {{what, text}}', '修改了设置：{{what, text}}'],
  stateChanged: [
    'This has changed meanwhile. It is now: {{state, text}}',
    '该记录已有变动，当前状态：{{state, text}}',
  ],
} satisfies TextTable;

export const waiting = {
  appeal: ['Hear the appeal of {{name}}', '审理{{name}}的申诉'],
  approval: ['Decide for {{name}}: {{kind, text}}', '审批{{name}}的申请：{{kind, text}}'],
  creditEntry: ['Acknowledge a score change: {{kind, text}}', '确认信用分变动：{{kind, text}}'],
  empty: ['Nothing waits for you', '没有待办事项'],
  emptyHint: [
    'Decisions, inspections, issues and tasks that need you appear here.',
    '需要您处理的审批、检查、问题和任务会显示在这里。',
  ],
  feedback: ['Review feedback about {{name}}', '核实关于{{name}}的反馈'],
  inspection: ['Inspect {{post}}', '检查{{post}}'],
  invitation: ['Answer the invitation: {{title}}', '回复会议邀请：{{title}}'],
  issue: ['Resolve: {{title}}', '解决问题：{{title}}'],
  publishEvaluations: ['Publish the evaluations for {{month}}', '发布{{month}}的月度考核'],
  rateEvaluations: ['Rate the guards for {{month}}', '为{{month}}的月度考核评分'],
  recheck: ['Recheck {{post}}', '复查{{post}}'],
  returnedApproval: ['Change your request: {{kind, text}}', '修改您的申请：{{kind, text}}'],
  rewards: ['Decide proposed rewards: {{count}}', '待决定的考核奖励：{{count}} 项'],
  since: ['Since {{time}}', '自 {{time}} 起'],
  submission: ['Review the details of {{name}}', '审核{{name}}提交的资料'],
  task: ['Task: {{title}}', '任务：{{title}}'],
  title: ['Waiting for me', '我的待办'],
} satisfies TextTable;
