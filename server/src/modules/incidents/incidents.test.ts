import { incidentRoutes } from '@watchround/core/routes/incidents';
import { staffRoutes } from '@watchround/core/routes/staff';
import { moved } from '@watchround/core/rules/geo';
import { DAY, MINUTE } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCompany } from '../../../../dev/actions/accounts';
import { createPosition, sendPosition, submitClocking } from '../../../../dev/actions/duty';
import { reportIncident } from '../../../../dev/actions/patrol';
import { drawScenePhoto } from '../../../../dev/actions/photos';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';
import { inCompany } from '../../platform/context';
import { openIncident } from './open';

const test = serverTest.extend({
  incidentId: async ({ company }, provide) =>
    provide(await reportIncident(company.guard, { category: 'theft', note: 'Bicycle taken' })),
});

const closeIncident = (supervisor, incidentId, note = 'Handed to the police') =>
  supervisor.call(incidentRoutes.move, { incidentId, from: 'open', to: 'closed', note });

const listNumbers = async (member, filter = {}) =>
  (await member.call(incidentRoutes.list, filter)).items.map(({ number }) => number).sort();

test('concurrent reports get consecutive numbers per company', async ({
  server,
  company: { guard, supervisor },
}) => {
  await reportIncident(await createCompany(server));
  await Promise.all([1, 2, 3].map(() => reportIncident(guard)));
  expect(await listNumbers(supervisor)).toEqual([1, 2, 3]);
});

test('openIncident is idempotent by id', async ({ server, company: { supervisor } }) => {
  const details = {
    id: randomUUID(),
    reporterId: null,
    categoryKey: 'card_alarm',
    position: null,
    at: START_TIME,
  };
  const openAlarmIncident = () =>
    inCompany(server.runtime, supervisor.companyId, (ctx) => openIncident(ctx, details));
  expect([await openAlarmIncident(), await openAlarmIncident()]).toEqual([true, false]);
  expect(await listNumbers(supervisor, { severity: 'critical' })).toEqual([1]);
});

test('a critical report rings until it is closed', async ({
  server,
  company: { guard, supervisor },
}) => {
  const listRingingAlarms = () =>
    server.querySql('select id from alarms where acknowledged_at is null');
  const id = await reportIncident(guard, { severity: 'critical' });
  expect(await listRingingAlarms()).toEqual([{ id }]);
  await closeIncident(supervisor, id);
  expect(await listRingingAlarms()).toEqual([]);
});

test('the first acknowledgement stands', async ({
  server,
  company: { admin, supervisor },
  incidentId,
}) => {
  await supervisor.call(incidentRoutes.acknowledge, { incidentId });
  await server.advanceTime(MINUTE);
  await admin.call(incidentRoutes.acknowledge, { incidentId });
  expect(await admin.call(incidentRoutes.get, { incidentId })).toMatchObject({
    acknowledgedAt: START_TIME,
    history: [{}, { actorName: 'Sam Supervisor' }],
  });
});

test('closing requires an outcome', async ({ company, incidentId }) => {
  await expect(closeIncident(company.supervisor, incidentId, ' ')).rejects.toThrow(
    'This is required',
  );
});

test('of two concurrent closings, one succeeds', async ({
  company: { admin, supervisor },
  incidentId,
}) => {
  const results = await Promise.allSettled([
    closeIncident(admin, incidentId),
    closeIncident(supervisor, incidentId),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('the reporter sees every step, and reopening keeps the outcome in the history', async ({
  company: { guard, supervisor },
  incidentId,
}) => {
  await closeIncident(supervisor, incidentId);
  await supervisor.call(incidentRoutes.move, { incidentId, from: 'closed', to: 'open' });
  expect(await guard.call(incidentRoutes.get, { incidentId })).toMatchObject({
    state: 'open',
    outcome: null,
    history: [
      { text: 'incidents.step.reported' },
      { text: 'incidents.step.acknowledged' },
      { text: 'incidents.step.closed', note: 'Handed to the police' },
      { text: 'incidents.step.open' },
    ],
  });
});

test('a task gives its assignee access to the incident', async ({
  company: { secondGuard, supervisor },
  incidentId,
}) => {
  expect((await secondGuard.send(incidentRoutes.get, { incidentId })).statusCode).toBe(404);
  await supervisor.call(incidentRoutes.assignTask, {
    incidentId,
    assigneeId: secondGuard.id,
    title: 'Search the yard',
    dueAt: START_TIME,
  });
  expect(await secondGuard.call(incidentRoutes.get, { incidentId })).toMatchObject({
    state: 'handling',
    tasks: [{ state: 'todo' }],
  });
});

test('a task on an incident is refused for someone who has not signed in', async ({
  company: { admin },
  incidentId,
}) => {
  const { id: assigneeId } = await admin.call(staffRoutes.create, {
    name: 'Nia New',
    role: 'guard',
    hiredOn: '2027-02-01',
  });
  const task = { incidentId, assigneeId, title: 'Search the yard', dueAt: START_TIME };
  await expect(admin.call(incidentRoutes.assignTask, task)).rejects.toThrow(
    'emergencies.cannotRespond',
  );
});

test('staff on duty are listed nearest first, and those without a fix last', async ({
  company: { guard, secondGuard, supervisor, admin, post },
}) => {
  for (const member of [guard, secondGuard, admin]) await submitClocking(member, 'in', post);
  await sendPosition(guard, moved(post, 300));
  await sendPosition(secondGuard, moved(post, 40));
  const incidentId = await reportIncident(supervisor, { position: createPosition(post) });
  expect(await supervisor.call(incidentRoutes.listNearestGuards, { incidentId })).toMatchObject([
    { id: secondGuard.id, distanceM: expect.closeTo(40), fixAt: START_TIME },
    { id: guard.id },
    { id: admin.id, distanceM: null },
  ]);
});

test('a repeated follow-up note is stored once, with its photo', async ({
  company: { guard },
  incidentId,
}) => {
  const input = {
    id: randomUUID(),
    incidentId,
    at: START_TIME,
    note: 'Found the lock',
    photoIds: [randomUUID()],
  };
  await guard.call(incidentRoutes.addNote, input);
  await guard.call(incidentRoutes.addNote, input);
  expect((await guard.call(incidentRoutes.get, { incidentId })).history).toMatchObject([
    {},
    { note: input.note, media: [{ id: input.photoIds[0] }] },
  ]);
});

test('the database rejects a change to the first report', async ({
  server,
  company,
  incidentId,
}) => {
  await expect(
    inCompany(server.runtime, company.admin.companyId, ({ db }) =>
      db.updateTable('incidents').set({ note: 'Edited' }).where('id', '=', incidentId).execute(),
    ),
  ).rejects.toThrow('permission denied');
});

test('each filter selects only the matching incident', async ({ server, company }) => {
  const { guard, secondGuard, supervisor, post } = company;
  await closeIncident(supervisor, await reportIncident(guard, { note: '2 doors open' }));
  await server.advanceTime(DAY);
  await createShift(company, { member: secondGuard });
  const incidentId = await reportIncident(secondGuard, {
    category: 'fire',
    severity: 'high',
    note: '仓库 100% 冒烟',
    locationNote: 'Boiler room',
  });
  const { category } = await supervisor.call(incidentRoutes.get, { incidentId });
  const searches = ['#2', '仓库', '%', 'BOILER', 'otto', 'north', 'fire', '火情'].map((search) => ({
    search,
  }));
  for (const filter of [
    { state: 'open' },
    { severity: 'high' },
    { categoryId: category.id },
    { postId: post.id },
    { from: '2027-02-02' },
    ...searches,
  ])
    expect(await listNumbers(supervisor, filter), JSON.stringify(filter)).toEqual([2]);
  expect(await listNumbers(supervisor, { to: '2027-02-01' })).toEqual([1]);
});

async function acknowledgeAndClose(supervisor, incidentId) {
  await supervisor.server.advanceTime(2 * MINUTE);
  await supervisor.call(incidentRoutes.acknowledge, { incidentId });
  await supervisor.server.advanceTime(28 * MINUTE);
  await closeIncident(supervisor, incidentId);
}

test('statistics give the mean times to acknowledge and to close', async ({
  company: { supervisor },
  incidentId,
}) => {
  await acknowledgeAndClose(supervisor, incidentId);
  expect(await supervisor.call(incidentRoutes.getStatistics, {})).toEqual({
    count: 1,
    meanAcknowledgeMs: 2 * MINUTE,
    meanCloseMs: 30 * MINUTE,
  });
});

test('the CSV export has the response times and the outcome', async ({
  company: { supervisor },
  incidentId,
}) => {
  await acknowledgeAndClose(supervisor, incidentId);
  expect((await supervisor.send(incidentRoutes.exportCsv, {})).body).toContain(
    '2027-02-01 08:00,2,30,Bicycle taken,Handed to the police',
  );
});

test.skipIf(isProgramMissing('pdftotext'))(
  'the PDF has the report, its photo and its history',
  async ({ company: { guard, supervisor } }) => {
    const incidentId = await reportIncident(guard, {
      note: '侧门被撬',
      photoIds: [await guard.uploadFile(await drawScenePhoto()), randomUUID()],
    });
    const { rawPayload } = await supervisor.send(incidentRoutes.exportPdf, {
      incidentId,
      language: 'zh-CN',
    });
    expect(extractPdfText(rawPayload)).toMatch(/侧门被撬.*传输中.*已上报/s);
    expect(rawPayload.includes('/Subtype /Image')).toBe(true);
  },
);
