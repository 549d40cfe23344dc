import type { patrolReportRoutes } from '@watchround/core/routes/patrolReports';
import type { Handlers } from '../../platform/handlers';
import { csvExport } from '../csvExport';
import { renderClientReport } from './clientReport';
import { loadClientReport } from './clientReportData';
import { listMostMissed, listPatrolGroups, sumPatrolCounts } from './statistics';

const toPercentage = (part: number, total: number): number | null =>
  total ? Number(((100 * part) / total).toFixed(1)) : null;

export const patrolReportHandlers: Handlers<typeof patrolReportRoutes> = {
  listMostMissed,

  async getStatistics(ctx, input) {
    const groups = await listPatrolGroups(ctx, input);
    return { groups, total: sumPatrolCounts(groups) };
  },

  exportCsv: {
    detached: (call, input) =>
      csvExport(call, {
        title: 'patrolReports.title',
        read: async (ctx) => ({ items: await listPatrolGroups(ctx, input), next: null }),
        columns: [
          [`patrolReports.dimension.${input.groupBy}`, (row) => row.name],
          ['patrolReports.pointsDue', (row) => row.pointsDue],
          ['patrolReports.pointsHit', (row) => row.pointsHit],
          ['patrolReports.completionPercent', (row) => toPercentage(row.pointsHit, row.pointsDue)],
          ['patrolReports.roundsDue', (row) => row.roundsDue],
          ['patrolReports.roundsOnTime', (row) => row.roundsOnTime],
          ['patrolReports.roundsMissed', (row) => row.roundsMissed],
          [
            'patrolReports.punctualityPercent',
            (row) => toPercentage(row.roundsOnTime, row.roundsDue),
          ],
          ['patrolReports.roundsExcused', (row) => row.roundsExcused],
        ],
      }),
  },

  exportClientReport: {
    detached: async (call, { postId, day, language }) =>
      renderClientReport(
        call.runtime,
        await call.transact((ctx) => loadClientReport(ctx, postId, day)),
        language,
      ),
  },
};
