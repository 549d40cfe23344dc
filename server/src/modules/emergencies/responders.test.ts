import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes as commandRoutes } from '@watchround/core/routes/emergencyCommand';
import { emergencyResponseRoutes as responseRoutes } from '@watchround/core/routes/emergencyResponse';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { MINUTE } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { submitClocking } from '../../../../dev/actions/duty';
import { raiseSos, reportResponderState, startEmergency } from '../../../../dev/actions/emergency';
import { reportIncident } from '../../../../dev/actions/patrol';
import { test } from '../../../../test/support/emergencyFixtures';
import { takeRecipients } from '../../../../test/support/messages';
import { START_TIME } from '../../../../test/support/serverTest';

test('the nearest staff exclude the guard who raised the SOS', async ({
  company: { supervisor, guard, secondGuard, post },
}) => {
  for (const member of [guard, secondGuard]) await submitClocking(member, 'in', post);
  const incidentId = await raiseSos(guard);
  expect(await supervisor.call(incidentRoutes.listNearestGuards, { incidentId })).toMatchObject([
    { id: secondGuard.id },
  ]);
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

test('a responder is told who reported, and where on site', async ({
  company: { supervisor, guard, secondGuard },
}) => {
  const incidentId = await reportIncident(guard, { locationNote: 'Third floor' });
  const emergencyId = await startEmergency(supervisor, incidentId);
  await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: secondGuard.id });
  expect(await secondGuard.call(responseRoutes.listAssignments, {})).toMatchObject([
    { reporterName: 'Gia Guard', locationNote: 'Third floor' },
  ]);
});

test('a commander who responds in person has accepted without a call', async ({
  server,
  company: { supervisor },
  emergencyId,
  getView,
}) => {
  await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: supervisor.id });
  expect((await getView()).responders).toMatchObject([{ state: 'accepted' }]);
  expect(await takeRecipients(server, MINUTE)).toEqual([]);
});

test('calling a released responder again keeps the time of the first arrival', async ({
  server,
  company: { supervisor, secondGuard },
  emergencyId,
}) => {
  const key = { emergencyId, memberId: secondGuard.id };
  await supervisor.call(commandRoutes.callResponder, key);
  await server.advanceTime(4 * MINUTE);
  await reportResponderState(secondGuard, emergencyId, 'on_scene');
  await supervisor.call(commandRoutes.releaseResponder, key);
  await supervisor.call(commandRoutes.callResponder, key);
  expect(
    await supervisor.call(emergencyRoutes.getStatistics, { from: '2027-02-01', to: '2027-02-01' }),
  ).toMatchObject({ medianArrivalMs: 4 * MINUTE });
});
