import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { shiftFor } from '@watchround/core/rules/attendance';
import { MINUTE } from '@watchround/core/time';
import { dutyEnd, findOpenClockIn, findShiftEnd, lastClocking } from '@/lib/stores/dutyStore';
import { useNow } from './useNow';
import { useRead } from './useRead';

/** `currentShift` is the one that a clock-in now would belong to; `shift` falls back to the next one. */
export function useDuty() {
  const now = useNow(MINUTE);
  const query = useRead(attendanceRoutes.mine, {});
  const shifts = query.data?.shifts.filter(({ endsAt }) => endsAt > now) ?? [];
  const currentShift = shiftFor(shifts, now);
  const end = dutyEnd.useValue();
  const clockIn = findOpenClockIn(lastClocking.useValue(), end, now);
  const shiftEnd = clockIn && findShiftEnd(clockIn, end);
  const isNextShiftDue = Boolean(currentShift && shiftEnd && shiftEnd <= now);
  return {
    query,
    shifts,
    currentShift,
    shift: currentShift ?? shifts[0],
    clockIn,
    shiftEnd,
    canClockIn: !clockIn || isNextShiftDue,
  };
}
