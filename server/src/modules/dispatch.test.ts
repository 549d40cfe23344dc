import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { HOUR } from '@watchround/core/time';
import { expect } from 'vitest';
import { sendPosition, submitClocking } from '../../../dev/actions/duty';
import { test } from '../../../test/support/serverTest';
import { createShift } from '../../../test/support/testServer';

test.for([
  ['2027-01-31', 0],
  ['2027-02-01', 2],
  ['2027-02-02', 1],
])(
  'of a night shift with a point on each side of midnight, the track of %s has %i',
  async ([day, expectedCount], { server, company: { guard, supervisor, post } }) => {
    await server.advanceTime(15 * HOUR);
    await submitClocking(guard, 'in', post);
    await sendPosition(guard, post);
    await server.advanceTime(2 * HOUR);
    await sendPosition(guard, post);
    expect(
      await supervisor.call(dispatchRoutes.getTrack, { memberId: guard.id, day }),
    ).toHaveLength(expectedCount);
  },
);

test.for([
  [3, '2027-02-01'],
  [9, '2027-02-02'],
])(
  '%i hours after the start of a shift from 22:00 to 06:00, the duty day is %s',
  async ([elapsedHours, day], { server, company }) => {
    await server.advanceTime(14 * HOUR);
    await createShift(company);
    await server.advanceTime(elapsedHours * HOUR);
    expect(await company.supervisor.call(dispatchRoutes.getDutyDay, {})).toEqual({ day });
  },
);
