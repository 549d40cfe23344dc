import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { shiftFor } from '@watchround/core/rules/attendance';
import { MINUTE } from '@watchround/core/time';
import { dutyEnd, findOpenClockIn, findShiftEnd, lastClocking } from '@/lib/stores/dutyStore';
import { useNow } from './useNow';
import { useRead } from './useRead';

export function useDuty() {
  const now = useNow(MINUTE);
  const query = useRead(attendanceRoutes.mine, {});
  const shifts = query.data?.shifts.filter(({ endsAt }) => endsAt > now) ?? [];
  const end = dutyEnd.useValue();
  const clockIn = findOpenClockIn(lastClocking.useValue(), end, now);
  const shiftEnd = clockIn && findShiftEnd(clockIn, end);
  const hasShiftEnded = Boolean(shiftEnd && shiftEnd <= now);
  const shiftsWithinDuty = shifts.filter(({ endsAt }) => !shiftEnd || endsAt <= shiftEnd);
  const currentShift = shiftFor(shiftsWithinDuty, now);
  const upcomingShifts = shifts.filter((shift) => shift !== currentShift);
  const dueShift = shiftFor(upcomingShifts, now);
  const consecutiveShift =
    dueShift && shiftEnd && dueShift.startsAt <= shiftEnd ? dueShift : undefined;
  return {
    query,
    /** The shift that is under way or due. On duty, only one that ends by `shiftEnd`. */
    currentShift,
    upcomingShifts,
    /** Off duty, falls back to the next shift. */
    shift: clockIn ? currentShift : (currentShift ?? shifts[0]),
    /** A due shift that follows the open clock-in's duty without a break. */
    consecutiveShift,
    clockIn,
    shiftEnd,
    hasShiftEnded,
    // A second clock-in leaves the first without hours, which is right only for a forgotten clock-out.
    canClockIn: !clockIn || (hasShiftEnded && !!dueShift && !consecutiveShift),
  };
}
