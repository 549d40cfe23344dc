import type { Place } from '../fields';
import type { TrackPoint } from '../routes/tracks';
import { between, MINUTE } from '../time';
import { distanceM } from './geo';

// Receivers understate their error beside buildings, and many trackers report none.
export const DRIFT_MARGIN_M = 30;
const MIN_OUTSIDE_COUNT = 3;
const MIN_OUTSIDE_MS = MINUTE;

export interface FenceState {
  /** The duty span during which the state applies. */
  dutyId: string;
  /** The time of the first of `outsideCount` consecutive fixes outside the fence. */
  outsideSince: string | null;
  outsideCount: number;
  hasExited: boolean;
}

export const createFenceState = (dutyId: string): FenceState => ({
  dutyId,
  outsideSince: null,
  outsideCount: 0,
  hasExited: false,
});

/**
 * `hasExited` is set by consecutive fixes that are clearly outside, and cleared only by a usable
 * fix inside. Drift along the edge therefore neither raises an exit nor repeats one.
 */
export function advanceFenceState(
  state: FenceState,
  fence: Place & { radiusM: number },
  fix: TrackPoint,
): FenceState {
  const excessM = distanceM(fence, fix) - fence.radiusM;
  if (excessM <= 0 && fix.accuracyM <= fence.radiusM) return createFenceState(state.dutyId);
  if (excessM <= fix.accuracyM + DRIFT_MARGIN_M)
    return { ...state, outsideSince: null, outsideCount: 0 };
  const outsideSince = state.outsideSince ?? fix.at;
  const outsideCount = state.outsideCount + 1;
  const isConfirmed =
    outsideCount >= MIN_OUTSIDE_COUNT && between(outsideSince, fix.at) >= MIN_OUTSIDE_MS;
  return { ...state, outsideSince, outsideCount, hasExited: state.hasExited || isConfirmed };
}
