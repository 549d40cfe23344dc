import type { Parsed } from '@watchround/core/route';
import type { contractRoutes } from '@watchround/core/routes/contracts';
import { MAX_SEPARATE_CONTRACTS } from '@watchround/core/rules/contract';
import { sql } from 'kysely';
import { getToday } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { contains, takeTurn } from '../../platform/database';
import { page } from '../../platform/paging';
import { listSigners } from './records';

const selectSignersInState = ({ db }: Context, state: 'signing' | 'completed') =>
  db
    .selectFrom('contractSigners')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .where('contracts.state', '=', state);

/** Call it after `contractId` is completed or voided. */
export async function refreshCoverage(ctx: Context, contractId: string): Promise<void> {
  // Otherwise two of a member's contracts that change together would each miss the other.
  await takeTurn(ctx.db, `contract coverage of ${ctx.company.id}`);
  for (const { memberId } of await listSigners(ctx, contractId)) {
    const endsOn = selectSignersInState(ctx, 'completed')
      .select(sql<string | null>`max(coalesce(contracts.ends_on, 'infinity'))`.as('endsOn'))
      .where('contractSigners.memberId', '=', memberId);
    await ctx.db
      .insertInto('contractCoverage')
      .values({ memberId, endsOn })
      .onConflict((row) => row.columns(['companyId', 'memberId']).doUpdateSet({ endsOn }))
      .execute();
  }
}

function selectUncoveredMembers(ctx: Context) {
  const coveredIds = ctx.db
    .selectFrom('contractCoverage')
    .select('memberId')
    .where('endsOn', '>=', getToday(ctx));
  return ctx.db
    .selectFrom('members')
    .select(['id', 'name', 'role'])
    .where('status', '=', 'active')
    .where('id', 'not in', coveredIds);
}

// The offset keeps this a look-up per member, instead of a scan of the company's contracts.
const createIsSigningExpression = (ctx: Context) =>
  sql<boolean>`exists ${selectSignersInState(ctx, 'signing')
    .select('contractId')
    .where('memberId', '=', sql.ref<string>('members.id'))
    .offset(0)}`;

export const listUncoveredMembers = (
  ctx: Context,
  input: Parsed<typeof contractRoutes.listUncoveredMembers>,
) =>
  page(
    selectUncoveredMembers(ctx)
      .select(createIsSigningExpression(ctx).as('isSigning'))
      .where(contains(['name'], input.search)),
    ['members.name', 'asc'],
    input,
  );

export async function listUncoveredGuardIds(ctx: Context): Promise<string[]> {
  const guards = await selectUncoveredMembers(ctx)
    .where('role', '=', 'guard')
    .where(({ not }) => not(createIsSigningExpression(ctx)))
    .orderBy('name')
    .limit(MAX_SEPARATE_CONTRACTS)
    .execute();
  return guards.map(({ id }) => id);
}
