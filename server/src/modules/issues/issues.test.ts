import { inboxRoutes } from '@watchround/core/routes/inbox';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { issueRoutes } from '@watchround/core/routes/issues';
import { memberRoutes } from '@watchround/core/routes/members';
import { DAY, HOUR } from '@watchround/core/time';
import { expect } from 'vitest';
import { openIssue, writePost } from '../../../../dev/actions/issues';
import { reportIncident } from '../../../../dev/actions/patrol';
import { test as serverTest } from '../../../../test/support/serverTest';

const test = serverTest.extend({
  issueId: async ({ company: { supervisor, guard, post } }, provide) =>
    provide(await openIssue(supervisor, guard, { postId: post.id })),
});

const countReminders = async (member) =>
  (await member.call(inboxRoutes.list, {})).items.filter(
    ({ text }) => text === 'issues.notice.overdue',
  ).length;

test('a guard outside the group cannot read an issue', async ({
  company: { secondGuard },
  issueId,
}) => {
  expect((await secondGuard.send(issueRoutes.get, { issueId })).statusCode).toBe(404);
});

test('a group member who is not responsible cannot resolve an issue', async ({
  company: { supervisor, guard, secondGuard },
}) => {
  const issueId = await openIssue(supervisor, guard, { memberIds: [secondGuard.id] });
  expect(
    (await secondGuard.send(issueRoutes.resolve, { issueId, result: 'Done' })).statusCode,
  ).toBe(403);
});

test('an edit replaces the responsible person and the group', async ({
  company: { supervisor, guard, secondGuard },
  issueId,
}) => {
  await supervisor.call(issueRoutes.update, {
    issueId,
    title: 'Fence',
    ownerId: secondGuard.id,
    dueOn: '2027-02-05',
  });
  expect(await secondGuard.call(issueRoutes.get, { issueId })).toMatchObject({
    canManage: true,
    dueOn: '2027-02-05',
  });
  expect((await guard.send(issueRoutes.get, { issueId })).statusCode).toBe(404);
});

test('resolving needs a result', async ({ company: { guard }, issueId }) => {
  expect(
    (await guard.send(issueRoutes.resolve, { issueId, result: ' ' })).json().fields,
  ).toHaveProperty('result');
});

test('the history keeps progress, result and reopening', async ({
  company: { guard, supervisor },
  issueId,
}) => {
  await guard.call(issueRoutes.setProgress, { issueId, progress: 50 });
  await guard.call(issueRoutes.resolve, { issueId, result: 'Patched' });
  await supervisor.call(issueRoutes.reopen, { issueId, reason: 'Torn again' });
  const { state, history } = await guard.call(issueRoutes.get, { issueId });
  expect(state).toBe('open');
  expect(history.slice(2)).toMatchObject([
    { params: { progress: 50 } },
    { note: 'Patched' },
    { note: 'Torn again' },
  ]);
});

test('an overdue issue reminds daily until it is resolved', async ({
  server,
  company: { guard },
  issueId,
}) => {
  await server.advanceTime(12 * HOUR);
  expect(await countReminders(guard)).toBe(0);
  await server.advanceTime(DAY);
  await server.advanceTime(DAY);
  await guard.call(issueRoutes.resolve, { issueId, result: 'Patched' });
  await server.advanceTime(DAY);
  expect(await countReminders(guard)).toBe(2);
});

test('the creator is told again when a reopened issue is overdue', async ({
  server,
  company: { supervisor, guard },
  issueId,
}) => {
  await server.advanceTime(36 * HOUR);
  await guard.call(issueRoutes.resolve, { issueId, result: 'Patched' });
  await guard.call(issueRoutes.reopen, { issueId, reason: 'Torn again' });
  await server.advanceTime(DAY);
  expect(await countReminders(supervisor)).toBe(2);
});

test('a mention opens the discussion', async ({ company: { supervisor, guard }, issueId }) => {
  await writePost(guard, issueId, { mentionIds: [supervisor.id] });
  expect((await supervisor.call(inboxRoutes.list, {})).items).toMatchObject([
    { link: `/issues/${issueId}/discussion` },
  ]);
});

test("a leaver's issue passes to a supervisor", async ({
  company: { admin, supervisor, guard },
  issueId,
}) => {
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect((await admin.call(issueRoutes.get, { issueId })).ownerId).toBe(supervisor.id);
});

test('each filter narrows the board', async ({ company: { supervisor, guard, post }, issueId }) => {
  await openIssue(guard, supervisor, {
    title: 'Lost key',
    priority: 'urgent',
    dueOn: '2027-03-01',
  });
  guard.server.setTime('2027-02-03T06:00:00.000Z');
  for (const filter of [
    { search: 'FENCE' },
    { priority: 'normal' },
    { postId: post.id },
    { mine: true },
    { overdue: true },
  ])
    expect((await guard.call(issueRoutes.list, { state: 'open', ...filter })).items).toMatchObject([
      { id: issueId },
    ]);
});

test("an issue opened from an incident is linked in the incident's history", async ({
  company: { supervisor, guard },
}) => {
  const incidentId = await reportIncident(guard);
  const issueId = await openIssue(supervisor, guard, {
    sourceId: incidentId,
    sourceLink: `/incidents/${incidentId}`,
  });
  expect((await supervisor.call(incidentRoutes.get, { incidentId })).history.at(-1).link).toBe(
    `/issues/${issueId}`,
  );
});

test('the link to the source reaches only those who may open it', async ({
  company: { supervisor, guard, secondGuard },
}) => {
  const sourceId = await reportIncident(guard);
  const sourceLink = `/incidents/${sourceId}`;
  const issueId = await openIssue(supervisor, guard, {
    memberIds: [secondGuard.id],
    sourceId,
    sourceLink,
  });
  expect((await guard.call(issueRoutes.get, { issueId })).sourceLink).toBe(sourceLink);
  expect((await secondGuard.call(issueRoutes.get, { issueId })).sourceLink).toBeNull();
});

test("a guard cannot add to a record's history by naming it as a source", async ({
  company: { guard, secondGuard },
}) => {
  await expect(
    openIssue(guard, guard, { sourceId: await reportIncident(secondGuard) }),
  ).rejects.toThrow('403');
});

test('statistics count by day, person and post', async ({
  server,
  company: { supervisor, guard },
  issueId,
}) => {
  await openIssue(guard, supervisor);
  await server.advanceTime(DAY);
  await guard.call(issueRoutes.resolve, { issueId, result: 'Patched' });
  expect(
    await supervisor.call(issueRoutes.getStatistics, { from: '2027-02-01', to: '2027-02-02' }),
  ).toMatchObject({
    overdue: 1,
    meanResolutionMs: DAY,
    days: [
      { opened: 2, resolved: 0 },
      { opened: 0, resolved: 1 },
    ],
    owners: [
      { name: 'Sam Supervisor', overdue: 1 },
      { name: 'Gia Guard', resolved: 1 },
    ],
    posts: [{ name: 'North Gate', opened: 1 }],
  });
});
