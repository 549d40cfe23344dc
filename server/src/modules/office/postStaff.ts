import type { Period } from '@watchround/core/fields';
import type { Context } from '../../platform/context';

/** Distinct values of the shifts that start between the instants `from` and `to`. */
export const selectStaffedShifts = ({ db }: Context, { from, to }: Period) =>
  db
    .selectFrom('shifts')
    .distinct()
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to);

export async function listPostStaffIds(
  ctx: Context,
  postId: string,
  bounds: Period,
): Promise<string[]> {
  const rows = await selectStaffedShifts(ctx, bounds)
    .select('memberId')
    .where('postId', '=', postId)
    .execute();
  return rows.map(({ memberId }) => memberId);
}
