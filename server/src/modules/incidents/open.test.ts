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
