import { creditRoutes } from '@watchround/core/routes/credit';
import { feedbackRoutes } from '@watchround/core/routes/feedback';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { expect } from 'vitest';
import { getScore, listLedger } from '../../../dev/actions/credit';
import { test } from '../../../test/support/serverTest';
import { inCompany } from '../platform/context';
import { createFeedback } from './feedback';

const submitFeedback = async (author, member, kind = 'complaint') =>
  (
    await author.call(feedbackRoutes.create, {
      memberId: member.id,
      kind,
      text: 'I, Otto Other, saw it',
    })
  ).id;
const decideFeedback = (reviewer, feedbackId, decision = 'upheld') =>
  reviewer.call(feedbackRoutes.decide, { feedbackId, decision, summary: 'Gate left open' });

test('a pending complaint counts nothing', async ({ company: { guard, secondGuard } }) => {
  await submitFeedback(secondGuard, guard);
  expect(await listLedger(guard)).toEqual([]);
});

test.for([
  ['complaint', 'upheld', 97],
  ['complaint', 'dismissed', 100],
  ['praise', 'upheld', 102],
])(
  '%s that is %s gives a score of %i',
  async ([kind, decision, expectedScore], { company: { supervisor, guard, secondGuard } }) => {
    await decideFeedback(supervisor, await submitFeedback(secondGuard, guard, kind), decision);
    expect(await getScore(guard)).toBe(expectedScore);
  },
);

test("the guard sees only the reviewer's summary of a complaint that names its author", async ({
  company: { supervisor, guard, secondGuard },
}) => {
  const feedbackId = await submitFeedback(secondGuard, guard);
  await decideFeedback(supervisor, feedbackId);
  const ledger = await listLedger(guard);
  const event = await guard.call(creditRoutes.get, { creditEventId: ledger[0].id });
  const visibleData = [
    ledger,
    event,
    await guard.call(inboxRoutes.list, {}),
    await guard.call(feedbackRoutes.list, {}),
  ];
  expect(event.note).toBe('Gate left open');
  expect(JSON.stringify(visibleData)).not.toMatch(new RegExp(`Otto|${secondGuard.id}`));
  expect((await guard.send(feedbackRoutes.get, { feedbackId })).statusCode).toBe(404);
});

test('a supervisor cannot read a complaint about themselves', async ({
  company: { supervisor, guard },
}) => {
  const feedbackId = await submitFeedback(guard, supervisor);
  expect((await supervisor.send(feedbackRoutes.get, { feedbackId })).statusCode).toBe(404);
});

test('an author cannot uphold their own complaint', async ({ company: { admin, guard } }) => {
  await expect(decideFeedback(admin, await submitFeedback(admin, guard))).rejects.toThrow('403');
});

test('feedback from an outside author reaches a reviewer', async ({
  server,
  company: { supervisor, guard },
}) => {
  const details = {
    memberId: guard.id,
    kind: 'praise',
    text: 'Helpful',
    author: { name: 'Vera Visitor' },
  };
  const { id } = await inCompany(server.runtime, guard.companyId, (ctx) =>
    createFeedback(ctx, details),
  );
  expect(await supervisor.call(feedbackRoutes.get, { feedbackId: id })).toMatchObject({
    authorName: 'Vera Visitor',
    canDecide: true,
  });
});

test('the list filters by state', async ({ company: { supervisor, guard, secondGuard } }) => {
  await decideFeedback(supervisor, await submitFeedback(secondGuard, guard));
  const id = await submitFeedback(secondGuard, guard);
  expect((await supervisor.call(feedbackRoutes.list, { state: 'pending' })).items).toMatchObject([
    { id },
  ]);
});

test('the credit entry opens its complaint for a supervisor, and not for the guard', async ({
  company: { supervisor, guard, secondGuard },
}) => {
  const feedbackId = await submitFeedback(secondGuard, guard);
  await decideFeedback(supervisor, feedbackId);
  const [{ id: creditEventId }] = await listLedger(guard);
  const getLink = async (member) =>
    (await member.call(creditRoutes.get, { creditEventId })).history[0].link;
  expect([await getLink(supervisor), await getLink(guard)]).toEqual([
    `/feedback/${feedbackId}`,
    null,
  ]);
});

test('a supervisor gets no link to a complaint about themselves', async ({
  company: { admin, supervisor, guard },
}) => {
  await decideFeedback(admin, await submitFeedback(guard, supervisor));
  const [{ id: creditEventId }] = await listLedger(supervisor);
  expect((await supervisor.call(creditRoutes.get, { creditEventId })).history).toMatchObject([
    { link: null },
  ]);
});
