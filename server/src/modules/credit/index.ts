import { getCreditEventLink, type CreditEvent } from '@watchround/core/routes/credit';
import { creditScore } from '@watchround/core/rules/credit';
import type { TextKey } from '@watchround/core/translate';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../../platform/context';
import { found } from '../../platform/refusal';
import { notify } from '../inbox';

/** `cause` names what an entry is for, such as one point of one run. */
interface Cause {
  memberId: string;
  cause: string;
}

export interface NewCreditEvent
  extends Cause, Pick<CreditEvent, 'kind' | 'delta' | 'text' | 'params' | 'link'> {
  id?: string;
  issuerId?: string;
  note?: string;
  mediaIds?: string[];
}

async function appendEvent(
  ctx: Context,
  event: NewCreditEvent,
  isReversal: boolean,
): Promise<boolean> {
  const inserted = await ctx.db
    .insertInto('creditEvents')
    .values({ ...event, isReversal, at: ctx.now })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  ctx.live.changed('credit');
  ctx.live.involve(event.memberId);
  return inserted !== undefined;
}

/** Does nothing if the cause has been entered already. */
export async function addCredit(ctx: Context, event: NewCreditEvent): Promise<void> {
  await appendEvent(ctx, event, false);
}

/**
 * Adds an event that the caller decided, and notifies its member. `link` defaults to the event's
 * own screen. Returns the event's id, or null if the cause has been entered already.
 */
export async function issueCredit(
  ctx: MemberContext,
  event: Omit<NewCreditEvent, 'link'> & { link?: string },
): Promise<string | null> {
  const id = randomUUID();
  const link = getCreditEventLink(id);
  if (!(await appendEvent(ctx, { link, ...event, id, issuerId: ctx.me.id }, false))) return null;
  await notify(ctx, [event.memberId], {
    text: event.delta > 0 ? 'credit.notice.gained' : 'credit.notice.lost',
    params: { points: Math.abs(event.delta), kind: `credit.kind.${event.kind}` },
    link,
  });
  return id;
}

/** Offsets a cause's entry, once. Does nothing if it has none. */
export async function reverseCredit(ctx: Context, { memberId, cause }: Cause, text: TextKey) {
  const entry = await ctx.db
    .selectFrom('creditEvents')
    .select(['memberId', 'cause', 'kind', 'delta', 'params', 'link'])
    .where('memberId', '=', memberId)
    .where('cause', '=', cause)
    .where('isReversal', '=', false)
    .executeTakeFirst();
  if (entry) await appendEvent(ctx, { ...entry, text, delta: -entry.delta }, true);
}

/** Does not check who is asking. */
export async function getCreditScore({ db }: Context, memberId: string): Promise<number> {
  const { sum } = await found(
    db
      .selectFrom('creditEvents')
      .select(db.fn.sum<number | null>('delta').as('sum'))
      .where('memberId', '=', memberId),
  );
  return creditScore(sum ?? 0);
}
