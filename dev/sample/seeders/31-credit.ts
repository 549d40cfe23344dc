import { creditRoutes } from '@watchround/core/routes/credit';
import { feedbackRoutes } from '@watchround/core/routes/feedback';
import { DAY, plus } from '@watchround/core/time';
import { givePoints } from '../../actions/credit';
import type { ApiClient } from '../../server/apiClient';
import type { SampleCompany } from '../company';

export async function seedRecords({
  server,
  now,
  admin,
  supervisor,
  gate,
  guards,
}: SampleCompany): Promise<void> {
  const [guard, colleague] = guards as [ApiClient, ApiClient];

  server.setTime(plus(now, -20 * DAY));
  const rewardId = await givePoints(
    supervisor,
    guard,
    5,
    'Found a water leak above the server room and shut the valve',
  );
  await guard.call(creditRoutes.acknowledge, { creditEventId: rewardId });

  server.setTime(plus(now, -9 * DAY));
  const praise = await guard.call(feedbackRoutes.create, {
    memberId: colleague.id,
    kind: 'praise',
    text: 'Calmed an angry customer and walked him out without any fuss.',
  });
  await admin.call(feedbackRoutes.decide, {
    feedbackId: praise.id,
    decision: 'upheld',
    summary: 'Handled a difficult customer calmly',
  });

  server.setTime(plus(now, -4 * DAY));
  await givePoints(supervisor, guard, -2, 'Arrived 25 minutes late and did not call');
  const penaltyId = await givePoints(supervisor, colleague, -5, 'Not at the desk at 02:10');
  await colleague.call(creditRoutes.appeal, {
    creditEventId: penaltyId,
    reason: 'I was checking the alarm at the loading bay.',
  });

  server.setTime(plus(now, -DAY));
  await gate.call(feedbackRoutes.create, {
    memberId: guards[3]!.id,
    kind: 'complaint',
    text: 'The barrier was left open during the lunch break.',
  });
}
