import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { startEmergency } from '../../../dev/actions/emergency';
import { openIssue } from '../../../dev/actions/issues';
import { reportIncident } from '../../../dev/actions/patrol';
import { test as serverTest } from '../../../test/support/serverTest';
import { inCompany } from '../platform/context';
import { addHistoryEntry } from './history';

const test = serverTest.extend({
  incidentId: async ({ company }, provide) => provide(await reportIncident(company.guard)),
});

const getHistory = async (reader, incidentId) =>
  (await reader.call(incidentRoutes.get, { incidentId })).history;

const listLinks = async (reader, incidentId) =>
  (await getHistory(reader, incidentId)).flatMap(({ link }) => link ?? []);

test("an issue's title is hidden from a reporter outside its group", async ({
  company: { guard, secondGuard, supervisor },
  incidentId,
}) => {
  await openIssue(supervisor, secondGuard, { title: 'Suspected collusion', sourceId: incidentId });
  expect(await getHistory(guard, incidentId)).toMatchObject([{ text: 'incidents.step.reported' }]);
});

test("a reporter in an issue's group gets its link", async ({
  company: { guard, supervisor },
  incidentId,
}) => {
  const issueId = await openIssue(supervisor, guard, { sourceId: incidentId });
  expect(await listLinks(guard, incidentId)).toEqual([`/issues/${issueId}`]);
});

test('a reporter gets the link to an emergency only as its responder', async ({
  company: { guard, supervisor },
  incidentId,
}) => {
  const emergencyId = await startEmergency(supervisor, incidentId);
  expect(await listLinks(guard, incidentId)).toEqual([]);
  await supervisor.call(emergencyCommandRoutes.callResponder, { emergencyId, memberId: guard.id });
  expect(await listLinks(guard, incidentId)).toEqual([`/emergencies/${emergencyId}`]);
});

async function reportDuplicate({ secondGuard, supervisor }, originalId) {
  const incidentId = await reportIncident(secondGuard);
  await supervisor.call(incidentRoutes.linkDuplicate, { incidentId, originalId });
  return incidentId;
}

test("a reporter's history does not name a colleague's duplicate", async ({
  company,
  incidentId,
}) => {
  await reportDuplicate(company, incidentId);
  expect(await getHistory(company.guard, incidentId)).toMatchObject([
    { text: 'incidents.step.reported' },
  ]);
});

test("a duplicate's reporter learns why it was closed, but not which report it repeats", async ({
  company,
  incidentId,
}) => {
  const duplicateId = await reportDuplicate(company, incidentId);
  expect(await getHistory(company.secondGuard, duplicateId)).toContainEqual(
    expect.objectContaining({ text: 'incidents.step.markedDuplicate', params: {}, link: null }),
  );
});

test('a supervisor gets the links between a duplicate and its original', async ({
  company,
  incidentId,
}) => {
  const duplicateId = await reportDuplicate(company, incidentId);
  expect(await listLinks(company.supervisor, incidentId)).toEqual([`/incidents/${duplicateId}`]);
  expect(await listLinks(company.supervisor, duplicateId)).toEqual([`/incidents/${incidentId}`]);
});

test.for(['inspections', 'meetings', 'feedback'])(
  'a supervisor gets no link to %s that they cannot open',
  async (section, { server, company: { supervisor }, incidentId }) => {
    const entry = { text: 'incidents.step.note', link: `/${section}/${randomUUID()}` };
    await inCompany(server.runtime, supervisor.companyId, (ctx) =>
      addHistoryEntry(ctx, incidentId, entry),
    );
    expect(await listLinks(supervisor, incidentId)).toEqual([]);
  },
);
