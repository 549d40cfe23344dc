import { incidentRoutes } from '@watchround/core/routes/incidents';
import { expect } from 'vitest';
import { reportIncident } from '../../../../dev/actions/patrol';
import { test as serverTest } from '../../../../test/support/serverTest';

const test = serverTest.extend({
  incidentId: async ({ company }, provide) =>
    provide(await reportIncident(company.guard, { category: 'theft', note: 'Bicycle taken' })),
});

test('a duplicate is closed and listed on its original', async ({
  company: { secondGuard, supervisor },
  incidentId,
}) => {
  const duplicateId = await reportIncident(secondGuard);
  await supervisor.call(incidentRoutes.linkDuplicate, {
    incidentId: duplicateId,
    originalId: incidentId,
  });
  const closed = await supervisor.call(incidentRoutes.list, { state: 'closed' });
  expect(closed.items).toMatchObject([{ id: duplicateId }]);
  expect((await supervisor.call(incidentRoutes.get, { incidentId })).duplicates).toMatchObject([
    { id: duplicateId },
  ]);
});

test("a guard's incident does not describe a colleague's linked report", async ({
  company: { guard, secondGuard, supervisor },
  incidentId,
}) => {
  const duplicateId = await reportIncident(secondGuard);
  await supervisor.call(incidentRoutes.linkDuplicate, {
    incidentId: duplicateId,
    originalId: incidentId,
  });
  expect((await guard.call(incidentRoutes.get, { incidentId })).duplicates).toEqual([]);
  expect(
    (await secondGuard.call(incidentRoutes.get, { incidentId: duplicateId })).original,
  ).toBeNull();
});

test("two incidents cannot be each other's duplicate", async ({
  company: { guard, supervisor },
  incidentId,
}) => {
  const otherId = await reportIncident(guard);
  await supervisor.call(incidentRoutes.linkDuplicate, {
    incidentId: otherId,
    originalId: incidentId,
  });
  await expect(
    supervisor.call(incidentRoutes.linkDuplicate, { incidentId, originalId: otherId }),
  ).rejects.toThrow('incidents.invalidOriginal');
});
