import type { FeedbackDetails, feedbackRoutes } from '@watchround/core/routes/feedback';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';
import { conflict, forbidden, found, invalid } from '../platform/refusal';
import type { Tables } from '../platform/tables';
import { issueCredit } from './credit';
import { addHistoryEntry } from './history';
import { notify } from './inbox';
import { activeMember, memberById } from './members/directory';
import { canReview, chooseReviewer } from './office/reviewers';
import { getScoringRules } from './office/settings';
import { isFeedbackVisible } from './recordAccess';

interface NewFeedback extends FeedbackDetails {
  memberId: string;
  /** Has an `id` only if the author is a member of `ctx.company`. */
  author: { id?: string; name: string };
}

interface FeedbackParties {
  id: string;
  memberId: string;
  memberName: string;
  authorId: string | null;
}

const listPartyIds = ({ memberId, authorId }: FeedbackParties) => [memberId, authorId];

const selectFeedback = ({ db }: Context) =>
  db
    .selectFrom('feedback')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('feedback')
    .select('members.name as memberName');

const selectVisibleFeedback = (ctx: MemberContext) =>
  selectFeedback(ctx).where(isFeedbackVisible(ctx));

/** Returns the id of the reviewer, who is notified. */
async function requestReview(ctx: Context, feedback: FeedbackParties): Promise<string> {
  const { id } = await chooseReviewer(ctx, { partyIds: listPartyIds(feedback) });
  await notify(ctx, [id], {
    text: 'feedback.notice.assigned',
    params: { name: feedback.memberName },
    link: `/feedback/${feedback.id}`,
  });
  ctx.live.changed('feedback');
  return id;
}

export async function createFeedback(
  ctx: Context,
  { memberId, kind, text, author }: NewFeedback,
): Promise<{ id: string }> {
  const { name: memberName } = await activeMember(ctx, memberId);
  if (author.id === memberId) throw invalid('memberId', 'credit.notYourself');
  const parties = { id: randomUUID(), memberId, authorId: author.id ?? null };
  const reviewerId = await requestReview(ctx, { ...parties, memberName });
  return found(
    ctx.db
      .insertInto('feedback')
      .values({ ...parties, kind, text, authorName: author.name, reviewerId, createdAt: ctx.now })
      .returning('id'),
  );
}

export async function reassignFeedback(ctx: Context, leaverId: string): Promise<void> {
  const rows = await selectFeedback(ctx)
    .where('state', '=', 'pending')
    .where('reviewerId', '=', leaverId)
    .forUpdate('feedback')
    .execute();
  for (const feedback of rows) {
    const reviewerId = await requestReview(ctx, feedback);
    await ctx.db
      .updateTable('feedback')
      .set({ reviewerId })
      .where('id', '=', feedback.id)
      .execute();
  }
}

async function scoreFeedback(
  ctx: MemberContext,
  { id, memberId, kind, summary }: Selectable<Tables['feedback']>,
): Promise<void> {
  const eventId = await issueCredit(ctx, {
    memberId,
    cause: `feedback:${id}`,
    kind: kind === 'praise' ? 'reward' : 'complaint',
    delta: (await getScoringRules(ctx)).deltas[kind],
    text: `scoring.delta.${kind}`,
    params: {},
    note: summary,
  });
  await addHistoryEntry(ctx, eventId!, { text: 'feedback.state.upheld', link: `/feedback/${id}` });
}

export const feedbackHandlers: Handlers<typeof feedbackRoutes> = {
  create: (ctx, input) => createFeedback(ctx, { ...input, author: ctx.me }),
  list(ctx, filter) {
    let query = selectVisibleFeedback(ctx);
    if (filter.state) query = query.where('state', '=', filter.state);
    return page(query, ['feedback.createdAt', 'desc'], filter);
  },

  async get(ctx, { feedbackId }) {
    const feedback = await found(selectVisibleFeedback(ctx).where('feedback.id', '=', feedbackId));
    return {
      ...feedback,
      authorName: feedback.memberId === ctx.me.id ? null : feedback.authorName,
      reviewerName: (await memberById(ctx, feedback.reviewerId)).name,
      canDecide:
        feedback.state === 'pending' &&
        (await canReview(ctx, feedback.reviewerId, listPartyIds(feedback))),
    };
  },

  async decide(ctx, { feedbackId, decision, summary }) {
    const feedback = await found(
      selectVisibleFeedback(ctx).where('feedback.id', '=', feedbackId).forUpdate('feedback'),
    );
    const partyIds = listPartyIds(feedback);
    if (feedback.state !== 'pending') throw conflict('credit.alreadyDecided');
    if (!(await canReview(ctx, feedback.reviewerId, partyIds)))
      throw forbidden('credit.otherReviewer');
    await ctx.db
      .updateTable('feedback')
      .set({
        state: decision,
        summary,
        reviewerId: ctx.me.id,
        isSelfReviewed: partyIds.includes(ctx.me.id),
      })
      .where('id', '=', feedbackId)
      .execute();
    if (feedback.authorId)
      await notify(ctx, [feedback.authorId], {
        text: 'feedback.notice.decided',
        params: { name: feedback.memberName },
        link: `/feedback/${feedbackId}`,
      });
    if (decision === 'upheld') await scoreFeedback(ctx, { ...feedback, summary });
  },
};
