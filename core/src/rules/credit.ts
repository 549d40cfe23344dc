export const BASE_SCORE = 100;
export const MAX_SCORE = 200;
export const MISSED_POINT_DELTA = -1;

/** The sum is clamped once, so points above the ceiling still cushion a later penalty. */
export const creditScore = (sumOfDeltas: number): number =>
  Math.min(MAX_SCORE, Math.max(0, BASE_SCORE + sumOfDeltas));
