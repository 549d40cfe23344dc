import type { TextTable } from '../textTable';

export const dispatch = {
  anyTrack: ["Replay someone's track", '回放人员轨迹'],
  clearSelection: ['Back to the list', '返回列表'],
  guardsTab: ['On duty ({{count}})', '在岗（{{count}}）'],
  incidentsTab: ['Incidents ({{count}})', '事件（{{count}}）'],
  live: ['Live', '实时'],
  nobody: ['Nobody is on duty', '当前无人在岗'],
  nobodyHint: [
    'Guards appear here when they clock in or start a patrol.',
    '保安员打卡或开始巡逻后会显示在这里。',
  ],
  noTrack: ['No track on this day', '当天没有轨迹'],
  noTrackHint: [
    'Positions are kept only on duty. Try another day.',
    '仅保存值勤期间的位置，请选择其他日期。',
  ],
  stale: ['No signal', '无信号'],
  title: ['Dispatch', '调度'],
  track: ['Track', '轨迹'],
} satisfies TextTable;
