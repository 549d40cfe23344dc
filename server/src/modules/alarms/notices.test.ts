import { alarmRoutes } from '@watchround/core/routes/alarms';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { expect } from 'vitest';
import { raiseSos, startEmergency } from '../../../../dev/actions/emergency';
import { test } from '../../../../test/support/serverTest';

const listNoticeTexts = async (member) =>
  (await member.call(inboxRoutes.list, {})).items.map(({ text }) => text);

test('an admin who acknowledged an alarm is notified of its withdrawal', async ({
  company: { admin, guard },
}) => {
  const alarmId = await raiseSos(guard);
  await admin.call(alarmRoutes.acknowledge, { alarmId });
  await guard.call(alarmRoutes.withdraw, { alarmId });
  expect(await listNoticeTexts(admin)).toEqual(['alarms.withdrawnNotice']);
});

test('a supervisor is not notified of their own SOS or its emergency', async ({
  company: { admin, supervisor },
}) => {
  await startEmergency(admin, await raiseSos(supervisor));
  expect(await listNoticeTexts(supervisor)).toEqual([]);
});
