import { formats as createFormats, type Formats } from '@watchround/core/formats';
import type { Download, Parsed } from '@watchround/core/route';
import type { IncidentRecord, incidentRoutes } from '@watchround/core/routes/incidents';
import type { Attachment } from '@watchround/core/routes/media';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { between, SECOND } from '@watchround/core/time';
import { translator, type Translate } from '@watchround/core/translate';
import type { Content } from 'pdfmake/interfaces';
import type { Call } from '../../platform/handlers';
import { renderPdfReport } from '../../platform/pdf';
import { createPdfDetails, createPdfHeading, createPdfHistory } from '../../platform/pdfContent';
import { audit } from '../audit';
import { storedFile } from '../media/attachments';
import { createPdfPhoto } from '../media/pdfPhoto';
import { getIncidentRecord } from './queries';

/** Photos two to a row, then a line for each voice clip and each file that has not arrived. */
async function renderMedia(
  call: Call,
  media: Attachment[],
  t: Translate,
  formats: Formats,
): Promise<Content[]> {
  const photos: Content[] = [];
  const lines: Content[] = [];
  for (const { id, kind, url, seconds } of media) {
    if (kind === 'photo' && url)
      photos.push(await createPdfPhoto(await call.transact((ctx) => storedFile(ctx, id))));
    else
      lines.push(
        `${t(`media.kind.${kind}`)} · ${url ? formats.duration((seconds ?? 0) * SECOND) : t('media.onItsWay')}`,
      );
  }
  const rows: Content[] = [];
  for (let index = 0; index < photos.length; index += 2)
    rows.push({ columns: photos.slice(index, index + 2), columnGap: 10, marginBottom: 10 });
  return [...rows, ...lines];
}

function renderDetails(incident: IncidentRecord, t: Translate, formats: Formats): Content {
  const { position, original } = incident;
  const formatElapsed = (at: string | null) =>
    at && formats.duration(between(incident.receivedAt, at));
  return createPdfDetails([
    [t('incidents.severity'), t(`incidents.severity.${incident.severity}`)],
    [t('common.state'), t(`incidents.state.${incident.state}`)],
    [t('posts.post'), incident.postName],
    [t('incidents.location'), incident.locationNote],
    [
      t('device.position'),
      position &&
        `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)} (±${formats.distance(position.accuracyM)})`,
    ],
    [t('incidents.reporter'), incident.reporterName],
    [t('incidents.occurredAt'), formats.fullDateTime(incident.occurredAt)],
    [t('incidents.reportedAt'), formats.fullDateTime(incident.reportedAt)],
    [t('incidents.timeToAcknowledge'), formatElapsed(incident.acknowledgedAt)],
    [t('incidents.timeToClose'), formatElapsed(incident.closedAt)],
    [t('incidents.description'), incident.note],
    [
      t('incidents.outcome'),
      original ? t('incidents.duplicateOf', { number: original.number }) : incident.outcome,
    ],
  ]);
}

export async function exportIncidentPdf(
  call: Call,
  { incidentId, language }: Parsed<typeof incidentRoutes.exportPdf>,
): Promise<Download> {
  const { incident, company } = await call.transact(async (ctx) => {
    await audit(ctx, 'audit.exported', { what: 'incidents.queued' });
    return { incident: await getIncidentRecord(ctx, incidentId), company: ctx.company };
  });
  const t = translator(language);
  const formats = createFormats(company.timeZone, language);
  const content = [renderDetails(incident, t, formats)];
  const mediaSections = [
    { title: t('media.attachments'), media: incident.media },
    {
      title: t('incidents.followUpMedia'),
      media: incident.history.flatMap((entry) => entry.media),
    },
  ];
  for (const { title, media } of mediaSections)
    if (media.length > 0)
      content.push(createPdfHeading(title), await renderMedia(call, media, t, formats));
  content.push(
    createPdfHeading(t('common.history')),
    createPdfHistory(incident.history, t, formats),
  );
  return renderPdfReport(
    { runtime: call.runtime, company },
    `${t('incidents.incident')} ${getIncidentTitle(t, incident)}`,
    content,
  );
}
