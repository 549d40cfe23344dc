import type { Download } from '@watchround/core/route';
import type { IncidentFilter } from '@watchround/core/routes/incidents';
import { getCategoryLabel } from '@watchround/core/rules/incident';
import { between, MINUTE } from '@watchround/core/time';
import type { Call } from '../../platform/handlers';
import { csvExport } from '../csvExport';
import { listIncidents } from './queries';

const getElapsedMinutes = (from: string, to: string | null): number | null =>
  to ? Number((between(from, to) / MINUTE).toFixed(1)) : null;

export const exportIncidentsCsv = (call: Call, filter: IncidentFilter): Promise<Download> =>
  csvExport(call, {
    title: 'incidents.title',
    read: (ctx, paging) => listIncidents(ctx, { ...filter, ...paging }),
    columns: [
      ['incidents.number', (row) => row.number],
      ['incidents.category', (row, { t }) => getCategoryLabel(t, row.category)],
      ['incidents.severity', (row, { t }) => t(`incidents.severity.${row.severity}`)],
      ['common.state', (row, { t }) => t(`incidents.state.${row.state}`)],
      ['posts.post', (row) => row.postName],
      ['incidents.location', (row) => row.locationNote],
      ['incidents.reporter', (row) => row.reporterName],
      ['incidents.occurredAt', (row, { time }) => time(row.occurredAt)],
      ['incidents.reportedAt', (row, { time }) => time(row.reportedAt)],
      [
        'incidents.minutesToAcknowledge',
        (row) => getElapsedMinutes(row.receivedAt, row.acknowledgedAt),
      ],
      ['incidents.minutesToClose', (row) => getElapsedMinutes(row.receivedAt, row.closedAt)],
      ['incidents.description', (row) => row.note],
      ['incidents.outcome', (row) => row.outcome],
    ],
  });
