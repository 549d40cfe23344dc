import type { Attendance } from '@watchround/core/routes/attendance';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { CLOCK_OUT_GRACE_MS } from '@watchround/core/rules/attendance';
import { evaluateRun, type RunFacts } from '@watchround/core/rules/run';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { between } from '@watchround/core/time';
import { memberStore } from './memberStore';

export type Clocking = Pick<Attendance, 'id' | 'type' | 'at'>;

export interface LocalRun extends RunFacts {
  id: string;
  routeName: string;
}

/** When the shift or the confirmed overtime of a clock-in ends. */
export interface DutyEnd {
  clockInId: string;
  at: string;
}

export const lastClocking = memberStore<Clocking | null>('clocking', null);
export const dutyEnd = memberStore<DutyEnd | null>('dutyEnd', null);
/** An ended run stays until its summary has been seen. */
export const localRun = memberStore<LocalRun | null>('run', null);
export const lastGoodFix = memberStore<(TrackPoint & { runId: string }) | null>('goodFix', null);
/** The latest rounds started on this phone, which a cached list does not show as started. */
export const startedRounds = memberStore<{ id: string; startedAt: string }[]>('startedRounds', []);

/** Undefined if `clockIn` has no shift, or its end is not known yet. */
export const findShiftEnd = (clockIn: Clocking, end: DutyEnd | null): string | undefined =>
  end?.clockInId === clockIn.id ? end.at : undefined;

/** A clock-in lapses once its clock-out is overdue, so that it never blocks the next one. */
export function findOpenClockIn(
  last: Clocking | null,
  end: DutyEnd | null,
  at: string,
): Clocking | null {
  if (last?.type !== 'in' || between(last.at, at) >= LONGEST_DUTY_MS) return null;
  const shiftEnd = findShiftEnd(last, end);
  return shiftEnd && between(shiftEnd, at) >= CLOCK_OUT_GRACE_MS ? null : last;
}

function findTrackedClockIn(at: string): Clocking | null {
  const clockIn = findOpenClockIn(lastClocking.get(), dutyEnd.get(), at);
  const shiftEnd = clockIn && findShiftEnd(clockIn, dutyEnd.get());
  return shiftEnd && at >= shiftEnd ? null : clockIn;
}

export function findActiveRun(at: string): LocalRun | null {
  const run = localRun.get();
  return run && evaluateRun(run, at).state === 'running' ? run : null;
}

/** The ids of the clock-in and the run that have the member on duty. */
export const dutiesAt = (at: string): string[] =>
  [findTrackedClockIn(at), findActiveRun(at)].flatMap((duty) => duty?.id ?? []);
