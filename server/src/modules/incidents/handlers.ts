import type { incidentRoutes } from '@watchround/core/routes/incidents';
import { correctedTime, oversees } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { raiseAlarm } from '../alarms/ringing';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { supervisorIds } from '../members/directory';
import { claimAttachments } from './attachments';
import { getCategoryByKey, getReportableCategory } from './categories';
import { exportIncidentsCsv } from './csvExport';
import {
  acknowledgeIncident,
  assignIncidentTask,
  linkDuplicate,
  listNearestGuards,
  moveIncident,
} from './handling';
import { insertIncident, isIncidentStored } from './open';
import { exportIncidentPdf } from './pdfExport';
import {
  getIncidentRecord,
  getIncidentStatistics,
  getVisibleIncident,
  listIncidents,
} from './queries';

export const incidentHandlers: Handlers<typeof incidentRoutes> = {
  list: listIncidents,
  getStatistics: getIncidentStatistics,
  get: (ctx, { incidentId }) => getIncidentRecord(ctx, incidentId),
  exportCsv: { detached: exportIncidentsCsv },
  exportPdf: { detached: exportIncidentPdf },
  acknowledge: (ctx, { incidentId }) => acknowledgeIncident(ctx, incidentId),
  move: moveIncident,
  listNearestGuards: (ctx, { incidentId }) => listNearestGuards(ctx, incidentId),
  assignTask: assignIncidentTask,
  linkDuplicate,

  async report(ctx, { photoIds, clipIds, categoryId, occurredAt, ...report }) {
    if (await isIncidentStored(ctx, report.id)) return;
    await claimAttachments(ctx, { photoIds, clipIds });
    const at = correctedTime(ctx, report.at);
    await insertIncident(ctx, {
      ...report,
      at,
      reporterId: ctx.me.id,
      category: categoryId
        ? await getReportableCategory(ctx, categoryId)
        : await getCategoryByKey(ctx, 'other'),
      occurredAt: occurredAt && occurredAt < at ? occurredAt : at,
      mediaIds: [...photoIds, ...clipIds],
    });
    if (report.severity === 'critical')
      await raiseAlarm(ctx, {
        incidentId: report.id,
        kind: 'critical_incident',
        memberId: ctx.me.id,
      });
  },

  async addNote(ctx, { id, incidentId, at, note, photoIds, clipIds }) {
    const { number, participantIds } = await getVisibleIncident(ctx, incidentId);
    const isNew = await addHistoryEntry(ctx, incidentId, {
      id,
      text: 'incidents.step.note',
      note,
      mediaIds: [...photoIds, ...clipIds],
      at: correctedTime(ctx, at),
    });
    if (!isNew) return;
    await claimAttachments(ctx, { photoIds, clipIds });
    ctx.live.involve(...participantIds);
    if (oversees(ctx)) return;
    await notify(ctx, await supervisorIds(ctx), {
      text: 'incidents.noteNotice',
      params: { name: ctx.me.name, number },
      link: `/incidents/${incidentId}`,
    });
  },
};
