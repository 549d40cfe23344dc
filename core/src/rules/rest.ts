import { z } from 'zod';
import { between, HOUR } from '../time';

/** A shorter break between two shifts does not count as a rest. */
export const MIN_REST_MS = 8 * HOUR;

interface Period {
  startsAt: string;
  endsAt: string;
}

/** Consecutive shifts with no rest between them. */
export const shiftSequence = z.object({
  startsAt: z.string(),
  endsAt: z.string(),
  shiftCount: z.number(),
  workedMs: z.number(),
  longestBreakMs: z.number(),
});
export type ShiftSequence = z.infer<typeof shiftSequence>;

/** `shift` must not start before `sequence`. Overlapping time counts once. */
function extendSequence(sequence: ShiftSequence, shift: Period): ShiftSequence {
  const breakMs = Math.max(0, between(sequence.endsAt, shift.startsAt));
  const endsAt = shift.endsAt > sequence.endsAt ? shift.endsAt : sequence.endsAt;
  return {
    startsAt: sequence.startsAt,
    endsAt,
    shiftCount: sequence.shiftCount + 1,
    workedMs: sequence.workedMs + between(sequence.endsAt, endsAt) - breakMs,
    longestBreakMs: Math.max(sequence.longestBreakMs, breakMs),
  };
}

function listSequences(shifts: Period[]): ShiftSequence[] {
  const sequences: ShiftSequence[] = [];
  for (const shift of [...shifts].sort((a, b) => between(b.startsAt, a.startsAt))) {
    const { startsAt, endsAt } = shift;
    const lastSequence = sequences.at(-1);
    if (lastSequence && between(lastSequence.endsAt, startsAt) < MIN_REST_MS) {
      sequences[sequences.length - 1] = extendSequence(lastSequence, shift);
    } else {
      const workedMs = between(startsAt, endsAt);
      sequences.push({ startsAt, endsAt, shiftCount: 1, workedMs, longestBreakMs: 0 });
    }
  }
  return sequences;
}

/** Returns the sequence that `addedShift` would join, or null if it has a rest before and after it. */
export function findBackToBackShifts(
  addedShift: Period,
  keptShifts: Period[],
): ShiftSequence | null {
  const sequence = listSequences([addedShift, ...keptShifts]).find(
    ({ endsAt }) => endsAt >= addedShift.endsAt,
  )!;
  return sequence.shiftCount > 1 ? sequence : null;
}
