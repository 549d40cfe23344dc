import type { Position } from '../fields';
import { between, HOUR, MINUTE } from '../time';
import type { Translate } from '../translate';
import type { FaceVerdict } from './face';

export const attendanceFlags = [
  'outside_fence',
  'no_position',
  'no_face',
  'other_face',
  'doubtful_face',
  'poor_accuracy',
  'mocked_position',
  'wrong_clock',
  'no_shift',
  'no_consent',
  'no_clock_out',
] as const;
export type AttendanceFlag = (typeof attendanceFlags)[number];

export const reviewDecisions = ['accepted', 'rejected', 'vouched'] as const;

export const LATE_AFTER_MINUTES = 5;
const POOR_ACCURACY_M = 100;
const WRONG_CLOCK_MS = 2 * MINUTE;
export const EARLIEST_CLOCK_IN_MS = 2 * HOUR;
/** This long after the end of the shift or of overtime, a clock-out counts as forgotten. */
export const CLOCK_OUT_GRACE_MS = 4 * HOUR;

interface Circumstances {
  position: Position | null;
  insideFence: boolean;
  clockOffsetMs: number;
  hasShift: boolean;
  hasConsent: boolean;
}

/** The flags that are known before the selfie has been checked. */
export function flagsOnArrival(record: Circumstances): AttendanceFlag[] {
  const raised: Partial<Record<AttendanceFlag, boolean>> = {
    outside_fence: record.position !== null && !record.insideFence,
    no_position: record.position === null,
    poor_accuracy: (record.position?.accuracyM ?? 0) > POOR_ACCURACY_M,
    mocked_position: record.position?.mocked,
    wrong_clock: Math.abs(record.clockOffsetMs) > WRONG_CLOCK_MS,
    no_shift: !record.hasShift,
    no_consent: !record.hasConsent,
  };
  return attendanceFlags.filter((flag) => raised[flag]);
}

export const faceFlags: Record<FaceVerdict, AttendanceFlag[]> = {
  match: [],
  not_enrolled: [],
  doubtful: ['doubtful_face'],
  mismatch: ['other_face'],
  no_face: ['no_face'],
};

/** Inside the fence with a face detected, anyone's. Null while only the face check is missing. */
export function isValid(insideFence: boolean, face: FaceVerdict | null): boolean | null {
  if (!insideFence) return false;
  return face === null ? null : face !== 'no_face';
}

/** Of the shifts under way or about to begin, the one whose start is nearest. */
export function shiftFor<S extends { startsAt: string; endsAt: string }>(
  shifts: S[],
  at: string,
): S | undefined {
  const fromStart = (shift: S) => Math.abs(between(shift.startsAt, at));
  return shifts
    .filter((shift) => between(at, shift.startsAt) <= EARLIEST_CLOCK_IN_MS && at < shift.endsAt)
    .sort((a, b) => fromStart(a) - fromStart(b))[0];
}

export function getValidity({
  valid,
}: {
  valid: boolean | null;
}): 'valid' | 'invalid' | 'checking' {
  if (valid === null) return 'checking';
  return valid ? 'valid' : 'invalid';
}

/** True for a record without a face check because its member withholds consent. */
export const canVouch = (flags: AttendanceFlag[]): boolean =>
  flags.includes('no_consent') && flags.includes('no_face');

/** A missing clock-out that a correction has supplied is described by the corrected time. */
export function describeFlag(
  t: Translate,
  formatTime: (instant: string) => string,
  { clockOutCorrection }: { clockOutCorrection: { at: string } | null },
  flag: AttendanceFlag,
): string {
  if (flag === 'no_clock_out' && clockOutCorrection)
    return t('attendance.clockOutCorrected', { time: formatTime(clockOutCorrection.at) });
  return t(`attendance.flag.${flag}`);
}
