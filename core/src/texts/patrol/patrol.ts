import type { TextTable } from '../textTable';

export const patrol = {
  alreadyEnded: ['This patrol had already ended', '本次巡逻已结束'],
  completeSummary: ['Every checkpoint was visited', '所有巡逻点均已到位'],
  end: ['End patrol', '结束巡逻'],
  ended: ['Patrol end', '巡逻结束'],
  endText_one: [
    '{{count}} checkpoint is left. It will count as missed and cost a credit point.',
    '还有 {{count}} 个巡逻点未到，将记为漏巡，每个扣 1 分。',
  ],
  endText_other: [
    '{{count}} checkpoints are left. Each will count as missed and cost a credit point.',
    '还有 {{count}} 个巡逻点未到，将记为漏巡，每个扣 1 分。',
  ],
  endTitle: ['End this patrol?', '结束本次巡逻？'],
  finished: ['Patrol finished', '巡逻已结束'],
  missed: ['Missed', '漏巡'],
  missedSummary_one: [
    '{{count}} checkpoint missed: −{{count}} credit',
    '漏巡 {{count}} 个点：信用分 −{{count}}',
  ],
  missedSummary_other: [
    '{{count}} checkpoints missed: −{{count}} credit',
    '漏巡 {{count}} 个点：信用分 −{{count}}',
  ],
  next: ['Next: {{name}}', '下一个：{{name}}'],
  noRoutesHint: ['Your supervisor lays out the routes.', '巡逻路线由主管设置。'],
  noRuns: ['No patrols yet', '暂无巡逻记录'],
  noRunsHint: [
    'Each patrol is kept here with its track and checkpoints.',
    '每次巡逻的轨迹和巡逻点都会保存在这里。',
  ],
  'outcome.already_done': ['{{name}} is already done', '{{name}}已巡过'],
  'outcome.hit': ['{{name}} confirmed', '{{name}}已确认'],
  'outcome.no_position': [
    'No position yet, so {{name}} does not count. Scan it again.',
    '暂无定位，{{name}}未计入，请重新扫码。',
  ],
  'outcome.too_far': [
    'You are {{distance}} from {{name}}. Come within 50 m.',
    '您距{{name}} {{distance}}，请到 50 米范围内。',
  ],
  'outcome.wrong_route': ['This code is not on this route', '该二维码不属于本路线'],
  progress: ['{{done}} of {{total}} checkpoints', '已巡 {{done}} / {{total}} 个点'],
  run: ['Patrol record', '巡逻详情'],
  runs: ['Patrol log', '巡逻记录'],
  scan: ['Scan checkpoint', '扫描巡逻点'],
  scanned: ['Checkpoint scan', '巡逻点扫码'],
  start: ['Start patrol', '开始巡逻'],
  started: ['Patrol start', '巡逻开始'],
  'state.done': ['Done', '已完成'],
  'state.running': ['Under way', '进行中'],
  title: ['Patrol', '巡逻'],
} satisfies TextTable;
