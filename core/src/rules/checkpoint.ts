import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Position } from '../fields';
import type { Checkpoint } from '../routes/patrolRoutes';
import { MINUTE } from '../time';
import type { FaceVerdict } from './face';
import { distanceM } from './geo';

const HIT_RADIUS_M = 50;
const MAX_LAST_FIX_AGE_MS = 15 * MINUTE;

export const scanMethods = ['qr', 'face'] as const;
export const scanOutcomes = [
  'hit',
  'awaiting_face',
  'too_far',
  'no_position',
  'already_done',
  'wrong_route',
  'wrong_method',
  'incomplete',
  'no_face',
  'other_face',
  'after_end',
] as const;
export type ScanOutcome = (typeof scanOutcomes)[number];

/** The run's last good fix, and its age at the time of a scan. */
export type LastFix = Position & { ageMs: number };

/** What was recorded at a checkpoint. Its outcome is always derived, never stored. */
export interface Scan {
  id: string;
  at: string;
  method: (typeof scanMethods)[number];
  /** Null if the code is not on the route. */
  checkpointId: string | null;
  position: Position | null;
  lastFix: LastFix | null;
  /** Null for a QR scan, and while a selfie awaits its check. */
  face: FaceVerdict | null;
  answers: boolean[];
  photoId: string | null;
}

export interface ScanVerdict {
  outcome: ScanOutcome;
  distanceM: number | null;
  /** Set if `distanceM` was measured from the last good fix. */
  lastFixAgeMs: number | null;
}

const faceOutcomes: Record<FaceVerdict, ScanOutcome> = {
  match: 'hit',
  doubtful: 'hit',
  not_enrolled: 'hit',
  mismatch: 'other_face',
  no_face: 'no_face',
};

/** Phones hold only this, so a guard cannot print a route's codes from the app's storage. */
export const hashCode = (code: string): string => bytesToHex(sha256(utf8ToBytes(code)));

export function findCheckpointByCode(
  checkpoints: Checkpoint[],
  code: string,
): Checkpoint | undefined {
  const codeHash = hashCode(code);
  return checkpoints.find((checkpoint) => checkpoint.codeHash === codeHash);
}

export const isGoodFix = (position: Position): boolean => position.accuracyM <= HIT_RADIUS_M;

export const acceptsMethod = (
  checkpoint: Pick<Checkpoint, 'method'>,
  method: Scan['method'],
): boolean => checkpoint.method === 'either' || checkpoint.method === method;

export const listFailedQuestions = (
  { questions }: Checkpoint,
  answers: boolean[],
): Checkpoint['questions'] =>
  questions.filter(({ expectedAnswer }, index) => answers[index] === !expectedAnswer);

function measureDistance(
  checkpoint: Checkpoint,
  { position, lastFix }: Scan,
): Omit<ScanVerdict, 'outcome'> {
  const isConclusive =
    position && (isGoodFix(position) || distanceM(checkpoint, position) <= HIT_RADIUS_M);
  const isLastFixUsable =
    checkpoint.isIndoor && lastFix && isGoodFix(lastFix) && lastFix.ageMs <= MAX_LAST_FIX_AGE_MS;
  if (!isConclusive && isLastFixUsable)
    return { distanceM: distanceM(checkpoint, lastFix), lastFixAgeMs: lastFix.ageMs };
  return { distanceM: position && distanceM(checkpoint, position), lastFixAgeMs: null };
}

function getOutcome(checkpoint: Checkpoint, scan: Scan, distance: number | null): ScanOutcome {
  if (!acceptsMethod(checkpoint, scan.method)) return 'wrong_method';
  if (distance === null) return 'no_position';
  if (distance > HIT_RADIUS_M) return 'too_far';
  if (scan.answers.length < checkpoint.questions.length) return 'incomplete';
  if (checkpoint.requiresPhoto && !scan.photoId) return 'incomplete';
  if (scan.method === 'qr') return 'hit';
  return scan.face ? faceOutcomes[scan.face] : 'awaiting_face';
}

/** Judges `scan` in isolation. `evaluateRun` adds the outcomes that depend on other scans. */
export function judgeScan(checkpoint: Checkpoint | undefined, scan: Scan): ScanVerdict {
  if (!checkpoint) return { outcome: 'wrong_route', distanceM: null, lastFixAgeMs: null };
  const measurement = measureDistance(checkpoint, scan);
  return { ...measurement, outcome: getOutcome(checkpoint, scan, measurement.distanceM) };
}
