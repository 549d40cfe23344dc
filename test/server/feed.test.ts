import { CLOSE_UNAUTHORISED, HEARTBEAT_MS } from '@watchround/core/events';
import { memberRoutes } from '@watchround/core/routes/members';
import { MINUTE } from '@watchround/core/time';
import { expect, onTestFinished, vi } from 'vitest';
import { createCompany } from '../../dev/actions/accounts';
import { sendPosition, submitClocking } from '../../dev/actions/duty';
import { reportIncident } from '../../dev/actions/patrol';
import { createControlledServer } from '../../dev/server/controlledServer';
import { openFeed } from '../support/feedClient';
import { test } from '../support/serverTest';
import { createShift } from '../support/testServer';

test("a supervisor receives a guard's position", async ({
  company: { supervisor, guard, post },
}) => {
  const feed = await openFeed(supervisor);
  await submitClocking(guard, 'in', post);
  await sendPosition(guard, post);
  expect(await feed.waitForEvent('positions')).toMatchObject({
    fixes: [{ memberId: guard.id, lat: post.lat }],
  });
});

test("a guard receives neither a colleague's position nor their incident", async ({ company }) => {
  const { guard, secondGuard, post } = company;
  const feed = await openFeed(guard);
  await submitClocking(secondGuard, 'in', post);
  await sendPosition(secondGuard, post);
  await reportIncident(secondGuard);

  // Events are ordered, so this notice arrives after anything that leaked.
  await createShift(company);
  await feed.waitForEvent('notice');
  expect(feed.events.slice(0, 2)).toMatchObject([
    { type: 'ready' },
    { notice: { text: 'shifts.plannedNotice' } },
  ]);
});

test("a subscription to another company's channel is closed", async ({ server, company }) => {
  const feed = await openFeed(await createCompany(server), { companyId: company.admin.companyId });
  expect(await feed.closeCode).toBe(CLOSE_UNAUTHORISED);
});

async function openFeedWithFakeHeartbeat(member) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  return openFeed(member);
}

test('an idle socket receives a heartbeat', async ({ company }) => {
  const feed = await openFeedWithFakeHeartbeat(company.guard);
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await feed.waitForEvent('heartbeat')).toEqual({ type: 'heartbeat' });
});

test('a socket is closed after its token expires', async ({ server, company }) => {
  const feed = await openFeedWithFakeHeartbeat(company.guard);
  await server.advanceTime(15 * MINUTE);
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await feed.closeCode).toBe(CLOSE_UNAUTHORISED);
});

test("leaving closes the member's socket on another server process", async ({
  server,
  company: { admin, guard },
}) => {
  const secondServer = await createControlledServer(server.options);
  const feed = await openFeed(guard, { server: secondServer });
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect(await feed.closeCode).toBe(CLOSE_UNAUTHORISED);
  await secondServer.stop();
});
