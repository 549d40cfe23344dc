import { staffSubmissionRoutes } from '@watchround/core/routes/staff';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { expect } from 'vitest';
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
