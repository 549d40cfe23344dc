import { shiftRoutes } from '@watchround/core/routes/shifts';
import { moved } from '@watchround/core/rules/geo';
import { DAY, HOUR, MINUTE, plus, toInstant } from '@watchround/core/time';
import { sendPosition, submitClocking } from '../../actions/duty';
import type { SampleCompany } from '../company';

const SHIFT_MS = 10 * HOUR;
const DAY_OFFSETS = [-1, 0, 1, 2, 3];
const OFF_SITE_MEMBER_INDEX = 3;

/** Daily shifts, of which today's began two to three hours ago, with attendance up to now. */
export async function seedRecords({
  server,
  now,
  supervisor,
  guards,
  gate,
  posts,
}: SampleCompany): Promise<void> {
  const currentStart = toInstant((Math.floor(Date.parse(now) / HOUR) - 2) * HOUR);
  for (const [index, member] of [...guards, gate].entries()) {
    const post = posts[index % posts.length]!;
    server.setTime(plus(now, -3 * DAY));
    for (const dayOffset of DAY_OFFSETS) {
      const startsAt = plus(currentStart, dayOffset * DAY);
      await supervisor.call(shiftRoutes.create, {
        postId: post.id,
        memberId: member.id,
        startsAt,
        endsAt: plus(startsAt, SHIFT_MS),
      });
    }
    server.setTime(plus(currentStart, -DAY - index * MINUTE));
    await submitClocking(member, 'in', moved(post, 20));
    server.setTime(plus(currentStart, SHIFT_MS - DAY + index * MINUTE));
    await submitClocking(member, 'out', moved(post, -15));

    // The first guard stays off duty, so that a developer can try the clock-in.
    if (index === 0) continue;
    server.setTime(plus(currentStart, (3 * index - 10) * MINUTE));
    await submitClocking(member, 'in', moved(post, index === OFF_SITE_MEMBER_INDEX ? -420 : 25));
    server.setTime(now);
    await sendPosition(member, moved(post, 25 * index - 80, 70 - 20 * index));
  }
}
