import { cardGatewayRoutes } from '@watchround/core/routes/cardGateway';
import { cardRoutes } from '@watchround/core/routes/cards';
import { gateUnitRoutes } from '@watchround/core/routes/gateUnits';
import { memberRoutes } from '@watchround/core/routes/members';
import { expect } from 'vitest';
import { createCompany } from '../../../../dev/actions/accounts';
import { createGateway } from '../../../../dev/actions/cards';
import { DEVICE_ID, test } from '../../../../test/support/cardFixtures';

const sendBinding = async (admin, deviceId, member) =>
  (await admin.send(cardRoutes.bind, { deviceId, memberId: member.id, postId: null })).json();
const getGatewayStatus = async (gateway) =>
  (await gateway.send(cardGatewayRoutes.listFences, {})).statusCode;

test('a bound card is refused for a second member, however its ID is typed', async ({
  company,
  cardId,
}) => {
  expect(await sendBinding(company.admin, ' wr-１００１ ', company.secondGuard)).toMatchObject({
    code: 'cards.boundToOther',
  });
  expect(await company.admin.call(cardRoutes.get, { cardId })).toMatchObject({
    memberName: 'Gia Guard',
  });
});

test('a member cannot hold two cards', async ({ company: { admin, guard } }) => {
  expect(await sendBinding(admin, 'SECOND', guard)).toMatchObject({ code: 'cards.hasOtherCard' });
});

test('an unbound card can be bound to someone else', async ({
  company: { admin, secondGuard },
  cardId,
}) => {
  await admin.call(cardRoutes.unbind, { cardId });
  expect(await sendBinding(admin, DEVICE_ID, secondGuard)).toEqual({ id: cardId });
});

test("a leaver's card is freed", async ({ company: { admin, guard }, cardId }) => {
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect(await admin.call(cardRoutes.get, { cardId })).toMatchObject({
    memberId: null,
    post: null,
  });
});

test('a revoked key is refused', async ({ company, gateway }) => {
  await company.admin.call(cardRoutes.revokeKey, {});
  expect(await getGatewayStatus(gateway)).toBe(401);
});

test('a new key replaces the previous one', async ({ company, gateway }) => {
  const newGateway = await createGateway(company.admin);
  expect([await getGatewayStatus(gateway), await getGatewayStatus(newGateway)]).toEqual([401, 200]);
});

test.for([memberRoutes.me, gateUnitRoutes.startCall])(
  'a gateway key does not open $path',
  async (route, { gateway }) => {
    expect((await gateway.send(route, {})).statusCode).toBe(401);
  },
);

test("another company's gateway does not reach a card with the same device ID", async ({
  server,
  company,
  cardId,
}) => {
  const otherGateway = await createGateway(await createCompany(server));
  await otherGateway.sendEvent(DEVICE_ID, 'status', { battery: 5 });
  expect(await company.admin.call(cardRoutes.get, { cardId })).toMatchObject({ battery: null });
});
