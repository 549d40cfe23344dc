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
