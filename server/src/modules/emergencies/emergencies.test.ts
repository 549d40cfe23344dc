import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes as commandRoutes } from '@watchround/core/routes/emergencyCommand';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { memberRoutes } from '@watchround/core/routes/members';
import { planRoutes } from '@watchround/core/routes/plans';
import { MINUTE } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, requestLeave } from '../../../../dev/actions/approvals';
import { raiseSos, reportResponderState, startEmergency } from '../../../../dev/actions/emergency';
import { checkInVisitor } from '../../../../dev/actions/gate';
import { reportIncident } from '../../../../dev/actions/patrol';
import { planDetails, test } from '../../../../test/support/emergencyFixtures';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { START_TIME } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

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

test('an emergency keeps a plan that has been deleted', async ({
  company: { supervisor },
  getView,
}) => {
  const [plan] = await supervisor.call(planRoutes.list, {});
  await supervisor.call(planRoutes.remove, { planId: plan.id });
  expect(await supervisor.call(planRoutes.list, {})).toEqual([]);
  expect((await getView()).plan.title).toBe('Evacuation');
});

test('a plan chosen after the start adds its steps to those already there', async ({
  company: { supervisor, guard },
}) => {
  const emergencyId = await startEmergency(supervisor, await raiseSos(guard));
  await supervisor.call(commandRoutes.addStep, {
    emergencyId,
    text: 'Cut the power',
    limitMinutes: 2,
  });
  const plan = await supervisor.call(planRoutes.create, planDetails);
  await supervisor.call(commandRoutes.choosePlan, { emergencyId, planId: plan.id });
  const { steps } = await supervisor.call(emergencyRoutes.get, { emergencyId });
  expect(steps.map(({ text }) => text)).toEqual([
    'Cut the power',
    'Open the gate',
    'Call the client',
  ]);
});

test('a report of another category at the post can be linked', async ({
  company: { admin, guard },
  emergencyId,
  getView,
}) => {
  const incidentId = await reportIncident(guard, { category: 'fire' });
  await admin.call(commandRoutes.linkIncident, { emergencyId, incidentId });
  expect((await getView()).incidents).toMatchObject([{ isLinked: true }, { isLinked: true }]);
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

test('a handover offer ends when its recipient is demoted', async ({
  company: { admin, supervisor },
  emergencyId,
  getView,
}) => {
  await admin.call(commandRoutes.takeCommand, { emergencyId, reason: 'On scene' });
  await admin.call(commandRoutes.offerHandover, { emergencyId, memberId: supervisor.id });
  await admin.call(memberRoutes.setRole, { memberId: supervisor.id, role: 'guard' });
  expect((await getView()).successorId).toBeNull();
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

test('the roll call omits a guard on leave', async ({ company, getView }) => {
  const { supervisor, secondGuard } = company;
  await createShift(company, { member: secondGuard });
  await decideRequest(supervisor, await requestLeave(secondGuard, '2027-02-01'));
  expect((await getView()).rollCall).toMatchObject([{ name: 'Gia Guard' }]);
});

test('the roll call lists a guard who raised an SOS away from any post', async ({
  company: { supervisor, guard },
}) => {
  const emergencyId = await startEmergency(supervisor, await raiseSos(guard));
  const { rollCall } = await supervisor.call(emergencyRoutes.get, { emergencyId });
  expect(rollCall).toMatchObject([{ name: 'Gia Guard' }]);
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
