import { authRoutes } from '@watchround/core/routes/auth';
import { memberRoutes } from '@watchround/core/routes/members';
import { MINUTE } from '@watchround/core/time';
import { expect } from 'vitest';
import { createCompany, signIn, takeOneTimeCode } from '../../../../dev/actions/accounts';
import { ApiClient } from '../../../../dev/server/apiClient';
import { test } from '../../../../test/support/serverTest';

const contact = 'gia@example.test';

async function requestCode(server) {
  await new ApiClient(server).call(authRoutes.requestCode, { contact });
  return takeOneTimeCode(server, contact);
}

const getVerifyStatus = async (server, code) =>
  (await new ApiClient(server).send(authRoutes.verify, { contact, code })).statusCode;

test('a code works once', async ({ server }) => {
  const code = await requestCode(server);
  expect(await getVerifyStatus(server, code)).toBe(200);
  expect(await getVerifyStatus(server, code)).toBe(422);
});

test('a code expires after 5 minutes', async ({ server }) => {
  const code = await requestCode(server);
  await server.advanceTime(5 * MINUTE);
  expect(await getVerifyStatus(server, code)).toBe(422);
});

test('a code is invalid after 5 wrong attempts', async ({ server }) => {
  const code = await requestCode(server);
  for (let attempt = 0; attempt < 5; attempt++)
    await getVerifyStatus(server, code === '000000' ? '111111' : '000000');
  expect(await getVerifyStatus(server, code)).toBe(422);
});

test('a code is accepted with full-width digits and spaces', async ({ server }) => {
  const fullWidthCode = [...(await requestCode(server))]
    .map((digit) => '０１２３４５６７８９'[digit])
    .join(' ');
  expect(await getVerifyStatus(server, fullWidthCode)).toBe(200);
});

test.for([
  [' Gia@Example.TEST ', 'mail', contact],
  ['１３８ 0013 8000', 'sms', '+8613800138000'],
  ['+358 (40) 123-4567', 'sms', '+358401234567'],
])('the contact "%s" is normalized', async ([typed, channel, to], { server }) => {
  await new ApiClient(server).call(authRoutes.requestCode, { contact: typed });
  expect(server.messages).toMatchObject([{ channel, to }]);
});

test('without an SMS gateway, a phone number is told to use e-mail', async ({ server }) => {
  server.runtime.sms = null;
  const response = await new ApiClient(server).send(authRoutes.requestCode, {
    contact: '13800138000',
  });
  expect(response.json().fields.contact).toContain('Use your e-mail address');
});

test('the sixth code request for one contact is throttled', async ({ server }) => {
  for (let attempt = 0; attempt < 5; attempt++) await requestCode(server);
  await expect(requestCode(server)).rejects.toThrow('error.tooOften');
});

test('a refresh whose reply was lost can be repeated', async ({ server }) => {
  const client = await signIn(server);
  await client.call(authRoutes.refresh, client.tokens);
  expect((await client.send(authRoutes.refresh, client.tokens)).statusCode).toBe(200);
});

test('reusing an old refresh token ends the session', async ({ server }) => {
  const client = await signIn(server);
  const newestTokens = await client.call(
    authRoutes.refresh,
    await client.call(authRoutes.refresh, client.tokens),
  );
  await client.send(authRoutes.refresh, client.tokens);
  expect((await client.send(authRoutes.refresh, newestTokens)).statusCode).toBe(401);
});

test('a member changes their contact by code, and the old contact is notified', async ({
  server,
}) => {
  const admin = await createCompany(server, { contact: 'old@example.test' });
  await admin.call(authRoutes.changeContact, { contact, code: await requestCode(server) });
  await server.runDueJobs();
  expect(await admin.call(memberRoutes.me, {})).toMatchObject({ email: contact });
  expect(server.messages).toMatchObject([{ to: 'old@example.test' }]);
});
