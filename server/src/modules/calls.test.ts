import { callRoutes, RING_TIMEOUT_MS } from '@watchround/core/routes/calls';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { MINUTE } from '@watchround/core/time';
import { expect } from 'vitest';
import { joinMeeting, joinRoom, scheduleMeeting } from '../../../dev/actions/meetings';
import { test as serverTest } from '../../../test/support/serverTest';

const startCall = async (caller, callee) =>
  (await caller.call(callRoutes.start, { memberId: callee.id, kind: 'voice' })).id;
const getIncomingCall = async (member) => (await member.call(callRoutes.getIncoming, {})).call;
const getOutcome = async (caller, callId) =>
  (await joinRoom(caller.server, await caller.call(callRoutes.requestAccess, { callId })))
    .firstEvent.reason;

const test = serverTest.extend({
  callId: async ({ company: { supervisor, guard } }, provide) =>
    provide(await startCall(supervisor, guard)),
});

test('a call rings only for its callee', async ({ company: { guard, secondGuard }, callId }) => {
  expect(await getIncomingCall(guard)).toMatchObject({ id: callId, callerName: 'Sam Supervisor' });
  expect(await getIncomingCall(secondGuard)).toBeUndefined();
});

test('the caller learns of a decline', async ({ company: { supervisor, guard }, callId }) => {
  await guard.call(callRoutes.hangUp, { callId });
  expect(await getOutcome(supervisor, callId)).toBe('declined');
});

test('an unanswered call is missed after the ring timeout', async ({
  server,
  company: { supervisor },
  callId,
}) => {
  await server.advanceTime(RING_TIMEOUT_MS);
  expect(await getOutcome(supervisor, callId)).toBe('missed');
});

test('a cancelled call leaves a missed call notification', async ({
  company: { supervisor, guard },
  callId,
}) => {
  await supervisor.call(callRoutes.hangUp, { callId });
  expect((await guard.call(inboxRoutes.list, {})).items).toMatchObject([
    { text: 'calls.missedNotice' },
  ]);
});

test('a cancelled call cannot be answered', async ({ company: { supervisor, guard }, callId }) => {
  await supervisor.call(callRoutes.hangUp, { callId });
  expect((await guard.send(callRoutes.answer, { callId })).statusCode).toBe(409);
});

test('a member in another call is busy', async ({ company: { admin, guard }, callId }) => {
  await guard.call(callRoutes.answer, { callId });
  expect(await getOutcome(admin, await startCall(admin, guard))).toBe('busy');
});

test('a member in a meeting is busy', async ({ company: { admin, guard } }) => {
  await joinMeeting(guard, await scheduleMeeting(guard, []));
  expect(await getOutcome(admin, await startCall(admin, guard))).toBe('busy');
});

test('an answered call without participants ends after a minute', async ({
  server,
  company: { supervisor, guard },
  callId,
}) => {
  await guard.call(callRoutes.answer, { callId });
  await server.advanceTime(MINUTE);
  expect(await getOutcome(supervisor, callId)).toBe('ended');
});

test.for(['answer', 'hangUp', 'requestAccess'])(
  'a third member cannot call %s',
  async (routeName, { company: { admin }, callId }) => {
    expect((await admin.send(callRoutes[routeName], { callId })).statusCode).toBeOneOf([404, 409]);
  },
);
