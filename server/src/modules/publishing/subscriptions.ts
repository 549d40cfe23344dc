import { normalizeSearchText } from '@watchround/core/rules/keywords';
import { sql } from 'kysely';
import { iterateBatches, mapInBatches } from '../../platform/batches';
import { inCompany, type Context, type MemberContext } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { notify } from '../inbox';

const NOTIFICATIONS_PER_WRITE = 200;

interface Subscription {
  keywords: string[];
}

export async function getSubscription({ db, me }: MemberContext): Promise<Subscription> {
  const subscription = await db
    .selectFrom('tenderSubscriptions')
    .select('keywords')
    .where('memberId', '=', me.id)
    .executeTakeFirst();
  return subscription ?? { keywords: [] };
}

export async function setSubscription(
  { db, me }: MemberContext,
  input: Subscription,
): Promise<void> {
  const spellings = new Map(
    input.keywords.map((keyword) => [normalizeSearchText(keyword), keyword]),
  );
  // A keyword of only invisible characters would match every tender.
  spellings.delete('');
  const keywords = [...spellings.values()];
  await db
    .insertInto('tenderSubscriptions')
    .values({ memberId: me.id, keywords })
    .onConflict((row) => row.columns(['companyId', 'memberId']).doUpdateSet({ keywords }))
    .execute();
}

async function listMatchingMemberIds({ db }: Context, searchText: string): Promise<string[]> {
  const subscriptions = await db
    .selectFrom('tenderSubscriptions')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'keywords'])
    .where('status', '=', 'active')
    .execute();
  const matches = await mapInBatches(subscriptions, ({ memberId, keywords }) =>
    keywords.some((keyword) => searchText.includes(normalizeSearchText(keyword))) ? [memberId] : [],
  );
  return matches.flat();
}

async function notifySubscribers(ctx: Context, tenderId: string): Promise<void> {
  const tender = await ctx.db
    .selectFrom('tenders')
    .select(['title', 'searchText'])
    .where('id', '=', tenderId)
    .where('state', '=', 'published')
    .executeTakeFirst();
  if (!tender) return;
  const memberIds = await listMatchingMemberIds(ctx, tender.searchText);
  for await (const batch of iterateBatches(memberIds, NOTIFICATIONS_PER_WRITE)) {
    const insertedRows = await ctx.db
      .insertInto('tenderNotifications')
      .values(batch.map((memberId) => ({ tenderId, memberId })))
      .onConflict((row) => row.doNothing())
      .returning('memberId')
      .execute();
    await notify(
      ctx,
      insertedRows.map(({ memberId }) => memberId),
      {
        text: 'tenders.matchNotice',
        params: { title: tender.title },
        link: `/tenders/${tenderId}`,
      },
    );
  }
  ctx.live.changed('tenders');
}

export const notifySubscribersJob: Job<{ tenderId: string }> = {
  name: 'tenders.notifySubscribers',
  lane: 'heavy',
  run: ({ transact }, { tenderId }) => transact((ctx) => notifySubscribers(ctx, tenderId)),
};

/** Queues one job in each company that has subscribers, so that keywords never leave their company. */
export const fanOutTenderJob: Job<{ tenderId: string }> = {
  name: 'tenders.fanOut',
  lane: 'heavy',
  async run({ runtime, transact }, payload) {
    const { rows } = await transact(({ db }) =>
      sql<{ companyId: string }>`select * from list_subscriber_companies()`.execute(db),
    );
    for (const { companyId } of rows)
      await inCompany(runtime, companyId, (ctx) => enqueue(ctx, notifySubscribersJob, payload));
  },
};
