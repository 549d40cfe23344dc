import { cardGatewayRoutes } from '@watchround/core/routes/cardGateway';
import { cardRoutes } from '@watchround/core/routes/cards';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { MINUTE } from '@watchround/core/time';
import { expect } from 'vitest';
import { addPhoneNumber } from '../../../../dev/actions/cards';
import { test as cardTest, DEVICE_ID, listCardEvents } from '../../../../test/support/cardFixtures';

const PHONE = '+358401234567';

const test = cardTest.extend({
  async listenInId({ company: { supervisor }, cardId }, provide) {
    await addPhoneNumber(supervisor, PHONE);
    await provide(
      (await supervisor.call(cardRoutes.requestListenIn, { cardId, reason: 'No answer' })).id,
    );
  },
});

const sendConfirmation = async (gateway, cardCommandId, hasPlayedTone) =>
  (await gateway.send(cardGatewayRoutes.confirmCommand, { cardCommandId, hasPlayedTone })).json();

test('listen-in needs a reason', async ({ company, cardId }) => {
  const response = await company.supervisor.send(cardRoutes.requestListenIn, {
    cardId,
    reason: ' ',
  });
  expect(response.json().fields).toHaveProperty('reason');
});

test('a requester without a phone number is told to add one', async ({ company, cardId }) => {
  expect((await company.supervisor.send(cardRoutes.requestIntercom, { cardId })).json().code).toBe(
    'cards.phoneNeeded',
  );
});

test('a listen-in request is logged with its requester and reason', async ({
  company,
  cardId,
  listenInId,
}) => {
  expect(await listCardEvents(company, cardId, 'calls')).toMatchObject([
    { id: listenInId, requesterName: 'Sam Supervisor', detail: 'No answer', confirmedAt: null },
  ]);
});

test('the collected command holds no phone number', async ({ gateway, listenInId }) => {
  expect(await gateway.call(cardGatewayRoutes.listCommands, {})).toEqual([
    { id: listenInId, deviceId: DEVICE_ID, type: 'listen_in', expiresAt: expect.any(String) },
  ]);
});

test('the number is released only once the tone is confirmed', async ({ gateway, listenInId }) => {
  expect(await sendConfirmation(gateway, listenInId, false)).toMatchObject({
    code: 'cards.toneNeeded',
  });
  expect(await sendConfirmation(gateway, listenInId, true)).toEqual({ phone: PHONE });
});

test('a confirmed command is not collected again', async ({ gateway, listenInId }) => {
  await sendConfirmation(gateway, listenInId, true);
  expect(await gateway.call(cardGatewayRoutes.listCommands, {})).toEqual([]);
});

test('the guard is notified once of a repeated confirmation', async ({
  company,
  gateway,
  listenInId,
}) => {
  await Promise.all([1, 2].map(() => sendConfirmation(gateway, listenInId, true)));
  expect((await company.guard.call(inboxRoutes.list, {})).items).toMatchObject([
    { text: 'cards.listenInNotice' },
  ]);
});

test('a command expires after two minutes', async ({ server, gateway, listenInId }) => {
  await server.advanceTime(2 * MINUTE);
  expect(await gateway.call(cardGatewayRoutes.listCommands, {})).toEqual([]);
  expect(await sendConfirmation(gateway, listenInId, true)).toMatchObject({
    code: 'cards.commandExpired',
  });
});

test('unbinding expires a pending command', async ({ company, cardId, gateway, listenInId }) => {
  await company.admin.call(cardRoutes.unbind, { cardId });
  expect(await sendConfirmation(gateway, listenInId, true)).toMatchObject({
    code: 'cards.commandExpired',
  });
});

test('the intercom needs no tone', async ({ company: { supervisor }, cardId, gateway }) => {
  await addPhoneNumber(supervisor, PHONE);
  const { id } = await supervisor.call(cardRoutes.requestIntercom, { cardId });
  expect(await sendConfirmation(gateway, id, false)).toEqual({ phone: PHONE });
});
