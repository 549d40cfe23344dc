import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { patrolReportRoutes } from '@watchround/core/routes/patrolReports';
import { runRoutes } from '@watchround/core/routes/runs';
import { HOUR, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, requestLeave, submitRequest } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { startEmergency } from '../../../../dev/actions/emergency';
import { reportIncident, scanCheckpoint, startRun } from '../../../../dev/actions/patrol';
import {
  createScheduledRoute,
  excuseUnstartedRound,
} from '../../../../test/support/patrolFixtures';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const MONDAY = '2027-02-01';
const mondayPeriod = { from: MONDAY, to: MONDAY };

/** The 09:00 round is walked on time with Yard missed, and nobody starts the 11:00 round. */
async function recordMorning(server, company) {
  const { guard } = company;
  const { routeId, codes } = await createScheduledRoute(company);
  await server.advanceTime(HOUR);
  const runId = await startRun(guard, routeId);
  await scanCheckpoint(guard, runId, codes[0]);
  await guard.call(runRoutes.end, { runId, at: server.getTime(), reason: 'Yard flooded' });
  await server.advanceTime(7 * HOUR);
  return runId;
}

async function getClientReportText({ supervisor, post }, language = 'en') {
  const input = { postId: post.id, day: MONDAY, language };
  const { rawPayload } = await supervisor.send(patrolReportRoutes.exportClientReport, input);
  return extractPdfText(rawPayload);
}

test.for([
  { groupBy: 'post', name: 'North Gate', pointsDue: 4, roundsDue: 2 },
  { groupBy: 'route', name: 'Perimeter', pointsDue: 4, roundsDue: 2 },
  { groupBy: 'day', name: MONDAY, pointsDue: 4, roundsDue: 2 },
  { groupBy: 'guard', name: 'Gia Guard', pointsDue: 2, roundsDue: 1 },
])(
  'with one unstarted round, $pointsDue points are due by $groupBy',
  async ({ groupBy, ...expected }, { server, company }) => {
    await recordMorning(server, company);
    const { groups } = await company.supervisor.call(patrolReportRoutes.getStatistics, {
      ...mondayPeriod,
      groupBy,
    });
    expect(groups).toMatchObject([{ ...expected, pointsHit: 1, roundsOnTime: 1 }]);
  },
);

test('a most missed checkpoint leads to its runs', async ({ server, company }) => {
  const runId = await recordMorning(server, company);
  const checkpoints = await company.supervisor.call(
    patrolReportRoutes.listMostMissed,
    mondayPeriod,
  );
  expect(checkpoints).toMatchObject([{ name: 'Yard', missCount: 1 }]);
  expect(
    (await company.supervisor.call(runRoutes.list, { missedCheckpointId: checkpoints[0].id }))
      .items,
  ).toMatchObject([{ id: runId }]);
});

test.for([
  ['statistics', patrolReportRoutes.exportCsv, 'North Gate,4,1,25,2,1,1,50'],
  [
    'runs',
    runRoutes.exportCsv,
    'North Gate,Perimeter,Gia Guard,2027-02-01 09:00,2027-02-01 09:00,Done,2,1,Yes,,Yard flooded',
  ],
])('%s are exported as CSV', async ([, route, expectedRow], { server, company }) => {
  await recordMorning(server, company);
  expect(
    (await company.supervisor.send(route, { ...mondayPeriod, groupBy: 'post' })).body,
  ).toContain(expectedRow);
});

test.skipIf(isProgramMissing('pdftotext')).for([
  [
    'en',
    [
      '25% (1 / 4)',
      'Otto Other',
      'Ended early: Yard flooded',
      'Yard not visited',
      'Not started',
      'No clock-in for this shift',
      '#1 Fire',
    ],
  ],
  ['zh-CN', ['安保日报', 'Yard未到位', '#1 火情']],
])(
  'the client report in %s has attendance, rounds, exceptions and incidents',
  async ([language, expectedTexts], { server, company }) => {
    const { secondGuard, post } = company;
    await createShift(company);
    await submitClocking(secondGuard, 'in', post);
    await reportIncident(secondGuard, { category: 'fire' });
    await recordMorning(server, company);
    const pdfText = await getClientReportText(company, language);
    for (const expectedText of expectedTexts) expect(pdfText).toContain(expectedText);
  },
);

test.skipIf(isProgramMissing('pdftotext'))(
  'an approved correction replaces a forgotten clock-out in the client report',
  async ({ server, company }) => {
    const { guard, supervisor, post } = company;
    const correction = {
      kind: 'correction',
      type: 'out',
      shiftId: (await createShift(company)).id,
      at: plus(server.getTime(), 8 * HOUR),
    };
    await submitClocking(guard, 'in', post);
    await server.advanceTime(13 * HOUR);
    await decideRequest(supervisor, await submitRequest(guard, correction));
    const pdfText = await getClientReportText(company);
    expect(pdfText).toContain('1 Feb 16:00');
    expect(pdfText).not.toContain('No clock-out');
  },
);

test.skipIf(isProgramMissing('pdftotext'))(
  'the client report omits a rejected clock-in',
  async ({ company }) => {
    const attendanceId = await submitClocking(company.guard, 'in', company.post);
    await company.supervisor.call(attendanceRoutes.review, {
      attendanceId,
      decision: 'rejected',
      reason: 'Was not there',
    });
    expect(await getClientReportText(company)).not.toContain('Gia Guard');
  },
);

test.skipIf(isProgramMissing('pdftotext'))(
  "the client report omits a drill's incident",
  async ({ company }) => {
    await createShift(company);
    const incidentId = await reportIncident(company.guard, { category: 'fire' });
    expect(await getClientReportText(company)).toContain('Fire');
    await startEmergency(company.supervisor, incidentId, { isDrill: true });
    expect(await getClientReportText(company)).not.toContain('Fire');
  },
);

test.skipIf(isProgramMissing('pdftotext'))(
  'the client report shows an uncovered shift without naming the guard on leave',
  async ({ server, company }) => {
    await createShift(company, { startsAt: plus(server.getTime(), HOUR) });
    await decideRequest(company.supervisor, await requestLeave(company.guard, MONDAY));
    await server.advanceTime(2 * HOUR);
    const pdfText = await getClientReportText(company);
    expect(pdfText).toContain('Nobody covered this shift');
    expect(pdfText).not.toContain('Gia Guard');
  },
);

test('an excused round is left out of completion and punctuality', async ({ server, company }) => {
  await recordMorning(server, company);
  await excuseUnstartedRound(company.supervisor, MONDAY);
  const { total } = await company.supervisor.call(patrolReportRoutes.getStatistics, {
    ...mondayPeriod,
    groupBy: 'post',
  });
  expect(total).toMatchObject({ pointsDue: 2, roundsDue: 1, roundsMissed: 0, roundsExcused: 1 });
});

test('the CSV counts an excused round in its own column', async ({ server, company }) => {
  await createScheduledRoute(company, { times: ['09:00'] });
  await server.advanceTime(8 * HOUR);
  await excuseUnstartedRound(company.supervisor, MONDAY);
  const { body } = await company.supervisor.send(patrolReportRoutes.exportCsv, {
    ...mondayPeriod,
    groupBy: 'post',
  });
  expect(body).toContain('Rounds excused\r\nNorth Gate,0,0,,0,0,0,,1');
});

test.skipIf(isProgramMissing('pdftotext')).for([
  ['en', 'Not started, excused: Fire next door'],
  ['zh-CN', '未巡，已免责：Fire next door'],
])(
  "the client report in %s gives an excused round's reason",
  async ([language, expectedText], { server, company }) => {
    await recordMorning(server, company);
    await excuseUnstartedRound(company.supervisor, MONDAY);
    expect(await getClientReportText(company, language)).toContain(expectedText);
  },
);
