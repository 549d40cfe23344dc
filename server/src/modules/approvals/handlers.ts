import type { Approval, approvalRoutes } from '@watchround/core/routes/approvals';
import { approvalKinds, type ApprovalSettings } from '@watchround/core/rules/approvals';
import { toMajorUnits } from '@watchround/core/rules/money';
import { DAY, plus } from '@watchround/core/time';
import type { Translate } from '@watchround/core/translate';
import type { MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { invalid } from '../../platform/refusal';
import { audit } from '../audit';
import { csvExport } from '../csvExport';
import { memberById } from '../members/directory';
import { getApprovalSettings, saveOfficeSettings } from '../office/settings';
import { listShiftsStartingIn } from '../shifts';
import { getApproval, listApprovals } from './queries';
import {
  createApproval,
  decideApproval,
  remindApprover,
  resubmitApproval,
  withdrawApproval,
} from './workflow';

const SHIFT_OPTION_RANGE_MS = 45 * DAY;
const currencyOptions = Intl.supportedValuesOf('currency');

async function updateSettings(ctx: MemberContext, settings: ApprovalSettings): Promise<void> {
  if (!currencyOptions.includes(settings.currency)) throw invalid('currency', 'field.invalid');
  for (const kind of approvalKinds) {
    for (const [index, { role, approverId }] of settings.steps[kind].entries()) {
      const approver = approverId && (await memberById(ctx, approverId));
      if (approver && (approver.role !== role || approver.status === 'left'))
        throw invalid(`steps.${kind}.${index}.approverId`, 'approvals.wrongApproverRole');
    }
  }
  await saveOfficeSettings(ctx, { approvals: settings });
  await audit(ctx, 'office.settingsChanged', { what: 'approvals.settings' });
}

function describeSubject({ details, colleagueName }: Approval, t: Translate): string | null {
  if (details.kind === 'leave') return t(`approvals.leave.${details.leaveType}`);
  if (details.kind === 'expense')
    return details.lines.map((line) => `${line.description} ${line.amount}`).join('; ');
  if (details.kind === 'correction') return t(`attendance.type.${details.type}`);
  return details.kind === 'other' ? details.title : colleagueName;
}

export const approvalHandlers: Handlers<typeof approvalRoutes> = {
  list: listApprovals,
  get: getApproval,
  create: createApproval,
  resubmit: resubmitApproval,
  decide: decideApproval,
  withdraw: withdrawApproval,
  remind: remindApprover,
  updateSettings,
  getSettings: async (ctx) => ({ ...(await getApprovalSettings(ctx)), currencyOptions }),

  async listShiftOptions(ctx, { memberId }) {
    await memberById(ctx, memberId);
    const from = memberId === ctx.me.id ? plus(ctx.now, -SHIFT_OPTION_RANGE_MS) : ctx.now;
    const shifts = await listShiftsStartingIn(
      ctx,
      memberId,
      from,
      plus(ctx.now, SHIFT_OPTION_RANGE_MS),
    );
    return shifts.filter((shift) => !shift.isUncovered);
  },

  exportCsv: {
    detached: (call, filter) =>
      csvExport(call, {
        title: 'approvals.title',
        read: (ctx, paging) => listApprovals(ctx, { ...filter, ...paging }),
        columns: [
          ['common.name', (row) => row.requesterName],
          ['approvals.kind', (row, { t }) => t(`approvals.kind.${row.kind}`)],
          ['approvals.subject', (row, { t }) => describeSubject(row, t)],
          [
            'common.from',
            ({ details, startsAt }, { time }) =>
              details.kind === 'leave' ? details.from : time(startsAt),
          ],
          [
            'common.to',
            ({ details, endsAt }, { time }) =>
              details.kind === 'leave' ? details.to : time(endsAt),
          ],
          [
            'approvals.amount',
            (row) => row.currency && toMajorUnits(row.amountMinor!, row.currency),
          ],
          ['approvals.currency', (row) => row.currency],
          ['common.reason', (row) => row.reason],
          ['common.state', (row, { t }) => t(`approvals.state.${row.state}`)],
          ['approvals.step.submitted', (row, { time }) => time(row.createdAt)],
          ['approvals.decidedAt', (row, { time }) => time(row.decidedAt)],
        ],
      }),
  },
};
