import { countDays } from '@watchround/core/calendar';
import {
  selectSteps,
  type ApprovalDetails,
  type ApprovalKind,
} from '@watchround/core/rules/approvals';
import { getCurrencyDigits, toMajorUnits, toMinorUnits } from '@watchround/core/rules/money';
import { between, HOUR, plus } from '@watchround/core/time';
import { getPeriodBounds } from '../../platform/companyTime';
import type { MemberContext } from '../../platform/context';
import { asJson, takeTurn } from '../../platform/database';
import { invalid } from '../../platform/refusal';
import { activeMember } from '../members/directory';
import { getApprovalSettings } from '../office/settings';
import { isSwappable } from '../shiftChanges';
import { findShift } from '../shifts';

const CORRECTION_MARGIN_MS = 12 * HOUR;
const emptyColumns = {
  startsAt: null,
  endsAt: null,
  shiftId: null,
  colleagueId: null,
  amountMinor: null,
  currency: null,
};

type Details<Kind extends ApprovalKind> = Extract<ApprovalDetails, { kind: Kind }>;

interface DerivedValues {
  /** In the unit of the kind's thresholds. */
  size: number | null;
  startsAt?: string;
  endsAt?: string;
  shiftId?: string;
  colleagueId?: string;
  amountMinor?: number;
  currency?: string;
}

async function assertNoOverlap(
  ctx: MemberContext,
  kind: 'leave' | 'overtime',
  startsAt: string,
  endsAt: string,
): Promise<void> {
  await takeTurn(ctx.db, `approvals of ${ctx.me.id}`);
  const overlap = await ctx.db
    .selectFrom('approvals')
    .select('id')
    .where('requesterId', '=', ctx.me.id)
    .where('kind', '=', kind)
    .where('state', 'in', ['pending', 'approved'])
    .where('startsAt', '<', endsAt)
    .where('endsAt', '>', startsAt)
    .executeTakeFirst();
  if (overlap)
    throw invalid(kind === 'leave' ? 'details.from' : 'details.startsAt', 'approvals.overlap');
}

async function validateLeave(ctx: MemberContext, leave: Details<'leave'>): Promise<DerivedValues> {
  const { from: startsAt, to: endsAt } = getPeriodBounds(ctx, leave);
  await assertNoOverlap(ctx, 'leave', startsAt, endsAt);
  return { size: countDays(leave), startsAt, endsAt };
}

async function validateOvertime(
  ctx: MemberContext,
  { startsAt, endsAt }: Details<'overtime'>,
): Promise<DerivedValues> {
  await assertNoOverlap(ctx, 'overtime', startsAt, endsAt);
  return { size: between(startsAt, endsAt) / HOUR, startsAt, endsAt };
}

function validateExpense({ lines }: Details<'expense'>, currency: string): DerivedValues {
  let amountMinor = 0;
  for (const [index, line] of lines.entries()) {
    const lineMinor = toMinorUnits(line.amount, currency);
    if (lineMinor === null)
      throw invalid(`details.lines.${index}.amount`, 'approvals.tooManyDecimals', {
        currency,
        limit: getCurrencyDigits(currency),
      });
    amountMinor += lineMinor;
  }
  return { size: toMajorUnits(amountMinor, currency), amountMinor, currency };
}

async function validateSwap(ctx: MemberContext, swap: Details<'swap'>): Promise<DerivedValues> {
  if (swap.colleagueId === ctx.me.id)
    throw invalid('details.colleagueId', 'approvals.swapWithSelf');
  await activeMember(ctx, swap.colleagueId);
  if (!isSwappable(ctx, await findShift(ctx, swap.shiftId), ctx.me.id))
    throw invalid('details.shiftId', 'approvals.shiftUnavailable');
  if (!isSwappable(ctx, await findShift(ctx, swap.colleagueShiftId), swap.colleagueId))
    throw invalid('details.colleagueShiftId', 'approvals.shiftUnavailable');
  return { size: null, colleagueId: swap.colleagueId };
}

async function validateCorrection(
  ctx: MemberContext,
  { shiftId, at }: Details<'correction'>,
): Promise<DerivedValues> {
  const shift = await findShift(ctx, shiftId);
  if (shift?.memberId !== ctx.me.id) throw invalid('details.shiftId', 'field.invalid');
  const isNearShift =
    at >= plus(shift.startsAt, -CORRECTION_MARGIN_MS) &&
    at <= plus(shift.endsAt, CORRECTION_MARGIN_MS);
  if (!isNearShift || at > ctx.now) throw invalid('details.at', 'approvals.correctionOutsideShift');
  return { size: null, shiftId, startsAt: at, endsAt: at };
}

async function validateDetails(
  ctx: MemberContext,
  details: ApprovalDetails,
  currency: string,
): Promise<DerivedValues> {
  switch (details.kind) {
    case 'leave':
      return validateLeave(ctx, details);
    case 'overtime':
      return validateOvertime(ctx, details);
    case 'expense':
      return validateExpense(details, currency);
    case 'swap':
      return validateSwap(ctx, details);
    case 'correction':
      return validateCorrection(ctx, details);
    case 'other':
      return { size: null };
  }
}

/** Validates `details`, and returns the columns of a request that waits at its first step. */
export async function prepareSubmission(ctx: MemberContext, details: ApprovalDetails) {
  const settings = await getApprovalSettings(ctx);
  const { size, ...columns } = await validateDetails(ctx, details, settings.currency);
  return {
    ...emptyColumns,
    ...columns,
    kind: details.kind,
    details,
    state: 'pending' as const,
    steps: asJson(selectSteps(settings.steps[details.kind], details, size)),
    stepIndex: 0,
    decidedAt: null,
  };
}
