import { getMonth } from '@watchround/core/calendar';
import { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { HOUR, MINUTE, plus, plusDays } from '@watchround/core/time';
import { submitClocking } from '../../actions/duty';
import type { SampleCompany } from '../company';

const MINUTES_LATE = [0, 20, -5];

/** Three guards work one day of last month, which is then rated and published. */
export async function seedRecords({
  server,
  now,
  admin,
  supervisor,
  guards,
  posts,
}: SampleCompany): Promise<void> {
  // This is at least two weeks back, before the other seeders' shifts.
  const day = plusDays(getMonth(now), -14);
  const startsAt = plus(day, 6 * HOUR);
  const endsAt = plus(startsAt, 8 * HOUR);
  for (const [index, minutesLate] of MINUTES_LATE.entries()) {
    const [guard, post] = [guards[index]!, posts[index % posts.length]!];
    server.setTime(plus(startsAt, minutesLate * MINUTE));
    await supervisor.call(shiftRoutes.create, {
      postId: post.id,
      memberId: guard.id,
      startsAt,
      endsAt,
    });
    await submitClocking(guard, 'in', post);
    server.setTime(endsAt);
    await submitClocking(guard, 'out', post);
  }

  server.setTime(now);
  await supervisor.call(evaluationRoutes.calculate, { month: day });
  const { items } = await supervisor.call(evaluationRoutes.list, { month: day });
  for (const [index, { id }] of items.entries())
    await supervisor.call(evaluationRoutes.rate, { evaluationId: id, rating: 5 - (index % 3) });
  await admin.call(evaluationRoutes.publish, { month: day });
  await supervisor.call(evaluationRoutes.calculate, { month: getMonth(now) });
}
