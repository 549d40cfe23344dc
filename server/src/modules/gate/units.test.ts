import { allRoutes } from '@watchround/core/api';
import { callRoutes } from '@watchround/core/routes/calls';
import { gateUnitRoutes, PAIRING_CODE_MINUTES } from '@watchround/core/routes/gateUnits';
import { MINUTE } from '@watchround/core/time';
import { expect } from 'vitest';
import { inviteMember } from '../../../../dev/actions/accounts';
import { decideRequest, requestLeave } from '../../../../dev/actions/approvals';
import { ApiClient } from '../../../../dev/server/apiClient';
import { createExample } from '../../../../dev/server/examples';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const test = serverTest.extend({
  pairing: async ({ company: { admin, post } }, provide) =>
    provide(await admin.call(gateUnitRoutes.create, { name: 'Door', postId: post.id })),
  async unit({ server, pairing }, provide) {
    const client = new ApiClient(server);
    const headers = {
      authorization: `Bearer ${(await client.call(gateUnitRoutes.pair, pairing)).credential}`,
    };
    await provide({
      ...pairing,
      sendRequest: (route, input = {}) => client.send(route, input, headers),
      startCall: async () => (await client.call(gateUnitRoutes.startCall, {}, headers)).id,
    });
  },
  operators: async ({ company: { admin } }, provide) =>
    provide([
      await inviteMember(admin, 'gate', 'First'),
      await inviteMember(admin, 'gate', 'Second'),
    ]),
});

const listRingingStates = (members) =>
  Promise.all(
    members.map(async (member) => 'call' in (await member.call(callRoutes.getIncoming, {}))),
  );
const getPairingStatus = async (server, code) =>
  (await new ApiClient(server).send(gateUnitRoutes.pair, { code })).statusCode;

test('a pairing code works once', async ({ server, unit }) => {
  expect(await getPairingStatus(server, unit.code)).toBe(422);
});

test('a pairing code expires', async ({ server, pairing }) => {
  await server.advanceTime(PAIRING_CODE_MINUTES * MINUTE);
  expect(await getPairingStatus(server, pairing.code)).toBe(422);
});

test("the credential opens no route but the intercom's", async ({ unit }) => {
  const otherRoutes = allRoutes.filter(
    ({ audience, path }) => audience !== 'public' && !path.startsWith('/gate-unit/'),
  );
  for (const route of otherRoutes) {
    const input = createExample(route.input, {
      io: 'input',
      now: START_TIME,
      getId: () => unit.id,
    });
    expect((await unit.sendRequest(route, input)).statusCode, route.path).toBe(401);
  }
});

test("a member's token is no device credential", async ({ company: { admin } }) => {
  expect((await admin.send(gateUnitRoutes.startCall, {})).statusCode).toBe(401);
});

test('a unit cannot enter a call between members', async ({ company: { admin, guard }, unit }) => {
  const { id } = await admin.call(callRoutes.start, { memberId: guard.id, kind: 'voice' });
  expect((await unit.sendRequest(gateUnitRoutes.requestAccess, { callId: id })).statusCode).toBe(
    404,
  );
});

test('a revoked unit cannot call', async ({ company: { admin }, unit }) => {
  await admin.call(gateUnitRoutes.revoke, { gateUnitId: unit.id });
  expect((await unit.sendRequest(gateUnitRoutes.startCall)).statusCode).toBe(401);
});

test("one operator's decline leaves the other ringing", async ({ unit, operators }) => {
  await operators[0].call(callRoutes.hangUp, { callId: await unit.startCall() });
  expect(await listRingingStates(operators)).toEqual([false, true]);
});

test('of two simultaneous answers, one gets the call', async ({ unit, operators }) => {
  const callId = await unit.startCall();
  const responses = await Promise.all(
    operators.map((operator) => operator.send(callRoutes.answer, { callId })),
  );
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

test('an operator on shift at the post is rung alone', async ({ company, unit, operators }) => {
  await createShift(company, { member: operators[1] });
  await unit.startCall();
  expect(await listRingingStates(operators)).toEqual([false, true]);
});

test('all operators are rung if the one on shift is on leave', async ({
  company,
  unit,
  operators,
}) => {
  await createShift(company, { member: operators[1] });
  await decideRequest(company.supervisor, await requestLeave(operators[1], '2027-02-01'));
  await unit.startCall();
  expect(await listRingingStates(operators)).toEqual([true, true]);
});

test("a unit's hang-up stops the ringing", async ({ unit, operators }) => {
  await unit.sendRequest(gateUnitRoutes.hangUp, { callId: await unit.startCall() });
  expect(await listRingingStates(operators)).toEqual([false, false]);
});

test('supervisors are rung in a company without operators', async ({
  company: { supervisor, guard },
  unit,
}) => {
  await unit.startCall();
  expect(await listRingingStates([supervisor, guard])).toEqual([true, false]);
});
