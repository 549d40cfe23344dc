import { z } from 'zod';
import {
  because,
  created,
  id,
  pageOf,
  paging,
  queryFlag,
  searching,
  text,
  typedCode,
} from '../fields';
import { overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { attachment } from './media';

export const gateStaff = ['gate', ...overseers] as const;

const visitor = z.object({
  id,
  name: z.string(),
  idLast4: z.string(),
  host: z.string(),
  purpose: z.string(),
  inAt: z.string(),
  outAt: z.string().nullable(),
  /** The visitor was inside at the company's midnight. */
  isFlagged: z.boolean(),
});
export type Visitor = z.infer<typeof visitor>;

export const visitorDetails = z.object({
  name: text(80),
  idLast4: typedCode
    .regex(/^\d{3}[\dX]$/, because('gate.idLast4Invalid'))
    .meta({ examples: ['123X'] }),
  host: text(80),
  purpose: text(300),
  photoId: id.nullable().default(null),
  hasFaceConsent: z.boolean().default(false),
});

const faceMatch = z.object({
  source: z.enum(['staff', 'visitor']),
  /** A member of staff is identified by name only. */
  details: visitor
    .pick({ idLast4: true, host: true, purpose: true })
    .partial()
    .extend({ name: z.string() }),
});
export type FaceMatch = z.infer<typeof faceMatch>;

const postReference = z.object({ postId: id });

export const visitorRoutes = {
  list: {
    summary: "List a post's visitors, newest first",
    method: 'GET',
    path: '/posts/:postId/visitors',
    audience: gateStaff,
    input: postReference.extend({ ...paging, ...searching, inside: queryFlag.default(false) }),
    output: pageOf(visitor),
    reads: ['visitors'],
  },
  getCounts: {
    summary: "Count today's check-ins and check-outs at a post, and who is inside",
    method: 'GET',
    path: '/posts/:postId/visitor-counts',
    audience: gateStaff,
    input: postReference,
    output: z.object({
      checkedIn: z.number(),
      checkedOut: z.number(),
      inside: z.number(),
      flagged: z.number(),
    }),
    reads: ['visitors'],
  },
  get: {
    summary: 'Read one visit',
    method: 'GET',
    path: '/visitors/:visitorId',
    audience: gateStaff,
    input: z.object({ visitorId: id }),
    output: visitor.extend({
      postName: z.string(),
      operatorName: z.string(),
      hasFaceConsent: z.boolean(),
      photo: attachment.nullable(),
    }),
    reads: ['visitors'],
  },
  checkIn: {
    summary: 'Check a visitor in. A repeated id changes nothing',
    method: 'POST',
    path: '/posts/:postId/visitors',
    audience: gateStaff,
    input: visitorDetails.extend({ id, postId: id }),
    output: created,
    changes: ['visitors'],
  },
  checkOut: {
    summary: 'Check a visitor out. A repeat keeps the first time',
    method: 'POST',
    path: '/visitors/:visitorId/check-out',
    audience: gateStaff,
    input: z.object({ visitorId: id }),
    output: nothing,
    changes: ['visitors'],
  },
  matchFace: {
    summary:
      "Match a consenting visitor's uploaded photo against staff and the post's earlier visitors",
    method: 'POST',
    path: '/posts/:postId/face-match',
    audience: gateStaff,
    input: postReference.extend({ photoId: id, hasFaceConsent: z.literal(true) }),
    output: z.object({ match: faceMatch.nullable() }),
  },
} as const satisfies RouteTable;
