import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, toInstant } from '../time';
import { findBackToBackShifts } from './rest';

const HOUR_COUNT = 100;

const createShift = ([startHour, hourCount]) => ({
  startsAt: toInstant(startHour * HOUR),
  endsAt: toInstant((startHour + hourCount) * HOUR),
});
const arbitraryShift = fc
  .tuple(fc.nat(HOUR_COUNT - 12), fc.integer({ min: 1, max: 12 }))
  .map(createShift);

/** Calls `predicate` with a found sequence and its roster, one character per hour: `W` is work, `.` is free. */
function assertProperty(predicate) {
  fc.assert(
    fc.property(arbitraryShift, fc.array(arbitraryShift), (addedShift, keptShifts) => {
      const sequence = findBackToBackShifts(addedShift, keptShifts);
      fc.pre(sequence !== null);
      const getHour = (instant) => Date.parse(instant) / HOUR;
      const hours = Array(HOUR_COUNT).fill('.');
      for (const { startsAt, endsAt } of [addedShift, ...keptShifts])
        hours.fill('W', getHour(startsAt), getHour(endsAt));
      const [start, end] = [sequence.startsAt, sequence.endsAt].map(getHour);
      const roster = hours.join('');
      predicate({
        addedShift,
        sequence,
        hoursBefore: roster.slice(0, start),
        hoursDuring: roster.slice(start, end),
        hoursAfter: roster.slice(end),
      });
    }),
    { seed: 1, numRuns: 300 },
  );
}

test('the sequence contains the added shift', () => {
  assertProperty(({ sequence, addedShift }) => {
    expect(sequence.startsAt <= addedShift.startsAt && addedShift.endsAt <= sequence.endsAt).toBe(
      true,
    );
  });
});

test('the sequence has a rest on both sides', () => {
  assertProperty(({ hoursBefore, hoursAfter }) => {
    expect(hoursBefore.slice(-8) + hoursAfter.slice(0, 8)).not.toContain('W');
  });
});

test('the sequence runs from work to work without a rest', () => {
  assertProperty(({ hoursDuring }) => expect(hoursDuring).toMatch(/^W(\.{0,7}W)*$/));
});

test('each worked hour counts once', () => {
  assertProperty(({ sequence, hoursDuring }) => {
    expect(sequence.workedMs).toBe(hoursDuring.replaceAll('.', '').length * HOUR);
  });
});

test('the longest break is reported', () => {
  assertProperty(({ sequence, hoursDuring }) => {
    const breakLengths = hoursDuring.split('W').map((freeHours) => freeHours.length);
    expect(sequence.longestBreakMs).toBe(Math.max(...breakLengths) * HOUR);
  });
});

test.for([
  [0, true],
  [7.75, true],
  [8, false],
])('shifts that are %d hours apart are back to back: %s', ([breakHours, expected]) => {
  const [earlier, later] = [createShift([0, 12]), createShift([12 + breakHours, 12])];
  expect(findBackToBackShifts(later, [earlier]) !== null).toBe(expected);
  expect(findBackToBackShifts(earlier, [later]) !== null).toBe(expected);
});

test('back-to-back shifts elsewhere in the roster are not reported', () => {
  expect(
    findBackToBackShifts(createShift([48, 8]), [createShift([0, 8]), createShift([8, 8])]),
  ).toBeNull();
});
