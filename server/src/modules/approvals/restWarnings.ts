import type { RestWarning } from '@watchround/core/routes/approvals';
import type { Shift } from '@watchround/core/routes/shifts';
import { findBackToBackShifts } from '@watchround/core/rules/rest';
import { DAY, plus } from '@watchround/core/time';
import type { Context } from '../../platform/context';
import { isSwappable } from '../shiftChanges';
import { findShift, shiftsOf } from '../shifts';
import type { ApprovalRow } from './assignment';

const SEARCH_RANGE_MS = 7 * DAY;

/** Checks the roster of the member who gives up `releasedShift` for `addedShift`. */
async function findRestWarning(
  ctx: Context,
  releasedShift: Shift,
  addedShift: Shift,
): Promise<RestWarning | null> {
  const { memberId, memberName } = releasedShift;
  const from = plus(addedShift.startsAt, -SEARCH_RANGE_MS);
  const to = plus(addedShift.endsAt, SEARCH_RANGE_MS);
  const keptShifts = (await shiftsOf(ctx, memberId, from, to)).filter(
    (shift) => shift.id !== releasedShift.id && !shift.isUncovered,
  );
  const sequence = findBackToBackShifts(addedShift, keptShifts);
  return sequence && { ...sequence, memberId, memberName };
}

/** Undefined for other kinds than a swap, and empty for a swap that can no longer take effect. */
export async function listRestWarnings(
  ctx: Context,
  { details, state, requesterId }: ApprovalRow,
): Promise<RestWarning[] | undefined> {
  if (details.kind !== 'swap') return undefined;
  if (state !== 'pending' && state !== 'returned') return [];
  const shift = await findShift(ctx, details.shiftId);
  const colleagueShift = await findShift(ctx, details.colleagueShiftId);
  if (
    !isSwappable(ctx, shift, requesterId) ||
    !isSwappable(ctx, colleagueShift, details.colleagueId)
  )
    return [];
  return [
    await findRestWarning(ctx, shift, colleagueShift),
    await findRestWarning(ctx, colleagueShift, shift),
  ].filter((warning) => warning !== null);
}
