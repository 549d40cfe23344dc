import { emergencyCommandRoutes as commandRoutes } from '@watchround/core/routes/emergencyCommand';
import { emergencyResponseRoutes as responseRoutes } from '@watchround/core/routes/emergencyResponse';
import { planRoutes } from '@watchround/core/routes/plans';
import { expect } from 'vitest';
import { planDetails, test as emergencyTest } from '../../../../test/support/emergencyFixtures';
import { listNoticesByText } from '../../../../test/support/patrolFixtures';
import { START_TIME } from '../../../../test/support/serverTest';

const test = emergencyTest.extend({
  /** The first plan's step "Open the gate", assigned to the guard. */
  async emergencyStepId({ company: { supervisor, guard }, emergencyId, getView }, provide) {
    const emergencyStepId = (await getView()).steps[0].id;
    await supervisor.call(commandRoutes.assignStep, {
      emergencyId,
      emergencyStepId,
      memberId: guard.id,
    });
    await provide(emergencyStepId);
  },
  async changePlan({ company: { supervisor }, emergencyId }, provide) {
    const { id: planId } = await supervisor.call(planRoutes.create, {
      ...planDetails,
      title: 'Lockdown',
      steps: [{ text: 'Lock the doors', role: 'guard', limitMinutes: 2 }],
    });
    await provide(() => supervisor.call(commandRoutes.choosePlan, { emergencyId, planId }));
  },
});

const completeStep = (member, emergencyStepId) =>
  member.call(responseRoutes.completeStep, { emergencyStepId, at: START_TIME });

test("a new plan replaces the previous plan's open steps", async ({ changePlan, getView }) => {
  await changePlan();
  expect(await getView()).toMatchObject({
    plan: { title: 'Lockdown' },
    steps: [{ text: 'Lock the doors' }],
  });
});

test('a change of plan keeps a done step', async ({
  company,
  emergencyStepId,
  changePlan,
  getView,
}) => {
  await completeStep(company.guard, emergencyStepId);
  await changePlan();
  expect((await getView()).steps).toMatchObject([
    { text: 'Open the gate', doneAt: START_TIME },
    { text: 'Lock the doors' },
  ]);
});

test('a change of plan keeps a step that the commander added', async ({
  company,
  emergencyId,
  changePlan,
  getView,
}) => {
  await company.supervisor.call(commandRoutes.addStep, {
    emergencyId,
    text: 'Cut the power',
    limitMinutes: 2,
  });
  await changePlan();
  expect((await getView()).steps).toMatchObject([
    { text: 'Cut the power' },
    { text: 'Lock the doors' },
  ]);
});

test('a change of plan appends the withdrawn steps and the new plan to the timeline', async ({
  changePlan,
  getView,
}) => {
  const { timeline } = await getView();
  await changePlan();
  expect((await getView()).timeline).toMatchObject([
    ...timeline,
    { text: 'emergencies.log.stepsWithdrawn', note: 'Open the gate\nCall the client' },
    { text: 'emergencies.log.planChosen', params: { title: 'Lockdown' } },
  ]);
});

test('a tick that syncs after a change of plan is recorded', async ({
  company,
  emergencyStepId,
  changePlan,
  getView,
}) => {
  await changePlan();
  await completeStep(company.guard, emergencyStepId);
  expect((await getView()).steps).toMatchObject([
    { text: 'Open the gate', assigneeName: 'Gia Guard', doneAt: START_TIME },
    { text: 'Lock the doors' },
  ]);
});

test('a responder is notified of a change of plan', async ({
  company: { supervisor, guard },
  emergencyId,
  changePlan,
}) => {
  await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: guard.id });
  await changePlan();
  expect(await listNoticesByText(guard, 'emergencies.planChangedNotice')).toMatchObject([
    { params: { title: 'Lockdown' } },
  ]);
});

test('choosing the current plan again changes nothing', async ({ changePlan, getView }) => {
  await changePlan();
  const expected = await getView();
  await changePlan();
  expect(await getView()).toEqual(expected);
});
