import { authRoutes } from '@watchround/core/routes/auth';
import { optionalPushKinds, pushRoutes } from '@watchround/core/routes/push';
import { decrypt } from 'http_ece';
import { spawn } from 'node:child_process';
import { createECDH, randomBytes } from 'node:crypto';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { expect, onTestFinished, vi } from 'vitest';
import { createCompany, inviteMember } from '../../../dev/actions/accounts';
import { raiseSos } from '../../../dev/actions/emergency';
import { reportIncident } from '../../../dev/actions/patrol';
import { findFreePorts } from '../../../dev/server/freePorts';
import { isProgramMissing } from '../../../test/support/programs';
import { test } from '../../../test/support/serverTest';
import { createShift } from '../../../test/support/testServer';
import { createWebPushSender } from '../adapters/webPushSender';

const curve = createECDH('prime256v1');
const keys = {
  p256dh: curve.generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};

const createSender = (origin) =>
  createWebPushSender({
    allowedOrigins: [origin],
    appSecret: 'secret',
    publicUrl: 'https://watchround.invalid',
  });
const subscribeDevice = (member, endpoint) =>
  member.call(pushRoutes.subscribe, { platform: 'android', endpoint, keys });

/** Subscribes `member`, and returns a spy that replaces the network request. */
async function subscribeWithSpy(member) {
  const send = vi.fn(async () => 'sent');
  member.server.runtime.pushSender = { ...createSender('https://push.invalid'), send };
  await subscribeDevice(member, 'https://push.invalid/topic');
  return send;
}

async function startNtfy() {
  const host = `127.0.0.1:${await findFreePorts(1)}`;
  const child = spawn('ntfy', ['serve', '--listen-http', host], { stdio: 'ignore' });
  onTestFinished(() => void child.kill());
  await vi.waitFor(() => fetch(`http://${host}/v1/health`), 30_000);
  return `http://${host}`;
}

test.skipIf(isProgramMissing('ntfy'))(
  'a push passes through ntfy and decrypts on the device',
  async ({ server, company }) => {
    const origin = await startNtfy();
    server.runtime.pushSender = createSender(origin);
    const lines = createInterface(
      Readable.fromWeb((await fetch(`${origin}/upDevice000001/json`)).body),
    )
      .on('error', () => {})
      [Symbol.asyncIterator]();
    await lines.next();
    await subscribeDevice(company.guard, `${origin}/upDevice000001?up=1`);
    await createShift(company);
    await server.runDueJobs();

    const { message } = JSON.parse((await lines.next()).value);
    const payload = decrypt(Buffer.from(message, 'base64'), {
      version: 'aes128gcm',
      privateKey: curve,
      authSecret: keys.auth,
    });
    expect(JSON.parse(payload)).toMatchObject({
      title: 'Harbour Guard',
      body: expect.stringContaining('North Gate'),
      url: 'watchround:///duty',
    });
  },
);

test('by default no push host is allowed', async ({ company }) => {
  await expect(subscribeDevice(company.guard, 'https://push.invalid/topic')).rejects.toThrow(
    'push.hostNotAllowed',
  );
});

test('an endpoint on an unlisted host is rejected', async ({ company }) => {
  await subscribeWithSpy(company.guard);
  await expect(
    subscribeDevice(company.guard, 'https://push.invalid.other.invalid/topic'),
  ).rejects.toThrow('push.hostNotAllowed');
});

test('an SOS is pushed once', async ({ server, company: { supervisor, guard } }) => {
  const send = await subscribeWithSpy(supervisor);
  await raiseSos(guard);
  await server.runDueJobs();
  expect(send.mock.calls.map(([, payload]) => payload.type)).toEqual(['alarm']);
});

test('with every kind muted, only the alarm is pushed', async ({
  server,
  company: { supervisor, guard },
}) => {
  const send = await subscribeWithSpy(supervisor);
  await Promise.all(
    optionalPushKinds.map((kind) => supervisor.call(pushRoutes.setMuted, { kind, isMuted: true })),
  );
  await reportIncident(guard);
  await raiseSos(guard);
  await server.runDueJobs();
  expect(send.mock.calls.map(([, payload]) => payload.type)).toEqual(['alarm']);
});

test('unmuting one kind keeps the others muted', async ({ company: { guard } }) => {
  await guard.call(pushRoutes.setMuted, { kind: 'office', isMuted: true });
  await guard.call(pushRoutes.setMuted, { kind: 'duty', isMuted: true });
  await guard.call(pushRoutes.setMuted, { kind: 'duty', isMuted: false });
  expect((await guard.call(pushRoutes.getSettings, {})).mutedKinds).toEqual(['office']);
});

test('signing out removes the subscription', async ({ server, company }) => {
  const send = await subscribeWithSpy(company.guard);
  await company.guard.call(authRoutes.signOut, company.guard.tokens);
  await createShift(company);
  await server.runDueJobs();
  expect(send).not.toHaveBeenCalled();
});

test('unresponsive push and mail servers do not delay escalation by SMS', async ({ server }) => {
  const [phone, alarmCount] = ['+8613800138000', 12];
  const admin = await createCompany(server, { contact: phone });
  await inviteMember(admin, 'admin', 'Mia Mail');
  const guard = await inviteMember(admin, 'guard', 'Gia Guard');
  let unblockRequests;
  const blockedRequest = new Promise((resolve) => (unblockRequests = resolve));
  (await subscribeWithSpy(admin)).mockReturnValue(blockedRequest);
  server.runtime.mailer = { send: () => blockedRequest };
  await server.start();

  for (let index = 0; index < alarmCount; index++) await raiseSos(guard);
  await vi
    .waitFor(
      () => expect(server.messages.map(({ to }) => to)).toEqual(Array(alarmCount).fill(phone)),
      20_000,
    )
    .finally(unblockRequests);
});
