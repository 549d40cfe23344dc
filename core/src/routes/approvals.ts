import { z } from 'zod';
import { created, day, id, optionalText, pageOf, paging, searching } from '../fields';
import { historyEntry } from '../history';
import { admins, fieldStaff, roles } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import {
  approvalDetails,
  approvalKinds,
  approvalSettings,
  approvalStates,
} from '../rules/approvals';
import { currencyCode } from '../rules/money';
import { shiftSequence } from '../rules/rest';
import { attachment } from './media';
import { shift } from './shifts';

export const MAX_RECEIPTS = 9;
export const approvalViews = ['mine', 'toDecide', 'decided', 'all'] as const;

const approval = z.object({
  id,
  state: z.enum(approvalStates),
  details: approvalDetails,
  reason: z.string(),
  requesterId: id,
  requesterName: z.string(),
  approverId: id.nullable(),
  approverName: z.string().nullable(),
  /** The other party of a swap. */
  colleagueName: z.string().nullable(),
  amountMinor: z.number().nullable(),
  currency: currencyCode.nullable(),
  createdAt: z.string(),
});
export type Approval = z.infer<typeof approval>;

const restWarning = shiftSequence.extend({ memberId: id, memberName: z.string() });
export type RestWarning = z.infer<typeof restWarning>;

const fullApproval = approval.extend({
  version: z.number(),
  steps: z.array(
    z.object({
      role: z.enum(['colleague', 'supervisor', 'admin']),
      deciderName: z.string().nullable(),
    }),
  ),
  stepIndex: z.number(),
  /** The shifts that a leave uncovers, a swap exchanges or a correction concerns. */
  shifts: z.array(shift),
  /** Only on a swap: the back-to-back shifts that it would give either member. */
  restWarnings: z.array(restWarning).optional(),
  media: z.array(attachment),
  history: z.array(historyEntry),
  isSelfReviewed: z.boolean(),
  canDecide: z.boolean(),
  canWithdraw: z.boolean(),
});
export type FullApproval = z.infer<typeof fullApproval>;

export const approvalRequest = z.object({
  details: approvalDetails,
  reason: optionalText(1000),
  photoIds: z.array(id).max(MAX_RECEIPTS).default([]),
});
export type ApprovalRequest = z.infer<typeof approvalRequest>;

const approvalFilter = z.object({
  ...searching,
  view: z.enum(approvalViews).default('all'),
  kind: z.enum(approvalKinds).optional(),
  state: z.enum(approvalStates).optional(),
  from: day.optional(),
  to: day.optional(),
});
export type ApprovalFilter = z.infer<typeof approvalFilter>;

const approvalKey = z.object({ approvalId: id });

export const approvalRoutes = {
  list: {
    summary: 'List the requests that I may see',
    method: 'GET',
    path: '/approvals',
    audience: roles,
    input: approvalFilter.extend(paging),
    output: pageOf(approval),
    reads: ['approvals'],
  },
  exportCsv: {
    summary: 'Export the requests that I may see',
    method: 'GET',
    path: '/approvals.csv',
    audience: roles,
    input: approvalFilter,
    output: download,
  },
  get: {
    summary: 'Read one request with its steps and history',
    method: 'GET',
    path: '/approvals/:approvalId',
    audience: roles,
    input: approvalKey,
    output: fullApproval,
    reads: ['approvals', 'shifts', 'media'],
  },
  create: {
    summary: 'Submit a request',
    method: 'POST',
    path: '/approvals',
    audience: roles,
    input: approvalRequest,
    output: created,
    changes: ['approvals'],
  },
  resubmit: {
    summary: 'Change a returned request, which starts again at its first step. Photos are added',
    method: 'PUT',
    path: '/approvals/:approvalId',
    audience: roles,
    input: approvalRequest.extend(approvalKey.shape),
    output: nothing,
    changes: ['approvals'],
  },
  decide: {
    summary: 'Decide the current step. `version` is that of the request as it was read',
    method: 'POST',
    path: '/approvals/:approvalId/decision',
    audience: roles,
    input: approvalKey.extend({
      version: z.int32().min(1),
      decision: z.enum(['approved', 'rejected', 'returned']),
      comment: optionalText(1000),
    }),
    output: nothing,
    changes: ['approvals'],
  },
  withdraw: {
    summary: 'Withdraw my open request, or approved leave that has not begun',
    method: 'POST',
    path: '/approvals/:approvalId/withdrawal',
    audience: roles,
    input: approvalKey,
    output: nothing,
    changes: ['approvals'],
  },
  remind: {
    summary: 'Remind the approver, at most once an hour',
    method: 'POST',
    path: '/approvals/:approvalId/reminder',
    audience: roles,
    input: approvalKey,
    output: nothing,
    changes: ['approvals'],
  },
  listShiftOptions: {
    summary:
      "List the shifts that a request can name: a colleague's coming ones, or my recent and coming ones",
    method: 'GET',
    path: '/approval-shifts',
    audience: fieldStaff,
    input: z.object({ memberId: id }),
    output: z.array(shift),
    reads: ['shifts'],
  },
  getSettings: {
    summary: 'Read the approval steps and the currency',
    method: 'GET',
    path: '/approval-settings',
    audience: roles,
    input: nothing,
    output: approvalSettings.extend({ currencyOptions: z.array(z.string()) }),
    reads: ['officeSettings'],
  },
  updateSettings: {
    summary: 'Set the approval steps and the currency of new requests',
    method: 'PUT',
    path: '/approval-settings',
    audience: admins,
    input: approvalSettings,
    output: nothing,
    changes: ['officeSettings'],
  },
} as const satisfies RouteTable;
