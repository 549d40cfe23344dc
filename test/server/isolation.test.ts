import { alarmRoutes } from '@watchround/core/routes/alarms';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { memberRoutes } from '@watchround/core/routes/members';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { once } from 'node:events';
import pg from 'pg';
import { expect, vi } from 'vitest';
import { raiseSos } from '../../dev/actions/emergency';
import { openFeed } from '../support/feedClient';
import { countBlockedQueries } from '../support/races';
import { test } from '../support/serverTest';
import { createTestCompany } from '../support/testServer';

test("one company's blocked requests do not delay another company's alarm", async ({
  server,
  company,
}) => {
  const otherCompany = await createTestCompany(server);
  const lockHolder = new pg.Client(server.options.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query(`begin; select from members where id = '${company.guard.id}' for update`);
  const burst = Array.from({ length: 100 }, () =>
    company.guard.call(memberRoutes.updateMe, { name: 'Gia Guard', language: 'en' }),
  );
  await vi.waitUntil(async () => (await countBlockedQueries(server)) >= 6, 10_000);

  await raiseSos(otherCompany.guard);
  expect(await otherCompany.supervisor.call(alarmRoutes.listRinging, {})).toHaveLength(1);
  await lockHolder.end();
  await Promise.all(burst);
});

test("a company's blocked reads do not delay its own alarm", async ({ server, company }) => {
  const feed = await openFeed(company.supervisor);
  const lockHolder = new pg.Client(server.options.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table tasks');
  const burst = Array.from({ length: 20 }, () => company.supervisor.call(taskRoutes.list, {}));
  await vi.waitUntil(async () => (await countBlockedQueries(server)) >= 3, 10_000);

  const id = await raiseSos(company.guard);
  expect(await feed.waitForEvent('alarm')).toMatchObject({ alarm: { id } });
  await lockHolder.end();
  await Promise.all(burst);
});

test('concurrent shared reads give each company its own result', async ({ server, company }) => {
  const otherCompany = await createTestCompany(server);
  await raiseSos(company.guard);
  const results = await Promise.all(
    [company, otherCompany, company, otherCompany, company, otherCompany].map(({ supervisor }) =>
      supervisor.call(dispatchRoutes.incidents, {}),
    ),
  );
  expect(results.map((incidents) => incidents.length)).toEqual([1, 0, 1, 0, 1, 0]);
});

test('a socket that sends too much is closed', async ({ company }) => {
  const feed = await openFeed(company.guard);
  feed.socket.send('x'.repeat(2 ** 20));
  expect(await feed.closeCode).toBe(1009);
});

test('a socket that stops reading is closed', async ({ server, company: { guard } }) => {
  const feed = await openFeed(guard);
  feed.socket.pause();
  const [serverSocket] = server.app.websocketServer.clients;
  const closing = once(serverSocket, 'close');
  const event = { type: 'changed', topics: Array(100_000).fill('inbox') };
  for (let count = 0; count < 20; count++)
    server.runtime.bus.emit('envelope', {
      companyId: guard.companyId,
      to: { memberIds: [guard.id] },
      event,
    });
  expect((await closing)[0]).toBe(1006);
});
