import { inboxRoutes } from '@watchround/core/routes/inbox';
import { issueRoutes } from '@watchround/core/routes/issues';
import { meetingRoutes } from '@watchround/core/routes/meetings';
import { expect } from 'vitest';
import { openIssue } from '../../../../dev/actions/issues';
import { test } from '../../../../test/support/serverTest';

const startMeeting = async (host, details) =>
  (await host.call(meetingRoutes.startNow, { title: 'Fence', ...details })).id;

test('an instant meeting notifies its people', async ({ company: { supervisor, guard } }) => {
  await startMeeting(supervisor, { memberIds: [guard.id] });
  expect((await guard.call(inboxRoutes.list, {})).items).toMatchObject([
    { text: 'meetings.notice.started' },
  ]);
});

test('an instant meeting and its issue link to each other', async ({
  company: { supervisor, guard },
}) => {
  const issueId = await openIssue(supervisor, guard);
  const meetingId = await startMeeting(supervisor, { sourceLink: `/issues/${issueId}` });
  const { history } = await supervisor.call(issueRoutes.get, { issueId });
  const { sourceLink } = await supervisor.call(meetingRoutes.get, { meetingId });
  expect([history.at(-1).link, sourceLink]).toEqual([
    `/meetings/${meetingId}`,
    `/issues/${issueId}`,
  ]);
});

test('a meeting cannot be linked to an issue that its host may not open', async ({
  company: { supervisor, guard, secondGuard },
}) => {
  const sourceLink = `/issues/${await openIssue(supervisor, guard)}`;
  await expect(startMeeting(secondGuard, { sourceLink })).rejects.toThrow('404');
});

test("an invitee outside the issue's group gets no link to it", async ({
  company: { supervisor, guard, secondGuard },
}) => {
  const sourceLink = `/issues/${await openIssue(supervisor, guard)}`;
  const meetingId = await startMeeting(supervisor, { sourceLink, memberIds: [secondGuard.id] });
  expect((await secondGuard.call(meetingRoutes.get, { meetingId })).sourceLink).toBeNull();
});

test("an issue's history links to its meeting only for invitees", async ({
  company: { admin, supervisor, guard },
}) => {
  const issueId = await openIssue(supervisor, guard);
  const meetingId = await startMeeting(supervisor, {
    sourceLink: `/issues/${issueId}`,
    memberIds: [guard.id],
  });
  const getLastLink = async (member) =>
    (await member.call(issueRoutes.get, { issueId })).history.at(-1).link;
  expect([await getLastLink(guard), await getLastLink(admin)]).toEqual([
    `/meetings/${meetingId}`,
    null,
  ]);
});
