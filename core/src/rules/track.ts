import type { TrackPoint } from '../routes/tracks';
import { between, HOUR, MINUTE, SECOND } from '../time';
import { distanceM } from './geo';

export const TRACK_INTERVAL_MS = 30 * SECOND;
/** A clock-in or run that was never ended stops counting as duty after this long. */
export const LONGEST_DUTY_MS = 26 * HOUR;
const GAP_MS = 2 * MINUTE;
const FASTEST_M_PER_S = 60;

/** A jump is judged by its implied speed, so fixes after a gap in the signal are kept. */
export function isNextPoint(last: TrackPoint | null, fix: TrackPoint): boolean {
  if (!last) return true;
  const elapsed = Math.abs(between(last.at, fix.at));
  const travelled = distanceM(last, fix) - last.accuracyM - fix.accuracyM;
  if (elapsed < TRACK_INTERVAL_MS) return false;
  // The last point may itself have been the wild one, so it holds nothing back for long.
  return elapsed > GAP_MS || travelled / (elapsed / SECOND) <= FASTEST_M_PER_S;
}

/** Splits a track where the signal was lost, so that no line claims a path nobody recorded. */
export function splitAtGaps<P extends { at: string }>(points: P[]): P[][] {
  const stretches: P[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || between(previous.at, point.at) > GAP_MS) stretches.push([]);
    stretches.at(-1)?.push(point);
  });
  return stretches;
}
