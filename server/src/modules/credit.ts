import type { CreditEvent, creditRoutes } from '@watchround/core/routes/credit';
import { creditScore } from '@watchround/core/rules/credit';
import type { TextKey } from '@watchround/core/translate';
import { assertMaySee, type Context, type MemberContext } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';
import { found } from '../platform/refusal';
import { memberById } from './members/directory';

/** `cause` names what an entry is for, such as one point of one run. */
interface Cause {
  memberId: string;
  cause: string;
}
type Entry = Cause & Omit<CreditEvent, 'id' | 'at'>;

async function append(ctx: Context, entry: Entry, isReversal: boolean): Promise<void> {
  await ctx.db
    .insertInto('creditEvents')
    .values({ ...entry, isReversal, at: ctx.now })
    .onConflict((row) => row.doNothing())
    .execute();
  ctx.live.changed('credit');
  ctx.live.involve(entry.memberId);
}

/** Does nothing if the cause has been entered already. */
export const addCredit = (ctx: Context, entry: Entry): Promise<void> => append(ctx, entry, false);

/** Offsets a cause's entry, once. Does nothing if it has none. */
export async function reverseCredit(ctx: Context, { memberId, cause }: Cause, text: TextKey) {
  const entry = await ctx.db
    .selectFrom('creditEvents')
    .select(['memberId', 'cause', 'kind', 'delta', 'params', 'link'])
    .where('memberId', '=', memberId)
    .where('cause', '=', cause)
    .where('isReversal', '=', false)
    .executeTakeFirst();
  if (entry) await append(ctx, { ...entry, text, delta: -entry.delta }, true);
}

async function assertMayReadLedger(ctx: MemberContext, memberId: string): Promise<void> {
  assertMaySee(ctx, memberId);
  await memberById(ctx, memberId);
}

const entriesOf = ({ db }: Context, memberId: string) =>
  db.selectFrom('creditEvents').where('memberId', '=', memberId);

export const creditHandlers: Handlers<typeof creditRoutes> = {
  async score(ctx, { memberId }) {
    await assertMayReadLedger(ctx, memberId);
    const { sum } = await found(
      entriesOf(ctx, memberId).select(({ fn }) => fn.sum<number | null>('delta').as('sum')),
    );
    return { score: creditScore(sum ?? 0) };
  },

  async ledger(ctx, input) {
    await assertMayReadLedger(ctx, input.memberId);
    return page(entriesOf(ctx, input.memberId).selectAll(), ['creditEvents.at', 'desc'], input);
  },
};
