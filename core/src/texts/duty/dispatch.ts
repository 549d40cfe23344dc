import type { TextTable } from '../textTable';

export const dispatch = {
  guardsTab: ['On duty ({{count}})', '在岗（{{count}}）'],
  incidentsTab: ['Incidents ({{count}})', '事件（{{count}}）'],
  live: ['Live', '实时'],
  nobody: ['Nobody is on duty', '当前无人在岗'],
  nobodyHint: [
    'Guards appear here when they clock in or start a patrol.',
    '保安员打卡或开始巡逻后会显示在这里。',
  ],
  stale: ['No signal', '无信号'],
  title: ['Dispatch', '调度'],
} satisfies TextTable;
