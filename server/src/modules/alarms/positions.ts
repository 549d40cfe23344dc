import type { Position } from '@watchround/core/fields';
import { MINUTE, plus } from '@watchround/core/time';
import type { Context } from '../../platform/context';

const MAX_FIX_AGE_MS = 5 * MINUTE;

/** The member's last track point, for an alarm that has no position. Null if it is too old. */
export async function findRecentPosition(
  { db, now }: Context,
  memberId: string,
): Promise<Position | null> {
  const fix = await db
    .selectFrom('lastFixes')
    .select(['lat', 'lng', 'accuracyM', 'mocked'])
    .where('memberId', '=', memberId)
    .where('at', '>', plus(now, -MAX_FIX_AGE_MS))
    .executeTakeFirst();
  return fix ?? null;
}
