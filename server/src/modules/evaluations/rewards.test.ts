import { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { expect } from 'vitest';
import { getScore } from '../../../../dev/actions/credit';
import { submitClocking } from '../../../../dev/actions/duty';
import { test as serverTest } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const month = '2027-02-01';

const test = serverTest.extend({
  /** The guard's published evaluation, with a proposed reward. */
  async evaluationId({ server, company }, provide) {
    const { admin, guard, post } = company;
    await createShift(company, { member: guard });
    await submitClocking(guard, 'in', post);
    server.setTime('2027-03-01T06:00:00.000Z');
    await admin.call(evaluationRoutes.publish, { month });
    const { items } = await guard.call(evaluationRoutes.listForMember, { memberId: guard.id });
    await provide(items[0].id);
  },
});

test.for([
  ['granted', 103],
  ['declined', 100],
])(
  'a %s reward gives a score of %i',
  async ([decision, expectedScore], { company: { admin, guard }, evaluationId }) => {
    await admin.call(evaluationRoutes.decideReward, { evaluationId, decision });
    expect(await getScore(guard)).toBe(expectedScore);
  },
);

test("granting a month's rewards skips a declined one", async ({
  company: { admin, guard },
  evaluationId,
}) => {
  await admin.call(evaluationRoutes.decideReward, { evaluationId, decision: 'declined' });
  await admin.call(evaluationRoutes.grantRewards, { month });
  expect(await getScore(guard)).toBe(100);
});
