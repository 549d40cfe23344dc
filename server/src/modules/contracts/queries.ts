import type { Page } from '@watchround/core/fields';
import type { Output, Parsed } from '@watchround/core/route';
import type { contractRoutes, ContractSummary } from '@watchround/core/routes/contracts';
import { ENDING_SOON_DAYS } from '@watchround/core/rules/contract';
import { plusDays } from '@watchround/core/time';
import { sql } from 'kysely';
import { getToday } from '../../platform/companyTime';
import type { Context, MemberContext } from '../../platform/context';
import { contains } from '../../platform/database';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { memberById } from '../members/directory';

type Routes = typeof contractRoutes;

const selectContractIdsOfMember = ({ db }: Context, memberId: string) =>
  db.selectFrom('contractSigners').select('contractId').where('memberId', '=', memberId);

function selectVisibleContracts(ctx: MemberContext) {
  const query = ctx.db.selectFrom('contracts').selectAll();
  return ctx.me.role === 'admin'
    ? query
    : query
        .where('state', '!=', 'draft')
        .where('id', 'in', selectContractIdsOfMember(ctx, ctx.me.id));
}

function pageContracts(ctx: MemberContext, input: Parsed<Routes['list']>) {
  const { view, memberId, search } = input;
  let query = selectVisibleContracts(ctx).where(contains(['title'], search));
  if (memberId) query = query.where('id', 'in', selectContractIdsOfMember(ctx, memberId));
  if (view === 'ending') {
    const today = getToday(ctx);
    query = query
      .where('state', '=', 'completed')
      .where('endsOn', '>=', today)
      .where('endsOn', '<=', plusDays(today, ENDING_SOON_DAYS));
    return page(query, ['contracts.endsOn', 'asc'], input);
  }
  if (view !== 'all') query = query.where('state', '=', view);
  return page(
    query,
    view === 'signing' ? ['contracts.deadlineOn', 'asc'] : ['contracts.createdAt', 'desc'],
    input,
  );
}

export async function listContracts(
  ctx: MemberContext,
  input: Parsed<Routes['list']>,
): Promise<Page<ContractSummary>> {
  if (input.memberId) await memberById(ctx, input.memberId);
  const { items, next } = await pageContracts(ctx, input);
  if (items.length === 0) return { items: [], next };
  const signers = await ctx.db
    .selectFrom('contractSigners')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['contractId', 'memberId', 'name', 'state'])
    .where(
      'contractId',
      'in',
      items.map(({ id }) => id),
    )
    .orderBy('seq')
    .execute();
  return {
    items: items.map((contract) => ({
      ...contract,
      signers: signers.filter(({ contractId }) => contractId === contract.id),
    })),
    next,
  };
}

/** Tells for each signer whether the staff archive holds what an identity check needs. */
export const listReadiness = ({ db }: Context, contractId: string) =>
  db
    .selectFrom('contractSigners')
    .innerJoin('members', 'members.id', 'memberId')
    .select([
      'memberId',
      'name',
      'faceConsent',
      sql<boolean>`account_id is not null`.as('hasAccount'),
      sql<boolean>`exists (select from id_numbers where member_id = members.id)`.as('hasIdNumber'),
      sql<boolean>`exists (select from face_templates where member_id = members.id)`.as(
        'hasFacePhoto',
      ),
    ])
    .where('contractId', '=', contractId)
    .orderBy('seq')
    .execute();

export async function checkFile(
  ctx: MemberContext,
  { fileId }: { fileId: string },
): Promise<Output<Routes['checkFile']>> {
  const { sha256 } = await found(
    ctx.db
      .selectFrom('media')
      .select('sha256')
      .where('id', '=', fileId)
      .where('uploaderId', '=', ctx.me.id)
      .where('sha256', 'is not', null),
  );
  const match = await ctx.db
    .selectFrom('contracts')
    .select(['id', 'state'])
    .where('hash', '=', sha256)
    .executeTakeFirst();
  if (!match) return { result: 'unknown', contract: null };
  const contract = await selectVisibleContracts(ctx).where('id', '=', match.id).executeTakeFirst();
  return { result: match.state === 'voided' ? 'voided' : 'completed', contract: contract ?? null };
}
