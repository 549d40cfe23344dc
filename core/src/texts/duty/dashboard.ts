import type { TextTable } from '../textTable';

export const dashboard = {
  clockedIn: ['Clocked in / shifts', '已打卡 / 班次'],
  flagged: ['Flagged records', '考勤异常'],
  noRuns: ['No patrols on this day', '当天没有巡逻记录'],
  openIncidents: ['Open incidents', '未结事件'],
  patrolCompletion: ['Patrol completion', '巡逻完成率'],
  title: ['Dashboard', '勤务看板'],
} satisfies TextTable;
