import { formats } from '@watchround/core/formats';
import type { Download } from '@watchround/core/route';
import { formatLevel, type Emergency } from '@watchround/core/routes/emergencies';
import { between } from '@watchround/core/time';
import { translator } from '@watchround/core/translate';
import type { Content } from 'pdfmake/interfaces';
import type { MemberContext } from '../../platform/context';
import { renderPdfReport } from '../../platform/pdf';
import {
  createPdfDetails,
  createPdfHeading,
  createPdfHistory,
  createPdfTable,
} from '../../platform/pdfContent';

export function createAfterActionReport(
  { runtime, company, caller }: MemberContext,
  emergency: Emergency,
): Promise<Download> {
  const t = translator(caller.language);
  const format = formats(company.timeZone, caller.language);
  const { startedAt, resolvedAt, responders, steps, rollCall, timeline } = emergency;
  const formatInterval = (from?: string | null, to?: string | null) =>
    from && to ? format.duration(between(from, to)) : '–';
  // A responder's `arrivedAt` belongs to their latest call, so it may not be their first arrival.
  const firstArrivalAt = timeline.find(({ text }) => text === 'emergencies.log.on_scene')?.at;

  const createSection = (title: string, headings: string[], rows: (string | null)[][]): Content =>
    rows.length > 0
      ? [
          createPdfHeading(title),
          createPdfTable(headings, ['*', ...headings.slice(1).map(() => 85)], rows),
        ]
      : [];

  return renderPdfReport(
    { runtime, company },
    t(emergency.isDrill ? 'emergencies.report.drillTitle' : 'emergencies.report.title'),
    [
      createPdfDetails([
        [t('emergencies.emergency'), t('emergencies.name', { category: emergency.category })],
        [t('posts.post'), emergency.postName],
        [t('emergencies.level'), formatLevel(emergency.level)],
        [t('emergencies.commander'), emergency.commanderName],
        [t('plans.plan'), emergency.plan?.title],
        [t('emergencies.report.started'), format.fullDateTime(startedAt)],
        [
          t('emergencies.report.outcome'),
          timeline.findLast(({ text }) => text === 'emergencies.log.resolved')?.note,
        ],
      ]),
      createPdfHeading(t('emergencies.report.responseTimes')),
      createPdfDetails([
        [
          t('emergencies.report.toStart'),
          formatInterval(emergency.incidents[0]?.reportedAt, startedAt),
        ],
        [t('emergencies.report.toArrival'), formatInterval(startedAt, firstArrivalAt)],
        [t('emergencies.report.toResolution'), formatInterval(startedAt, resolvedAt)],
      ]),
      createSection(
        t('emergencies.responders'),
        [
          t('common.name'),
          t('emergencies.state.called'),
          t('emergencies.report.answeredAfter'),
          t('emergencies.report.arrivedAfter'),
        ],
        responders.map(({ name, calledAt, answeredAt, arrivedAt }) => [
          name,
          format.exactTime(calledAt),
          formatInterval(calledAt, answeredAt),
          formatInterval(calledAt, arrivedAt),
        ]),
      ),
      createSection(
        t('plans.steps'),
        [t('plans.step'), t('common.name'), t('emergencies.report.due'), t('common.done')],
        steps.map(({ text, assigneeName, dueAt, doneAt }) => [
          text,
          assigneeName,
          format.exactTime(dueAt),
          doneAt ? format.exactTime(doneAt) : t('common.no'),
        ]),
      ),
      createSection(
        t('emergencies.rollCall'),
        [t('common.name'), t('emergencies.report.accounted')],
        rollCall.map(({ name, isAccounted }) => [
          name,
          t(isAccounted ? 'common.yes' : 'common.no'),
        ]),
      ),
      createPdfHeading(t('emergencies.timeline')),
      createPdfHistory(timeline, t, format),
    ],
  );
}
