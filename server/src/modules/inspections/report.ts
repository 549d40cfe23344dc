import { formats as createFormats, type Formats } from '@watchround/core/formats';
import type { Download } from '@watchround/core/route';
import type { FullInspection } from '@watchround/core/routes/inspections';
import { translator, type Translate } from '@watchround/core/translate';
import type { Content } from 'pdfmake/interfaces';
import type { Call } from '../../platform/handlers';
import { renderPdfReport } from '../../platform/pdf';
import {
  createPdfDetails,
  createPdfHeading,
  createPdfHistory,
  createPdfTable,
} from '../../platform/pdfContent';
import { audit } from '../audit';
import { storedFile } from '../media/attachments';
import { createPdfPhoto } from '../media/pdfPhoto';
import { getInspection } from './queries';

const renderSummary = (inspection: FullInspection, t: Translate, formats: Formats): Content =>
  createPdfDetails([
    [t('common.state'), t(`inspections.state.${inspection.state}`)],
    [t('inspections.score'), inspection.score === null ? null : `${inspection.score}%`],
    [t('inspections.inspector'), inspection.inspectorName],
    [t('common.time'), inspection.inspectedAt && formats.fullDateTime(inspection.inspectedAt)],
    [
      t('attendance.distance'),
      inspection.distanceM === null
        ? t('inspections.noPosition')
        : formats.distance(inspection.distanceM),
    ],
    [t('inspections.guards'), inspection.guardNames.join(', ')],
  ]);

const renderItems = ({ items }: FullInspection, t: Translate): Content =>
  createPdfTable(
    [t('inspections.checklist'), t('issues.result'), t('inspections.finding')],
    ['*', 70, '*'],
    items.map(({ title, weight, isCritical, result, finding }) => [
      `${title}\n${t('inspections.weight', { weight })}${isCritical ? ` · ${t('inspections.critical')}` : ''}`,
      result && t(`inspections.result.${result}`),
      finding,
    ]),
  );

async function renderPhotos(call: Call, { items }: FullInspection, t: Translate): Promise<Content> {
  const content: Content[] = [];
  for (const { title, media } of items.filter((item) => item.media.length > 0)) {
    const stack = [createPdfHeading(title)];
    for (const { id, url } of media)
      stack.push(
        url
          ? await createPdfPhoto(await call.transact((ctx) => storedFile(ctx, id)))
          : t('media.onItsWay'),
      );
    content.push({ stack: stack.slice(0, 2), unbreakable: true }, stack.slice(2));
  }
  return content;
}

export async function createInspectionReport(
  call: Call,
  input: { inspectionId: string },
): Promise<Download> {
  const { inspection, company } = await call.transact(async (ctx) => {
    await audit(ctx, 'audit.exported', { what: 'inspections.report' });
    return { inspection: await getInspection(ctx, input), company: ctx.company };
  });
  const t = translator(call.caller.language);
  const formats = createFormats(company.timeZone, call.caller.language);
  return renderPdfReport(
    { runtime: call.runtime, company },
    `${t('inspections.report')} · ${inspection.postName}`,
    [
      renderSummary(inspection, t, formats),
      createPdfHeading(inspection.checklistName),
      renderItems(inspection, t),
      await renderPhotos(call, inspection, t),
      createPdfHeading(t('common.history')),
      createPdfHistory(inspection.history, t, formats),
    ],
  );
}
