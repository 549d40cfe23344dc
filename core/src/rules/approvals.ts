import { z } from 'zod';
import { because, id, instant, period, text } from '../fields';
import { overseers } from '../roles';
import { between, DAY } from '../time';
import { currencyCode, decimalAmount } from './money';

export const approvalKinds = [
  'leave',
  'expense',
  'swap',
  'overtime',
  'correction',
  'other',
] as const;
export type ApprovalKind = (typeof approvalKinds)[number];
export const approvalStates = ['pending', 'returned', 'approved', 'rejected', 'withdrawn'] as const;
export const leaveTypes = ['annual', 'sick', 'personal', 'family', 'unpaid'] as const;
export const MAX_EXPENSE_LINES = 30;
export const MAX_APPROVAL_STEPS = 5;

export const approvalDetails = z.discriminatedUnion('kind', [
  period.safeExtend({ kind: z.literal('leave'), leaveType: z.enum(leaveTypes) }),
  z.object({
    kind: z.literal('expense'),
    lines: z
      .array(z.object({ description: text(200), amount: decimalAmount }))
      .min(1)
      .max(MAX_EXPENSE_LINES),
  }),
  z.object({ kind: z.literal('swap'), shiftId: id, colleagueId: id, colleagueShiftId: id }),
  z
    .object({ kind: z.literal('overtime'), startsAt: instant, endsAt: instant })
    .refine(({ startsAt, endsAt }) => startsAt < endsAt, because('field.endBeforeStart', 'endsAt'))
    .refine(
      ({ startsAt, endsAt }) => between(startsAt, endsAt) <= DAY,
      because('approvals.overtimeTooLong', 'endsAt'),
    ),
  z.object({
    kind: z.literal('correction'),
    shiftId: id,
    type: z.enum(['in', 'out']),
    at: instant,
  }),
  z.object({ kind: z.literal('other'), title: text(120) }),
]);
export type ApprovalDetails = z.infer<typeof approvalDetails>;

const stepRule = z.object({
  role: z.enum(overseers),
  /** Preferred over the other members in `role`. */
  approverId: id.nullable(),
  /** The step applies only above this many days of leave, hours of overtime or currency units. */
  threshold: z.number().min(0).max(1e9).nullable(),
});
type StepRule = z.infer<typeof stepRule>;

const supervisorStep: StepRule = { role: 'supervisor', approverId: null, threshold: null };
export const adminStep: StepRule = { ...supervisorStep, role: 'admin' };

const stepRules = z
  .array(stepRule)
  .min(1)
  .max(MAX_APPROVAL_STEPS)
  .refine(([first]) => first?.threshold === null, because('approvals.firstStepAlways'))
  .meta({ examples: [[supervisorStep]] });

export const approvalSettings = z.object({
  currency: currencyCode,
  steps: z.object({
    leave: stepRules,
    expense: stepRules,
    swap: stepRules,
    overtime: stepRules,
    correction: stepRules,
    other: stepRules,
  }),
});
export type ApprovalSettings = z.infer<typeof approvalSettings>;

export const defaultStepRules: ApprovalSettings['steps'] = {
  leave: [supervisorStep],
  expense: [adminStep],
  swap: [supervisorStep],
  overtime: [supervisorStep],
  correction: [supervisorStep],
  other: [supervisorStep],
};

export interface ApprovalStep {
  role: 'colleague' | StepRule['role'];
  approverId: string | null;
  /** Set once the step is approved. */
  deciderId?: string;
}

/** `size` is in the unit of the thresholds. A kind that has no size takes every step. */
export function selectSteps(
  rules: StepRule[],
  details: ApprovalDetails,
  size: number | null,
): ApprovalStep[] {
  const steps = rules
    .filter(({ threshold }) => threshold === null || size === null || size > threshold)
    .map(({ role, approverId }) => ({ role, approverId }));
  return details.kind === 'swap'
    ? [{ role: 'colleague', approverId: details.colleagueId }, ...steps]
    : steps;
}
