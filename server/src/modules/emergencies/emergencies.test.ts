import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes as commandRoutes } from '@watchround/core/routes/emergencyCommand';
import { emergencyResponseRoutes as responseRoutes } from '@watchround/core/routes/emergencyResponse';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { memberRoutes } from '@watchround/core/routes/members';
import { planRoutes } from '@watchround/core/routes/plans';
import { MINUTE } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { raiseSos, reportResponderState, startEmergency } from '../../../../dev/actions/emergency';
import { checkInVisitor } from '../../../../dev/actions/gate';
import { takeRecipients } from '../../../../test/support/messages';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const planDetails = {
  title: 'Evacuation',
  categoryIds: [],
  contacts: [{ name: 'Police', phone: '112' }],
  steps: ['Open the gate', 'Call the client'].map((text) => ({
    text,
    role: 'guard',
    limitMinutes: 5,
  })),
};

const test = serverTest.extend({
  /** Commanded by the supervisor, at the post where the guard has a shift. */
  async emergencyId({ company }, provide) {
    await createShift(company);
    const plan = await company.supervisor.call(planRoutes.create, planDetails);
    await provide(
      await startEmergency(company.supervisor, await raiseSos(company.guard, company.post), {
        planId: plan.id,
      }),
    );
  },
  getView: ({ company, emergencyId }, provide) =>
    provide(() => company.admin.call(emergencyRoutes.get, { emergencyId })),
});

test('two concurrent starts give one emergency', async ({
  company: { admin, supervisor, guard },
}) => {
  const incidentId = await raiseSos(guard);
  const [firstId, secondId] = await Promise.all([
    startEmergency(admin, incidentId),
    startEmergency(supervisor, incidentId),
  ]);
  expect(firstId).toBe(secondId);
});

test('a further report of the same event joins the emergency', async ({
  company,
  emergencyId,
  getView,
}) => {
  await createShift(company, { member: company.secondGuard });
  expect(await startEmergency(company.admin, await raiseSos(company.secondGuard))).toBe(
    emergencyId,
  );
  expect((await getView()).incidents).toMatchObject([{ isLinked: true }, { isLinked: true }]);
});

test('starting an emergency moves its incident to handling', async ({ company, getView }) => {
  const { incidentId } = await getView();
  expect((await company.guard.call(incidentRoutes.get, { incidentId })).state).toBe('handling');
});

test('drills are left out of the statistics', async ({ company: { supervisor, guard } }) => {
  for (const isDrill of [true, false])
    await startEmergency(supervisor, await raiseSos(guard), { isDrill });
  expect(
    await supervisor.call(emergencyRoutes.getStatistics, { from: '2027-02-01', to: '2027-02-01' }),
  ).toMatchObject({ count: 1 });
});

test("a drill's incident is left out of the incident statistics", async ({
  company: { supervisor, guard },
}) => {
  for (const isDrill of [true, false])
    await startEmergency(supervisor, await raiseSos(guard), { isDrill });
  expect(await supervisor.call(incidentRoutes.getStatistics, {})).toMatchObject({ count: 1 });
});

test('an emergency keeps the plan as it was when chosen', async ({
  company: { supervisor },
  getView,
}) => {
  const [plan] = await supervisor.call(planRoutes.list, {});
  await supervisor.call(planRoutes.update, {
    ...planDetails,
    planId: plan.id,
    title: 'Changed',
    steps: [],
    contacts: [],
  });
  expect(await getView()).toMatchObject({
    plan: { title: 'Evacuation', contacts: planDetails.contacts },
    steps: { length: 2 },
  });
});

test('only the commander issues orders', async ({ company: { admin }, emergencyId }) => {
  await expect(
    admin.call(commandRoutes.issueOrder, { emergencyId, text: 'Stand back' }),
  ).rejects.toThrow('emergencies.notCommander');
});

test('a handover takes effect when it is accepted', async ({
  company: { admin, supervisor },
  emergencyId,
  getView,
}) => {
  await supervisor.call(commandRoutes.offerHandover, { emergencyId, memberId: admin.id });
  expect((await getView()).commanderId).toBe(supervisor.id);
  await admin.call(commandRoutes.answerHandover, { emergencyId, isAccepted: true });
  expect((await getView()).commanderId).toBe(admin.id);
});

test('taking command logs the reason', async ({ company: { admin }, emergencyId, getView }) => {
  await admin.call(commandRoutes.takeCommand, { emergencyId, reason: 'No answer on the radio' });
  const { commanderId, timeline } = await getView();
  expect(commanderId).toBe(admin.id);
  expect(timeline.at(-1)).toMatchObject({
    actorName: 'Anna Admin',
    note: 'No answer on the radio',
  });
});

test('command passes on when the commander leaves', async ({
  company: { admin, supervisor },
  getView,
}) => {
  await admin.call(memberRoutes.remove, { memberId: supervisor.id });
  expect((await getView()).commanderId).toBe(admin.id);
});

test('a level change is on the timeline', async ({
  company: { supervisor },
  emergencyId,
  getView,
}) => {
  await supervisor.call(commandRoutes.setLevel, { emergencyId, level: 1 });
  expect((await getView()).timeline.at(-1)).toMatchObject({
    text: 'emergencies.log.levelSet',
    params: { level: 'I' },
  });
});

test("one responder's answer does not stop the other's call", async ({
  server,
  company: { supervisor, guard, secondGuard },
  emergencyId,
}) => {
  for (const { id } of [guard, secondGuard])
    await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: id });
  await reportResponderState(guard, emergencyId, 'accepted');
  expect(await takeRecipients(server, MINUTE)).toEqual(['mail Otto Other']);
  expect(await takeRecipients(server, MINUTE)).toEqual(['mail Otto Other']);
  await reportResponderState(secondGuard, emergencyId, 'declined');
  expect(await takeRecipients(server, MINUTE)).toEqual([]);
});

test('an update that arrives out of order does not move a responder back', async ({
  company: { supervisor, guard },
  emergencyId,
  getView,
}) => {
  await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: guard.id });
  for (const state of ['on_scene', 'en_route'])
    await reportResponderState(guard, emergencyId, state);
  expect((await getView()).responders).toMatchObject([{ state: 'on_scene' }]);
});

test('a late answer to an earlier call does not answer a new call', async ({
  server,
  company: { supervisor, guard },
  emergencyId,
}) => {
  const key = { emergencyId, memberId: guard.id };
  await supervisor.call(commandRoutes.callResponder, key);
  await supervisor.call(commandRoutes.releaseResponder, key);
  await server.advanceTime(MINUTE);
  await supervisor.call(commandRoutes.callResponder, key);
  const answer = { id: randomUUID(), emergencyId, calledAt: START_TIME, at: START_TIME };
  await guard.call(responseRoutes.setState, { ...answer, state: 'accepted' });
  expect(await takeRecipients(server, MINUTE)).toEqual(['mail Gia Guard']);
});

test('a responder sees only their own steps', async ({
  company: { supervisor, guard },
  emergencyId,
  getView,
}) => {
  const [step] = (await getView()).steps;
  await supervisor.call(commandRoutes.assignStep, {
    emergencyId,
    emergencyStepId: step.id,
    memberId: guard.id,
  });
  expect(await guard.call(responseRoutes.listAssignments, {})).toMatchObject([
    { steps: [{ text: 'Open the gate' }] },
  ]);
});

test('a guard who was not called cannot add a note', async ({
  company: { secondGuard },
  emergencyId,
}) => {
  await expect(
    secondGuard.call(responseRoutes.addNote, { id: randomUUID(), emergencyId, at: START_TIME }),
  ).rejects.toThrow('error.notFound');
});

test('a repeated offline note is stored once, with both times', async ({
  server,
  company: { supervisor },
  emergencyId,
  getView,
}) => {
  const note = { id: randomUUID(), emergencyId, at: START_TIME, serviceName: 'Police' };
  await server.advanceTime(5 * MINUTE);
  for (let attempt = 0; attempt < 2; attempt++) await supervisor.call(responseRoutes.addNote, note);
  const calls = (await getView()).timeline.filter(
    ({ text }) => text === 'emergencies.log.outsideCall',
  );
  expect(calls).toMatchObject([{ at: START_TIME, receivedAt: server.getTime() }]);
});

test('the database refuses to change the timeline', async ({ server, emergencyId }) => {
  await expect(
    server.querySql("update history_entries set note = 'x' where record_id = $1", [emergencyId]),
  ).rejects.toThrow('cannot be changed');
});

test('the roll call lists staff on shift and visitors inside', async ({
  company: { admin, post },
  getView,
}) => {
  await checkInVisitor(admin, post.id);
  expect((await getView()).rollCall).toMatchObject([{ name: 'Gia Guard' }, { isVisitor: true }]);
});

test('resolving needs a reason while someone is unaccounted for', async ({
  company: { supervisor },
  emergencyId,
  getView,
}) => {
  await expect(
    supervisor.call(commandRoutes.resolve, { emergencyId, summary: 'Over' }),
  ).rejects.toThrow('Gia Guard');
  await supervisor.call(commandRoutes.resolve, {
    emergencyId,
    summary: 'Over',
    reason: 'Taken to hospital',
  });
  expect((await getView()).resolvedAt).toBe(START_TIME);
});

test.skipIf(isProgramMissing('pdftotext'))(
  'the after-action report states the response times',
  async ({ server, company: { supervisor, guard }, emergencyId }) => {
    await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: guard.id });
    await server.advanceTime(4 * MINUTE);
    await reportResponderState(guard, emergencyId, 'on_scene');
    await supervisor.call(commandRoutes.markRollCall, {
      emergencyId,
      personId: guard.id,
      isAccounted: true,
    });
    await supervisor.call(commandRoutes.resolve, { emergencyId, summary: 'Over' });
    const { rawPayload } = await supervisor.send(emergencyRoutes.exportPdf, { emergencyId });
    expect(extractPdfText(rawPayload)).toMatch(
      /Start to first arrival.*4 min.*Gia Guard is on scene/s,
    );
  },
);
