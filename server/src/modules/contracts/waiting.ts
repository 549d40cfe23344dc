import { MAX_WAITING_PER_SOURCE, type WaitingItem } from '@watchround/core/routes/waiting';
import { blockingSignerStates } from '@watchround/core/rules/contract';
import { getDayDeadline, getToday } from '../../platform/companyTime';
import { oversees, type MemberContext } from '../../platform/context';
import { listVoucherIds } from './records';

/** The signers of contracts that can still be completed. */
const selectOpenSigners = ({ db }: MemberContext) =>
  db
    .selectFrom('contractSigners')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .select(['contractSigners.id', 'contractId', 'title'])
    .where('contracts.state', '=', 'signing')
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('contractSigners as other')
            .select('other.memberId')
            .whereRef('other.contractId', '=', 'contracts.id')
            .where('other.state', 'in', blockingSignerStates),
        ),
      ),
    )
    .limit(MAX_WAITING_PER_SOURCE);

export async function listContractsToSign(ctx: MemberContext): Promise<WaitingItem[]> {
  const rows = await selectOpenSigners(ctx)
    .select('deadlineOn')
    .where('memberId', '=', ctx.me.id)
    .where('contractSigners.state', 'in', ['invited', 'agreed', 'verified'])
    .where('deadlineOn', '>=', getToday(ctx))
    .orderBy('deadlineOn')
    .execute();
  return rows.map(({ id, contractId, title, deadlineOn }) => ({
    id,
    text: 'contracts.notice.invited',
    params: { title },
    link: `/contracts/${contractId}`,
    at: getDayDeadline(ctx, deadlineOn),
    hasDeadline: true,
  }));
}

export async function listFaceChecksToVouchFor(ctx: MemberContext): Promise<WaitingItem[]> {
  if (!oversees(ctx)) return [];
  const rows = await selectOpenSigners(ctx)
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'name', 'role', 'checkedAt'])
    .where('contractSigners.state', '=', 'needs_vouch')
    .$if(ctx.me.role !== 'admin', (query) => query.where('role', '=', 'admin'))
    .orderBy('checkedAt')
    .execute();
  const items: WaitingItem[] = [];
  for (const { id, contractId, title, memberId, name, role, checkedAt } of rows) {
    const canVouch = role !== 'admin' || (await listVoucherIds(ctx, memberId)).includes(ctx.me.id);
    if (canVouch)
      items.push({
        id,
        text: 'contracts.notice.vouch',
        params: { name, title },
        link: `/contracts/${contractId}`,
        at: checkedAt!,
        hasDeadline: false,
      });
  }
  return items;
}
