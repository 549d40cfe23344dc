import { incidentRoutes } from '@watchround/core/routes/incidents';
import { MINUTE } from '@watchround/core/time';
import { expect } from 'vitest';
import { raiseSos } from '../../../../dev/actions/emergency';
import { reportIncident } from '../../../../dev/actions/patrol';
import { startPatrol } from '../../../../test/support/patrolFixtures';
import { test } from '../../../../test/support/serverTest';

test("an SOS on a run without a shift or a clock-in is shown at the run's post", async ({
  company,
}) => {
  await startPatrol(company);
  const incidentId = await raiseSos(company.guard);
  expect(await company.supervisor.call(incidentRoutes.get, { incidentId })).toMatchObject({
    postName: 'North Gate',
    place: { lat: company.post.lat },
  });
});

test('a run lists the incidents reported during it, and no later one', async ({
  server,
  company,
}) => {
  const { runId, endRun } = await startPatrol(company);
  const id = await reportIncident(company.guard);
  await server.advanceTime(MINUTE);
  await endRun();
  await reportIncident(company.guard);
  expect((await company.supervisor.call(incidentRoutes.list, { runId })).items).toMatchObject([
    { id },
  ]);
});

test("a task's assignee gets no link to the reporter's run", async ({ server, company }) => {
  const { guard, secondGuard, supervisor } = company;
  await startPatrol(company);
  const incidentId = await reportIncident(guard);
  await supervisor.call(incidentRoutes.assignTask, {
    incidentId,
    assigneeId: secondGuard.id,
    title: 'Search the yard',
    dueAt: server.getTime(),
  });
  expect((await secondGuard.call(incidentRoutes.get, { incidentId })).run).toBeNull();
});
