import { isBlockingSigner, isPendingSigner } from '@watchround/core/rules/contract';
import { instantAt, plusDays } from '@watchround/core/time';
import { getToday } from '../../platform/companyTime';
import type { Context, MemberContext } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { invalid } from '../../platform/refusal';
import {
  assertOpenForSigning,
  listSigners,
  listVoucherIds,
  lockContract,
  lockContractInState,
  notifyAdmins,
  notifyOfContract,
  notifySigners,
  recordContractStep,
  updateContract,
  type ContractInput,
  type ContractRow,
  type SignerRow,
} from './records';

const REMINDER_INTERVAL_DAYS = 3;
const REMINDER_TIME = '09:00';

export async function notifyVouchers(
  ctx: Context,
  contract: ContractRow,
  { memberId, name }: SignerRow,
): Promise<void> {
  await notifyOfContract(
    ctx,
    await listVoucherIds(ctx, memberId),
    contract,
    'contracts.notice.vouch',
    { name },
  );
}

async function sendReminders(
  ctx: Context,
  contract: ContractRow,
  signers: SignerRow[],
): Promise<void> {
  for (const signer of signers.filter(isPendingSigner)) {
    if (signer.state === 'needs_vouch') await notifyVouchers(ctx, contract, signer);
    else await notifySigners(ctx, [signer], contract, 'contracts.notice.reminder');
  }
}

/** The job runs every REMINDER_INTERVAL_DAYS, on the day of the deadline, and last on the day after it. */
export async function scheduleReminder(
  ctx: Context,
  { id, deadlineOn }: Pick<ContractRow, 'id' | 'deadlineOn'>,
): Promise<void> {
  const today = getToday(ctx);
  const latestDay = today < deadlineOn ? deadlineOn : plusDays(deadlineOn, 1);
  const regularDay = plusDays(today, REMINDER_INTERVAL_DAYS);
  const at = instantAt(
    regularDay < latestDay ? regularDay : latestDay,
    REMINDER_TIME,
    ctx.company.timeZone,
  );
  await enqueue(ctx, signingReminderJob, { contractId: id }, { at, key: id });
}

export const signingReminderJob: Job<ContractInput> = {
  name: 'contracts.remind',
  run: (job, { contractId }) =>
    job.transact(async (ctx) => {
      const contract = await lockContract(ctx, contractId);
      const signers = await listSigners(ctx, contractId);
      if (contract.state !== 'signing' || contract.sealingState || signers.some(isBlockingSigner))
        return;
      if (contract.deadlineOn < getToday(ctx))
        return notifyAdmins(ctx, contract, 'contracts.notice.overdue');
      await sendReminders(ctx, contract, signers);
      await scheduleReminder(ctx, contract);
    }),
};

export async function remindSigners(
  ctx: MemberContext,
  { contractId }: ContractInput,
): Promise<void> {
  const contract = await lockContract(ctx, contractId);
  const signers = await listSigners(ctx, contractId);
  assertOpenForSigning(ctx, contract, signers);
  await sendReminders(ctx, contract, signers);
  await recordContractStep(ctx, contractId, { text: 'contracts.step.reminded' });
}

export async function extendDeadline(
  ctx: MemberContext,
  { contractId, deadlineOn }: ContractInput & { deadlineOn: string },
): Promise<void> {
  const contract = await lockContractInState(ctx, contractId, 'signing');
  if (deadlineOn < getToday(ctx)) throw invalid('deadlineOn', 'contracts.deadlineInPast');
  if (deadlineOn <= contract.deadlineOn) throw invalid('deadlineOn', 'contracts.deadlineNotLater');
  await updateContract(ctx, contractId, { deadlineOn });
  await recordContractStep(ctx, contractId, { text: 'contracts.step.extended' });
  await notifySigners(
    ctx,
    (await listSigners(ctx, contractId)).filter(isPendingSigner),
    contract,
    'contracts.notice.extended',
  );
  await scheduleReminder(ctx, { id: contractId, deadlineOn });
}
