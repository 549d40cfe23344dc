import type { TextTable } from '../textTable';

export const credit = {
  empty: ['No entries yet', '暂无记录'],
  emptyHint: [
    'Every change to the score is listed here with its reason.',
    '分数的每次变动及原因都会列在这里。',
  ],
  lateHit: ['{{point}} on {{route}} was visited in time', '已按时到达“{{route}}”的{{point}}'],
  missedPoint: ['Missed {{point}} on {{route}}', '漏巡“{{route}}”的{{point}}'],
  myRecord: ['My record', '我的档案'],
  scale: ['Starts at {{base}}, between 0 and {{max}}', '初始 {{base}} 分，范围 0 至 {{max}} 分'],
  score: ['Credit score', '信用分'],
} satisfies TextTable;
