import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { HOUR } from '@watchround/core/time';
import { expect } from 'vitest';
import { sendPosition, submitClocking } from '../../../dev/actions/duty';
import { test } from '../../../test/support/serverTest';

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
