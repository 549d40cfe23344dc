import { formats as createFormats, type Formats } from '@watchround/core/formats';
import type { Download } from '@watchround/core/route';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { getRoundState } from '@watchround/core/rules/schedule';
import { between } from '@watchround/core/time';
import {
  translator,
  type Language,
  type TextKey,
  type Translate,
} from '@watchround/core/translate';
import type { Content } from 'pdfmake/interfaces';
import { renderPdfReport } from '../../platform/pdf';
import { createPdfDetails, createPdfHeading, createPdfTable } from '../../platform/pdfContent';
import type { Runtime } from '../../platform/runtime';
import type { ClientReport } from './clientReportData';

interface TimedRow {
  at: string;
  cells: (string | null)[];
}

interface Section {
  title: TextKey;
  /** The columns after the time, with their widths. */
  columns: [heading: TextKey, width: number | '*'][];
  listRows(report: ClientReport, t: Translate, formats: Formats): TimedRow[];
}

const listAttendanceRows = (
  { attendance }: ClientReport,
  _: Translate,
  formats: Formats,
): TimedRow[] =>
  attendance
    .filter(({ hasClockIn }) => hasClockIn)
    .map(({ at, memberName, clockOutAt }) => ({
      at,
      cells: clockOutAt
        ? [memberName, formats.dateTime(clockOutAt), formats.duration(between(at, clockOutAt))]
        : [memberName, '–', '–'],
    }));

function listRoundRows(
  { rounds, runs, now }: ClientReport,
  t: Translate,
  formats: Formats,
): TimedRow[] {
  const runRows = runs.map((run) => {
    const round = rounds.find(({ runId }) => runId === run.id);
    const endTime = run.state === 'done' && run.endedAt ? formats.time(run.endedAt) : '';
    return {
      at: round?.dueAt ?? run.startedAt,
      cells: [
        run.routeName,
        run.memberName,
        `${formats.time(run.startedAt)} – ${endTime}`,
        `${run.hitCount} / ${run.pointCount}`,
        t(round ? `rounds.state.${getRoundState(round, now)}` : 'rounds.unplanned'),
      ],
    };
  });
  const unstartedRows = rounds
    .filter(({ runId }) => !runId)
    .map((round) => ({
      at: round.dueAt,
      cells: [round.routeName, '–', '–', '–', t(`rounds.state.${getRoundState(round, now)}`)],
    }));
  return [...runRows, ...unstartedRows];
}

function describeRunExceptions(run: ClientReport['runs'][number], t: Translate): string[] {
  const lines: string[] = [];
  if (run.isOnTime === false) lines.push(t('rounds.state.started_late'));
  if (run.state === 'abandoned') lines.push(t('patrol.state.abandoned'));
  if (run.isReleased) lines.push(t('patrolReports.calledAway'));
  if (run.endReason) lines.push(t('patrol.endedEarly', { reason: run.endReason }));
  for (const { id, name } of run.points.filter(({ state }) => state === 'missed')) {
    const excuse = run.excuses.find(({ checkpointId }) => checkpointId === id);
    lines.push(
      excuse
        ? t('patrolReports.excusedPoint', { name, reason: excuse.reason })
        : t('patrolReports.missedPoint', { name }),
    );
  }
  for (const flag of ['too_quick', 'mocked_position'] as const)
    if (run.flags.includes(flag)) lines.push(t(`patrol.flag.${flag}`));
  return lines;
}

/** Flags about a guard's face, consent or phone are not shown to the client. */
function listAttendanceExceptions({
  hasClockIn,
  clockOutAt,
  flags,
}: ClientReport['attendance'][number]): TextKey[] {
  const keys: TextKey[] = hasClockIn ? [] : ['patrolReports.noClockIn'];
  if (flags.includes('outside_fence')) keys.push('attendance.flag.outside_fence');
  if (flags.includes('no_clock_out') && !clockOutAt) keys.push('attendance.flag.no_clock_out');
  return keys;
}

function listExceptionRows(
  { attendance, rounds, runs, now }: ClientReport,
  t: Translate,
): TimedRow[] {
  const rows: TimedRow[] = attendance.flatMap((entry) => {
    const { at, memberName, isUncovered, hasClockIn } = entry;
    if (isUncovered && !hasClockIn) return { at, cells: ['–', t('patrolReports.noCover')] };
    return listAttendanceExceptions(entry).map((key) => ({ at, cells: [memberName, t(key)] }));
  });
  for (const { runId, dueAt, lateAt, routeName, excuseReason } of rounds) {
    if (runId || lateAt > now) continue;
    const description = excuseReason
      ? t('patrolReports.excusedRound', { reason: excuseReason })
      : t('rounds.state.missed');
    rows.push({ at: dueAt, cells: [routeName, description] });
  }
  for (const run of runs) {
    const lines = describeRunExceptions(run, t);
    if (lines.length > 0)
      rows.push({ at: run.startedAt, cells: [run.routeName, lines.join('\n')] });
  }
  return rows;
}

const listIncidentRows = ({ incidents }: ClientReport, t: Translate): TimedRow[] =>
  incidents.map((incident) => ({
    at: incident.occurredAt,
    cells: [
      `${getIncidentTitle(t, incident)}\n${t(`incidents.severity.${incident.severity}`)}`,
      [incident.locationNote, incident.note].filter(Boolean).join('\n'),
      [t(`incidents.state.${incident.state}`), incident.outcome].filter(Boolean).join('\n'),
    ],
  }));

const sections: Section[] = [
  {
    title: 'attendance.title',
    columns: [
      ['common.name', '*'],
      ['attendance.type.out', 90],
      ['patrolReports.timeOnDuty', 90],
    ],
    listRows: listAttendanceRows,
  },
  {
    title: 'rounds.title',
    columns: [
      ['routes.route', '*'],
      ['common.name', 80],
      ['patrolReports.walked', 62],
      ['routes.checkpoints', 58],
      ['common.state', 56],
    ],
    listRows: listRoundRows,
  },
  {
    title: 'patrolReports.exceptions',
    columns: [
      ['patrolReports.subject', 120],
      ['common.event', '*'],
    ],
    listRows: listExceptionRows,
  },
  {
    title: 'incidents.title',
    columns: [
      ['incidents.incident', 90],
      ['incidents.description', '*'],
      ['incidents.outcome', 110],
    ],
    listRows: listIncidentRows,
  },
];

export function renderClientReport(
  runtime: Runtime,
  report: ClientReport,
  language: Language,
): Promise<Download> {
  const { company, post, day, counts } = report;
  const t = translator(language);
  const formats = createFormats(company.timeZone, language);
  const formatRatio = (part: number, total: number) =>
    total ? `${formats.percent(part, total)} (${part} / ${total})` : null;

  function renderSection({ title, columns, listRows }: Section): Content {
    const rows = listRows(report, t, formats)
      .sort((a, b) => between(b.at, a.at))
      .map(({ at, cells }) => [formats.dateTime(at), ...cells]);
    const headings = [t('common.time'), ...columns.map(([heading]) => t(heading))];
    return [
      createPdfHeading(t(title)),
      rows.length > 0
        ? createPdfTable(headings, [70, ...columns.map(([, width]) => width)], rows)
        : { text: t('patrolReports.none'), style: 'muted' },
    ];
  }

  return renderPdfReport({ runtime, company }, `${t('patrolReports.dailyReport')} · ${post.name}`, [
    createPdfDetails([
      [t('common.day'), formats.longDay(day)],
      [t('patrolReports.pointsHit'), formatRatio(counts.pointsHit, counts.pointsDue)],
      [t('patrolReports.roundsOnTime'), formatRatio(counts.roundsOnTime, counts.roundsDue)],
      [t('incidents.title'), report.incidents.length],
      [t('patrolReports.issuedAt'), `${formats.fullDateTime(report.now)} (${company.timeZone})`],
    ]),
    ...sections.map(renderSection),
  ]);
}
