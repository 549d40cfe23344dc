import { alarmRoutes } from '@watchround/core/routes/alarms';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { memberRoutes } from '@watchround/core/routes/members';
import { MINUTE, SECOND } from '@watchround/core/time';
import { expect, vi } from 'vitest';
import { inviteMember } from '../../../../dev/actions/accounts';
import { raiseSos } from '../../../../dev/actions/emergency';
import { reportIncident } from '../../../../dev/actions/patrol';
import { createControlledServer } from '../../../../dev/server/controlledServer';
import { openFeed } from '../../../../test/support/feedClient';
import { takeRecipients } from '../../../../test/support/messages';
import { test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const listRinging = (member) => member.call(alarmRoutes.listRinging, {});

test('an SOS without a position rings and opens an incident', async ({
  company: { supervisor, guard },
}) => {
  const id = await raiseSos(guard);
  expect(await listRinging(supervisor)).toMatchObject([
    { id, kind: 'sos', memberName: 'Gia Guard' },
  ]);
  expect(await supervisor.call(incidentRoutes.get, { incidentId: id })).toMatchObject({
    state: 'open',
  });
});

test('an SOS that is sent twice rings once', async ({ server, company: { supervisor, guard } }) => {
  await guard.call(alarmRoutes.raiseSos, {
    id: await raiseSos(guard),
    at: server.getTime(),
    position: null,
  });
  expect(await listRinging(supervisor)).toHaveLength(1);
});

test('a critical incident rings', async ({ company: { supervisor, guard } }) => {
  await reportIncident(guard, { severity: 'critical' });
  expect(await listRinging(supervisor)).toMatchObject([{ kind: 'critical_incident' }]);
});

test('escalation goes to supervisors, then admins, and repeats across a restart', async ({
  server,
  company: { admin, guard },
}) => {
  await inviteMember(admin, 'supervisor', 'Pia Phone', { contact: '+358401234567' });
  await raiseSos(guard);
  expect(await takeRecipients(server, 59 * SECOND)).toEqual([]);
  expect(await takeRecipients(server, SECOND)).toEqual(['mail Sam Supervisor', 'sms Pia Phone']);

  const restarted = await createControlledServer({
    ...server.options,
    startTime: server.getTime(),
  });
  expect(await takeRecipients(restarted, MINUTE)).toEqual(['mail Anna Admin']);
  expect(await takeRecipients(restarted, MINUTE)).toEqual(['mail Sam Supervisor', 'sms Pia Phone']);
  await restarted.stop();
});

test('an escalation message names the post', async ({ server, company }) => {
  await createShift(company);
  await raiseSos(company.guard);
  await server.advanceTime(MINUTE);
  expect(server.messages.at(-1).text).toContain('ALARM: SOS, Gia Guard, North Gate');
});

test("escalation uses the company's wait", async ({ server, company: { admin, guard } }) => {
  await admin.call(alarmRoutes.setEscalation, { escalationSeconds: 20 });
  await raiseSos(guard);
  expect(await takeRecipients(server, 20 * SECOND)).toEqual(['mail Sam Supervisor']);
});

test('with no reachable supervisor, admins are alerted without the wait', async ({
  server,
  company: { admin, supervisor, guard },
}) => {
  await inviteMember(admin, 'supervisor', 'Pia Phone', { contact: '+358401234567' });
  await admin.call(memberRoutes.remove, { memberId: supervisor.id });
  server.runtime.sms = null;
  await raiseSos(guard);
  expect(await takeRecipients(server, 0)).toEqual(['mail Anna Admin']);
});

test("a sole supervisor's own SOS goes to the admins", async ({
  server,
  company: { supervisor },
}) => {
  await raiseSos(supervisor);
  expect(await takeRecipients(server, 0)).toEqual(['mail Anna Admin']);
});

test('a failed message is recorded and retried', async ({
  server,
  company: { supervisor, guard },
}) => {
  vi.spyOn(server.runtime.mailer, 'send').mockRejectedValueOnce(new Error('SMTP down'));
  const alarmId = await raiseSos(guard);
  expect(await takeRecipients(server, MINUTE)).toEqual([]);
  expect(await takeRecipients(server, 5 * SECOND)).toEqual(['mail Sam Supervisor']);
  expect((await supervisor.call(alarmRoutes.get, { alarmId })).attempts).toMatchObject([
    { isSent: true },
    { isSent: false },
  ]);
});

test('acknowledging stops the escalation', async ({ server, company: { supervisor, guard } }) => {
  await supervisor.call(alarmRoutes.acknowledge, { alarmId: await raiseSos(guard) });
  expect(await takeRecipients(server, 10 * MINUTE)).toEqual([]);
});

test('the guard sees who acknowledged first', async ({ company: { admin, supervisor, guard } }) => {
  const alarmId = await raiseSos(guard);
  for (const member of [supervisor, admin]) await member.call(alarmRoutes.acknowledge, { alarmId });
  expect((await guard.call(alarmRoutes.getOwnStatus, {})).alarm).toMatchObject({
    state: 'acknowledged',
    acknowledgerName: 'Sam Supervisor',
  });
});

test('a withdrawn alarm stops escalating and stays on record', async ({
  server,
  company: { supervisor, guard },
}) => {
  await guard.call(alarmRoutes.withdraw, { alarmId: await raiseSos(guard) });
  expect(await takeRecipients(server, 10 * MINUTE)).toEqual([]);
  expect((await supervisor.call(alarmRoutes.list, {})).items).toMatchObject([
    { state: 'withdrawn' },
  ]);
});

test("a guard cannot withdraw a colleague's alarm", async ({ company: { guard, secondGuard } }) => {
  await expect(
    secondGuard.call(alarmRoutes.withdraw, { alarmId: await raiseSos(guard) }),
  ).rejects.toThrow('error.notFound');
});

test('the feed carries a new alarm as the ringing list has it', async ({
  company: { supervisor, guard },
}) => {
  const feed = await openFeed(supervisor);
  await raiseSos(guard);
  const { alarm } = await feed.waitForEvent('alarm');
  expect([alarm]).toEqual(await listRinging(supervisor));
});

test.for(['guard', 'supervisor'])(
  'the feed does not ring the %s who raised the SOS',
  async (role, { company }) => {
    const feed = await openFeed(company[role]);
    await raiseSos(company[role]);
    await feed.waitForEvent('changed');
    expect(feed.events.map(({ type }) => type)).not.toContain('alarm');
  },
);
