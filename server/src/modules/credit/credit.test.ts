import { creditRoutes } from '@watchround/core/routes/credit';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { issueRoutes } from '@watchround/core/routes/issues';
import { memberRoutes } from '@watchround/core/routes/members';
import { runRoutes } from '@watchround/core/routes/runs';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { DAY } from '@watchround/core/time';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCompany, inviteMember } from '../../../../dev/actions/accounts';
import { getScore, givePoints, listLedger } from '../../../../dev/actions/credit';
import { openIssue } from '../../../../dev/actions/issues';
import { scanCheckpoint } from '../../../../dev/actions/patrol';
import { startPatrol } from '../../../../test/support/patrolFixtures';
import { interleaveTransactions } from '../../../../test/support/races';
import { test } from '../../../../test/support/serverTest';
import { reassignAppeals } from './appeals';

async function setCatalogue(admin, deltas) {
  const catalogue = deltas.map((delta) => ({ id: randomUUID(), title: `Worth ${delta}`, delta }));
  await admin.call(creditRoutes.updateRules, {
    ...(await admin.call(creditRoutes.getRules, {})),
    catalogue,
  });
}

async function appealPenalty(issuer, guard, delta = -5) {
  const creditEventId = await givePoints(issuer, guard, delta);
  await guard.call(creditRoutes.appeal, { creditEventId, reason: 'I was on a call-out' });
  return creditEventId;
}

const decideAppeal = (reviewer, creditEventId, decision = 'upheld') =>
  reviewer.call(creditRoutes.decideAppeal, { creditEventId, decision, reason: 'Checked the log' });

async function commendGuards({ supervisor, guard, secondGuard }, source) {
  const { catalogue } = await supervisor.call(creditRoutes.getRules, {});
  await supervisor.call(creditRoutes.create, {
    memberIds: [guard.id, secondGuard.id],
    catalogueEntryId: catalogue[0].id,
    reason: 'Fire',
    ...source,
  });
}

test('+150 and then −60 give 190, since the sum is clamped once', async ({
  company: { admin, guard },
}) => {
  await setCatalogue(admin, [150, -60]);
  await givePoints(admin, guard, 150);
  expect(await getScore(guard)).toBe(200);
  await givePoints(admin, guard, -60);
  expect(await getScore(guard)).toBe(190);
});

test('the score equals its ledger after any rewards, penalties and appeals', async ({
  company: { admin, supervisor },
}) => {
  const deltas = [150, 7, -3, -120];
  await setCatalogue(admin, deltas);
  const operation = fc.record({
    delta: fc.constantFrom(...deltas),
    decision: fc.constantFrom(null, 'upheld', 'dismissed'),
  });
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 1, maxLength: 6 }),
    async (operations) => {
      const guard = await inviteMember(admin, 'guard', 'Generated Guard');
      let expectedSum = 0;
      for (const { delta, decision } of operations) {
        const isAppealed = delta < 0 && decision !== null;
        if (isAppealed)
          await decideAppeal(admin, await appealPenalty(supervisor, guard, delta), decision);
        else await givePoints(supervisor, guard, delta);
        if (!isAppealed || decision === 'dismissed') expectedSum += delta;
        expect((await listLedger(guard)).reduce((sum, event) => sum + event.delta, 0)).toBe(
          expectedSum,
        );
        expect(await getScore(guard)).toBe(Math.max(0, Math.min(200, 100 + expectedSum)));
      }
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 12 });
});

test('the trend gives the score at the end of each day', async ({
  server,
  company: { admin, guard },
}) => {
  await givePoints(admin, guard, 5);
  await server.advanceTime(DAY);
  await givePoints(admin, guard, -2);
  const trend = await guard.call(creditRoutes.getTrend, { memberId: guard.id });
  expect(trend.slice(-3).map(({ score }) => score)).toEqual([100, 105, 103]);
});

test.for(['update credit_events set delta = 0', 'delete from credit_events'])(
  'the database refuses "%s"',
  async (statement, { server, company }) => {
    await givePoints(company.admin, company.guard, -5);
    await expect(server.querySql(statement)).rejects.toThrow('credit_events cannot be changed');
  },
);

test('the guard is notified of a penalty', async ({ company: { admin, guard } }) => {
  const creditEventId = await givePoints(admin, guard, -5);
  expect((await guard.call(inboxRoutes.list, {})).items).toMatchObject([
    { text: 'credit.notice.lost', link: `/record/entries/${creditEventId}` },
  ]);
});

test('a penalty waits for the guard until it is acknowledged', async ({
  company: { admin, guard },
}) => {
  const creditEventId = await givePoints(admin, guard, -5);
  expect(await guard.call(waitingRoutes.list, {})).toMatchObject([{ id: creditEventId }]);
  await guard.call(creditRoutes.acknowledge, { creditEventId });
  expect(await guard.call(waitingRoutes.list, {})).toEqual([]);
});

test('nobody rewards themselves', async ({ company: { supervisor } }) => {
  await expect(givePoints(supervisor, supervisor, 5)).rejects.toThrow('credit.notYourself');
});

test("a guard cannot read a colleague's entry", async ({
  company: { admin, guard, secondGuard },
}) => {
  const creditEventId = await givePoints(admin, guard, -5);
  expect((await secondGuard.send(creditRoutes.get, { creditEventId })).statusCode).toBe(404);
});

test('an appeal is heard by someone other than the issuer', async ({
  company: { admin, supervisor, guard },
}) => {
  const creditEventId = await appealPenalty(admin, guard);
  await expect(decideAppeal(admin, creditEventId)).rejects.toThrow('403');
  await decideAppeal(supervisor, creditEventId);
  expect(await getScore(guard)).toBe(100);
});

test('an appeal that a sole admin hears against their own penalty is marked', async ({
  server,
}) => {
  const admin = await createCompany(server);
  const creditEventId = await appealPenalty(admin, await inviteMember(admin, 'guard', 'Gia Guard'));
  await decideAppeal(admin, creditEventId, 'dismissed');
  expect((await admin.call(creditRoutes.get, { creditEventId })).isSelfReviewed).toBe(true);
});

test('an excuse, a late hit and an upheld appeal reverse a missed point once', async ({
  company,
}) => {
  const { admin, supervisor, guard } = company;
  const { runId, codes, endRun } = await startPatrol(company);
  await scanCheckpoint(guard, runId, codes[0]);
  await endRun('Yard locked');
  const [{ id: creditEventId }] = await listLedger(guard);
  await guard.call(creditRoutes.appeal, { creditEventId, reason: 'I did scan it' });
  await supervisor.call(runRoutes.excusePoint, {
    runId,
    checkpointId: codes[1].id,
    reason: 'Locked',
  });
  expect((await scanCheckpoint(guard, runId, codes[1])).outcome).toBe('hit');
  await decideAppeal(admin, creditEventId);
  expect(await listLedger(guard)).toHaveLength(2);
  expect(await getScore(guard)).toBe(100);
});

test('a dismissed appeal cannot be repeated', async ({ company: { admin, supervisor, guard } }) => {
  const creditEventId = await appealPenalty(supervisor, guard);
  await decideAppeal(admin, creditEventId, 'dismissed');
  expect(
    (await guard.send(creditRoutes.appeal, { creditEventId, reason: 'Again' })).statusCode,
  ).toBe(409);
});

test("a leaver's appeals pass to another reviewer", async ({
  company: { admin, supervisor, guard },
}) => {
  const creditEventId = await appealPenalty(admin, guard);
  const successor = await inviteMember(admin, 'supervisor', 'New Supervisor');
  await admin.call(memberRoutes.remove, { memberId: supervisor.id });
  expect(await successor.call(waitingRoutes.list, {})).toMatchObject([{ id: creditEventId }]);
});

test('an appeal that is decided while its reviewer is being removed stays decided', async ({
  company: { admin, supervisor, guard },
}) => {
  const creditEventId = await appealPenalty(admin, guard);
  await interleaveTransactions(
    admin,
    ({ db }) => db.updateTable('creditResponses').set({ state: 'dismissed' }).execute(),
    (ctx) => reassignAppeals(ctx, supervisor.id),
  );
  expect((await guard.call(creditRoutes.get, { creditEventId })).response).toBe('dismissed');
});

test('a commendation links each responder to its source', async ({ company }) => {
  const sourceId = randomUUID();
  const sourceLink = `/emergencies/${sourceId}`;
  await commendGuards(company, { sourceId, sourceLink });
  for (const guard of [company.guard, company.secondGuard]) {
    const [{ id }] = await listLedger(guard);
    expect(await company.supervisor.call(creditRoutes.get, { creditEventId: id })).toMatchObject({
      delta: 10,
      history: [{ link: sourceLink }],
    });
  }
});

test("a reward shows in its issue's history to supervisors, and not to the group", async ({
  company,
}) => {
  const { supervisor, guard } = company;
  const issueId = await openIssue(supervisor, guard);
  await commendGuards(company, { sourceId: issueId, memberIds: [company.secondGuard.id] });
  const [event] = await listLedger(company.secondGuard);
  const getLastEntry = async (member) =>
    (await member.call(issueRoutes.get, { issueId })).history.at(-1);
  expect((await getLastEntry(supervisor)).link).toBe(`/rewards/${event.id}`);
  expect((await getLastEntry(guard)).text).toBe('issues.step.assigned');
});

test('one source earns the same reward once', async ({ company }) => {
  const source = { sourceId: randomUUID() };
  await commendGuards(company, source);
  await expect(commendGuards(company, source)).rejects.toThrow('credit.alreadyIssued');
});

test.for(['https://example.test/a', '//example.test', '/a/../b', 'incidents'])(
  '"%s" is refused as a source link',
  async (sourceLink, { company }) => {
    await expect(commendGuards(company, { sourceLink })).rejects.toThrow('sourceLink');
  },
);

test('weights that do not add up to 100 are refused', async ({ company: { admin } }) => {
  const rules = await admin.call(creditRoutes.getRules, {});
  await expect(
    admin.call(creditRoutes.updateRules, { ...rules, weights: { ...rules.weights, rating: 0 } }),
  ).rejects.toThrow('add up to 100');
});

test('the list of open appeals omits decided ones', async ({
  company: { admin, supervisor, guard },
}) => {
  await decideAppeal(admin, await appealPenalty(supervisor, guard));
  const id = await appealPenalty(supervisor, guard, -2);
  expect((await admin.call(creditRoutes.list, { appealed: true })).items).toMatchObject([{ id }]);
});

test('the CSV follows the search and keeps a deduction as a number', async ({
  company: { supervisor, guard, secondGuard },
}) => {
  await givePoints(supervisor, guard, -5);
  await givePoints(supervisor, secondGuard, -2);
  const { body } = await supervisor.send(creditRoutes.exportCsv, { search: 'gia' });
  expect(body.trim().split('\r\n').slice(1)).toEqual([expect.stringMatching(/,Gia Guard,.*,-5,/)]);
});
