import { z } from 'zod';
import { id, pageOf, paging, phrase, queryFlag, reason, searching } from '../fields';
import { historyEntry } from '../history';
import { admins, overseers, roles } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { scoringRules } from '../rules/scoring';
import { sourceFields } from '../source';
import { attachment } from './media';

export const MAX_EVIDENCE_PHOTOS = 9;
export const creditKinds = ['reward', 'penalty', 'inspection', 'complaint', 'patrol'] as const;

const creditEvent = z.object({
  id,
  memberId: id,
  memberName: z.string(),
  kind: z.enum(creditKinds),
  delta: z.number(),
  ...phrase,
  /** The screen of its evidence. */
  link: z.string(),
  at: z.string(),
  response: z.enum(['acknowledged', 'appealed', 'upheld', 'dismissed']).nullable(),
});
export type CreditEvent = z.infer<typeof creditEvent>;

const fullCreditEvent = creditEvent.extend({
  issuerName: z.string().nullable(),
  note: z.string(),
  media: z.array(attachment),
  history: z.array(historyEntry),
  isReversed: z.boolean(),
  isSelfReviewed: z.boolean(),
  canAppeal: z.boolean(),
  canDecide: z.boolean(),
});
export type FullCreditEvent = z.infer<typeof fullCreditEvent>;

const creditFilter = z.object({
  ...searching,
  kind: z.enum(creditKinds).optional(),
  appealed: queryFlag.default(false),
});
export type CreditFilter = z.infer<typeof creditFilter>;

const eventKey = z.object({ creditEventId: id });

export const getCreditEventLink = (creditEventId: string): string =>
  `/record/entries/${creditEventId}`;

export const creditRoutes = {
  score: {
    summary: "Read a credit score: my own, or anyone's for a supervisor",
    method: 'GET',
    path: '/members/:memberId/score',
    audience: roles,
    input: z.object({ memberId: id }),
    output: z.object({ score: z.number() }),
    reads: ['credit'],
  },
  ledger: {
    summary: 'List the entries behind a credit score',
    method: 'GET',
    path: '/members/:memberId/credit',
    audience: roles,
    input: z.object({ memberId: id, ...paging }),
    output: pageOf(creditEvent),
    reads: ['credit'],
  },
  getTrend: {
    summary: 'Read the score at the end of each of the last 90 days',
    method: 'GET',
    path: '/members/:memberId/score-trend',
    audience: roles,
    input: z.object({ memberId: id }),
    output: z.array(z.object({ day: z.string(), score: z.number() })),
    reads: ['credit'],
  },
  list: {
    summary: "List the company's credit entries",
    method: 'GET',
    path: '/credit-events',
    audience: overseers,
    input: creditFilter.extend(paging),
    output: pageOf(creditEvent),
    reads: ['credit'],
  },
  exportCsv: {
    summary: "Export the company's credit entries",
    method: 'GET',
    path: '/credit-events.csv',
    audience: overseers,
    input: creditFilter,
    output: download,
  },
  get: {
    summary: 'Read one entry with its reason, evidence and appeal',
    method: 'GET',
    path: '/credit-events/:creditEventId',
    audience: roles,
    input: eventKey,
    output: fullCreditEvent,
    reads: ['credit', 'media'],
  },
  create: {
    summary: 'Give members a reward or penalty from the catalogue',
    method: 'POST',
    path: '/credit-events',
    audience: overseers,
    input: z.object({
      memberIds: z.array(id).min(1).max(200),
      catalogueEntryId: id,
      reason,
      photoIds: z.array(id).max(MAX_EVIDENCE_PHOTOS).default([]),
      ...sourceFields,
    }),
    output: nothing,
    changes: ['credit'],
  },
  acknowledge: {
    summary: 'Acknowledge an entry of mine',
    method: 'POST',
    path: '/credit-events/:creditEventId/acknowledgement',
    audience: roles,
    input: eventKey,
    output: nothing,
    changes: ['credit'],
  },
  appeal: {
    summary: 'Appeal against a deduction, once',
    method: 'POST',
    path: '/credit-events/:creditEventId/appeal',
    audience: roles,
    input: eventKey.extend({ reason }),
    output: nothing,
    changes: ['credit'],
  },
  decideAppeal: {
    summary: 'Uphold an appeal, which adds an offsetting entry, or dismiss it',
    method: 'POST',
    path: '/credit-events/:creditEventId/appeal-decision',
    audience: overseers,
    input: eventKey.extend({ decision: z.enum(['upheld', 'dismissed']), reason }),
    output: nothing,
    changes: ['credit'],
  },
  getRules: {
    summary: "Read the company's scoring rules",
    method: 'GET',
    path: '/scoring-rules',
    audience: roles,
    input: nothing,
    output: scoringRules,
    reads: ['officeSettings'],
  },
  updateRules: {
    summary: 'Set the scoring rules. Existing entries keep their points',
    method: 'PUT',
    path: '/scoring-rules',
    audience: admins,
    input: scoringRules,
    output: nothing,
    changes: ['officeSettings'],
  },
} as const satisfies RouteTable;
