import { memberRoutes } from '@watchround/core/routes/members';
import { staffSubmissionRoutes } from '@watchround/core/routes/staff';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { expect } from 'vitest';
import { inviteMember } from '../../../../dev/actions/accounts';
import { scheduleMeeting } from '../../../../dev/actions/meetings';
import { test } from '../../../../test/support/serverTest';

test('an unanswered meeting invitation waits for its invitee', async ({
  company: { supervisor, guard },
}) => {
  const meetingId = await scheduleMeeting(supervisor, [guard]);
  expect(await guard.call(waitingRoutes.list, {})).toMatchObject([
    { link: `/meetings/${meetingId}` },
  ]);
});

test("a member's submitted details wait for an admin", async ({ company: { admin, guard } }) => {
  await guard.call(staffSubmissionRoutes.submit, { licenceNo: 'VK-1' });
  expect(await admin.call(waitingRoutes.list, {})).toMatchObject([{ link: `/people/${guard.id}` }]);
});

test("an admin's own details do not wait for them while there is another admin", async ({
  company: { admin },
}) => {
  await inviteMember(admin, 'admin', 'Second Admin');
  await admin.call(staffSubmissionRoutes.submit, { licenceNo: 'VK-1' });
  expect(await admin.call(waitingRoutes.list, {})).toEqual([]);
});

test("a leaver's submitted details no longer wait", async ({ company: { admin, guard } }) => {
  await guard.call(staffSubmissionRoutes.submit, { licenceNo: 'VK-1' });
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect(await admin.call(waitingRoutes.list, {})).toEqual([]);
});
