import type { Checkpoint } from '../routes/patrolRoutes';
import { between, HOUR, plus, SECOND } from '../time';
import { judgeScan, type Scan, type ScanVerdict } from './checkpoint';
import { distanceM } from './geo';

const MAX_RUN_MS = 4 * HOUR;
const MIN_THREE_HITS_MS = 20 * SECOND;
/** High enough for a patrol by car. */
const MAX_SPEED_M_PER_S = 35;

export const runStates = ['running', 'done', 'abandoned'] as const;
export const pointStates = ['pending', 'hit', 'awaiting_face', 'missed'] as const;
export const runFlags = ['too_quick', 'mocked_position', 'doubtful_face', 'no_face_photo'] as const;
export type RunFlag = (typeof runFlags)[number];

export interface RunFacts<S extends Scan = Scan> {
  startedAt: string;
  /** When the guard ended the run. */
  stoppedAt: string | null;
  checkpoints: Checkpoint[];
  scans: S[];
}

export type EvaluatedPoint = Checkpoint & {
  state: (typeof pointStates)[number];
  hitAt: string | null;
};

export interface RunEvaluation<S extends Scan = Scan> {
  state: (typeof runStates)[number];
  endedAt: string | null;
  points: EvaluatedPoint[];
  scans: (S & ScanVerdict)[];
  flags: RunFlag[];
}

/** A run that has not ended by this time is abandoned, and later scans do not count. */
export const getRunDeadline = (startedAt: string): string => plus(startedAt, MAX_RUN_MS);

function judgeScans<S extends Scan>(
  { checkpoints, scans }: RunFacts<S>,
  cutoff: string,
): (S & ScanVerdict)[] {
  const hitIds = new Set<string | null>();
  const chronological = [...scans].sort((a, b) => between(b.at, a.at) || a.id.localeCompare(b.id));
  return chronological.map((scan) => {
    const verdict = judgeScan(
      checkpoints.find(({ id }) => id === scan.checkpointId),
      scan,
    );
    if (hitIds.has(scan.checkpointId)) verdict.outcome = 'already_done';
    else if (scan.at > cutoff) verdict.outcome = 'after_end';
    else if (verdict.outcome === 'hit') hitIds.add(scan.checkpointId);
    return { ...scan, ...verdict };
  });
}

function isTooQuick(checkpoints: Checkpoint[], hits: Scan[]): boolean {
  const getCheckpoint = (hit: Scan) => checkpoints.find(({ id }) => id === hit.checkpointId)!;
  return hits.some((hit, index) => {
    const [second, third] = [hits[index + 1], hits[index + 2]];
    if (third && between(hit.at, third.at) < MIN_THREE_HITS_MS) return true;
    if (!second) return false;
    const reachableM = (MAX_SPEED_M_PER_S * between(hit.at, second.at)) / SECOND;
    return distanceM(getCheckpoint(hit), getCheckpoint(second)) > reachableM;
  });
}

function listFlags(checkpoints: Checkpoint[], scans: Scan[], hits: Scan[]): RunFlag[] {
  const isRaised: Record<RunFlag, boolean> = {
    too_quick: isTooQuick(checkpoints, hits),
    mocked_position: scans.some(({ position, lastFix }) => position?.mocked || lastFix?.mocked),
    doubtful_face: hits.some(({ face }) => face === 'doubtful'),
    no_face_photo: hits.some(({ face }) => face === 'not_enrolled'),
  };
  return runFlags.filter((flag) => isRaised[flag]);
}

function evaluatePoint(
  checkpoint: Checkpoint,
  scans: (Scan & ScanVerdict)[],
  hasEnded: boolean,
): EvaluatedPoint {
  const ownScans = scans.filter(({ checkpointId }) => checkpointId === checkpoint.id);
  const hit = ownScans.find(({ outcome }) => outcome === 'hit');
  if (hit) return { ...checkpoint, state: 'hit', hitAt: hit.at };
  if (ownScans.some(({ outcome }) => outcome === 'awaiting_face'))
    return { ...checkpoint, state: 'awaiting_face', hitAt: null };
  return { ...checkpoint, state: hasEnded ? 'missed' : 'pending', hitAt: null };
}

/** Used by the phone and the server. The result does not depend on the order of `facts.scans`. */
export function evaluateRun<S extends Scan>(facts: RunFacts<S>, now: string): RunEvaluation<S> {
  const { checkpoints } = facts;
  const deadline = getRunDeadline(facts.startedAt);
  const stoppedAt = facts.stoppedAt && facts.stoppedAt <= deadline ? facts.stoppedAt : null;
  const scans = judgeScans(facts, stoppedAt ?? deadline);
  const hits = scans.filter(({ outcome }) => outcome === 'hit');
  const doneAt = hits.length === checkpoints.length ? hits.at(-1)!.at : stoppedAt;
  const endedAt = doneAt ?? (now >= deadline ? deadline : null);
  const unfinishedState = endedAt ? 'abandoned' : 'running';
  return {
    state: doneAt ? 'done' : unfinishedState,
    endedAt,
    scans,
    points: checkpoints.map((checkpoint) => evaluatePoint(checkpoint, scans, endedAt !== null)),
    flags: listFlags(checkpoints, scans, hits),
  };
}
