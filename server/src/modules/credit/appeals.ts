import type { Parsed } from '@watchround/core/route';
import { getCreditEventLink, type creditRoutes } from '@watchround/core/routes/credit';
import type { Context, MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { conflict, forbidden, found } from '../../platform/refusal';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { canReview, chooseReviewer } from '../office/reviewers';
import { reverseCredit } from './index';
import { getCreditEvent, selectCreditEvents, type CreditEventRow } from './queries';

type AppealedEvent = Pick<CreditEventRow, 'id' | 'memberId' | 'memberName' | 'issuerId'>;

const listPartyIds = (event: AppealedEvent) => [event.memberId, event.issuerId];

export function canAppeal(ctx: MemberContext, event: CreditEventRow): boolean {
  const isDeduction = event.delta < 0 && !event.isReversal && !event.isReversed;
  const hasAppeal = event.response !== null && event.response !== 'acknowledged';
  return event.memberId === ctx.me.id && isDeduction && !hasAppeal;
}

export const canDecideAppeal = async (
  ctx: MemberContext,
  event: CreditEventRow,
): Promise<boolean> =>
  event.response === 'appealed' && canReview(ctx, event.reviewerId, listPartyIds(event));

async function lockCreditEvent(ctx: MemberContext, creditEventId: string): Promise<CreditEventRow> {
  // An append-only table grants no row locks.
  await takeTurn(ctx.db, `credit event ${creditEventId}`);
  return getCreditEvent(ctx, creditEventId);
}

async function assignAppeal(ctx: Context, event: AppealedEvent): Promise<void> {
  const { id, name } = await chooseReviewer(ctx, { role: 'admin', partyIds: listPartyIds(event) });
  const response = { state: 'appealed', reviewerId: id, respondedAt: ctx.now } as const;
  await ctx.db
    .insertInto('creditResponses')
    .values({ creditEventId: event.id, ...response })
    .onConflict((row) => row.columns(['companyId', 'creditEventId']).doUpdateSet(response))
    .execute();
  await addHistoryEntry(ctx, event.id, {
    text: 'approvals.step.assigned',
    params: { name },
    actorId: null,
  });
  await notify(ctx, [id], {
    text: 'waiting.appeal',
    params: { name: event.memberName },
    link: `/rewards/${event.id}`,
  });
  ctx.live.changed('credit');
}

export async function acknowledgeEvent(
  ctx: MemberContext,
  { creditEventId }: { creditEventId: string },
) {
  const event = await lockCreditEvent(ctx, creditEventId);
  if (event.memberId !== ctx.me.id) throw forbidden();
  if (event.response) return;
  await ctx.db
    .insertInto('creditResponses')
    .values({ creditEventId, state: 'acknowledged', respondedAt: ctx.now })
    .execute();
  await addHistoryEntry(ctx, creditEventId, { text: 'credit.response.acknowledged' });
}

export async function createAppeal(
  ctx: MemberContext,
  { creditEventId, reason }: Parsed<typeof creditRoutes.appeal>,
) {
  const event = await lockCreditEvent(ctx, creditEventId);
  if (!canAppeal(ctx, event)) throw conflict('credit.notAppealable');
  await addHistoryEntry(ctx, creditEventId, { text: 'credit.response.appealed', note: reason });
  await assignAppeal(ctx, event);
}

export async function decideAppeal(
  ctx: MemberContext,
  { creditEventId, decision, reason }: Parsed<typeof creditRoutes.decideAppeal>,
) {
  const event = await lockCreditEvent(ctx, creditEventId);
  if (event.response !== 'appealed') throw conflict('credit.alreadyDecided');
  if (!(await canDecideAppeal(ctx, event))) throw forbidden('credit.otherReviewer');
  await ctx.db
    .updateTable('creditResponses')
    .set({
      state: decision,
      reviewerId: ctx.me.id,
      isSelfReviewed: listPartyIds(event).includes(ctx.me.id),
    })
    .where('creditEventId', '=', creditEventId)
    .execute();
  if (decision === 'upheld') await reverseCredit(ctx, event, 'credit.entry.appealUpheld');
  const text = `credit.response.${decision}` as const;
  await addHistoryEntry(ctx, creditEventId, { text, note: reason });
  await notify(ctx, [event.memberId], {
    text,
    params: {},
    link: getCreditEventLink(creditEventId),
  });
}

export async function reassignAppeals(ctx: Context, reviewerId: string): Promise<void> {
  const appeals = await ctx.db
    .selectFrom('creditResponses')
    .select('creditEventId')
    .where('state', '=', 'appealed')
    .where('reviewerId', '=', reviewerId)
    .forUpdate()
    .execute();
  for (const { creditEventId } of appeals) {
    const event = await found(selectCreditEvents(ctx).where('creditEvents.id', '=', creditEventId));
    await assignAppeal(ctx, event);
  }
}
