import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Place } from '../fields';
import { distanceM } from './geo';

export const HIT_RADIUS_M = 50;

export const scanOutcomes = [
  'hit',
  'too_far',
  'no_position',
  'already_done',
  'wrong_route',
] as const;
export type ScanOutcome = (typeof scanOutcomes)[number];

/** Phones hold only this, so a guard cannot print a route's codes from the app's storage. */
export const hashCode = (code: string): string => bytesToHex(sha256(utf8ToBytes(code)));

interface Point extends Place {
  codeHash: string;
  hitAt: string | null;
}

export interface ScanVerdict<P> {
  outcome: ScanOutcome;
  point: P | null;
  distanceM: number | null;
}

/** The phone gives this verdict at once, and the server gives it again for the record. */
export function judgeScan<P extends Point>(
  points: P[],
  code: string,
  from: Place | null,
): ScanVerdict<P> {
  const codeHash = hashCode(code);
  const point = points.find((candidate) => candidate.codeHash === codeHash);
  if (!point) return { outcome: 'wrong_route', point: null, distanceM: null };
  const distance = from && distanceM(point, from);
  const verdict = (outcome: ScanOutcome) => ({ outcome, point, distanceM: distance });
  if (point.hitAt) return verdict('already_done');
  if (distance === null) return verdict('no_position');
  return verdict(distance <= HIT_RADIUS_M ? 'hit' : 'too_far');
}
