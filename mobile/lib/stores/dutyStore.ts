import type { Attendance } from '@watchround/core/routes/attendance';
import type { Checkpoint } from '@watchround/core/routes/patrolRoutes';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { between } from '@watchround/core/time';
import { memberStore } from './memberStore';

export type Clocking = Pick<Attendance, 'id' | 'type' | 'at'>;

export interface LocalRun {
  id: string;
  routeName: string;
  startedAt: string;
  /** An ended run stays until its summary has been seen. */
  endedAt: string | null;
  points: (Checkpoint & { hitAt: string | null })[];
}

export const lastClocking = memberStore<Clocking | null>('clocking', null);
export const localRun = memberStore<LocalRun | null>('run', null);

const hasLapsed = (start: string, at: string) => between(start, at) >= LONGEST_DUTY_MS;

export const openClockIn = (last: Clocking | null, at: string): Clocking | null =>
  last?.type === 'in' && !hasLapsed(last.at, at) ? last : null;

/** The ids of the clock-in and the run that have the member on duty. */
export function dutiesAt(at: string): string[] {
  const run = localRun.get();
  const openRun = run && !run.endedAt && !hasLapsed(run.startedAt, at) ? run : null;
  return [openClockIn(lastClocking.get(), at), openRun].flatMap((duty) => duty?.id ?? []);
}
