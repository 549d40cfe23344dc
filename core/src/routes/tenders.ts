import { z } from 'zod';
import { created, id, optionalText, pageOf, text } from '../fields';
import { roles } from '../roles';
import { nothing, type RouteTable } from '../route';
import {
  editors,
  MAX_BODY_LENGTH,
  publication,
  publicationContent,
  publicationFilters,
  targetState,
} from './publications';

export const tenderKinds = ['notice', 'award', 'preview'] as const;
export type TenderKind = (typeof tenderKinds)[number];

export const MAX_KEYWORDS = 20;
export const MAX_KEYWORD_LENGTH = 50;

const classification = { kind: z.enum(tenderKinds), region: text(60) };
export const tenderDetails = z.object({
  ...classification,
  title: text(200),
  body: text(MAX_BODY_LENGTH),
});

const tender = publicationContent.extend(classification);
export type Tender = z.infer<typeof tender>;

const subscription = z.object({ keywords: z.array(text(MAX_KEYWORD_LENGTH)).max(MAX_KEYWORDS) });

export const tenderRoutes = {
  list: {
    summary: 'List the published tenders of all associations, newest first',
    method: 'GET',
    path: '/tenders',
    audience: roles,
    isCrossCompany: true,
    input: publicationFilters.extend({
      kind: z.enum(tenderKinds).optional(),
      region: optionalText(60),
    }),
    output: pageOf(publication.extend(classification)),
    reads: ['tenders'],
  },
  listRegions: {
    summary: 'List the regions of published tenders',
    method: 'GET',
    path: '/tender-regions',
    audience: roles,
    isCrossCompany: true,
    input: nothing,
    output: z.array(z.string()),
    reads: ['tenders'],
  },
  get: {
    summary: "Read a tender. Only its publisher's editors can read an unpublished one",
    method: 'GET',
    path: '/tenders/:tenderId',
    audience: roles,
    isCrossCompany: true,
    input: z.object({ tenderId: id }),
    output: tender,
    reads: ['tenders'],
  },
  create: {
    summary: 'Create a draft tender, with a Markdown body',
    method: 'POST',
    path: '/tenders',
    audience: editors,
    input: tenderDetails,
    output: created,
    changes: ['tenders'],
  },
  update: {
    summary: 'Edit a tender of my company',
    method: 'PUT',
    path: '/tenders/:tenderId',
    audience: editors,
    input: tenderDetails.extend({ tenderId: id }),
    output: nothing,
    changes: ['tenders'],
  },
  setState: {
    summary: 'Publish or withdraw a tender of my company',
    method: 'PUT',
    path: '/tenders/:tenderId/state',
    audience: editors,
    input: z.object({ tenderId: id, state: targetState }),
    output: nothing,
    changes: ['tenders'],
  },
  remove: {
    summary: 'Delete an unpublished tender of my company',
    method: 'DELETE',
    path: '/tenders/:tenderId',
    audience: editors,
    input: z.object({ tenderId: id }),
    output: nothing,
    changes: ['tenders'],
  },
  getSubscription: {
    summary: 'Read my tender keywords',
    method: 'GET',
    path: '/tender-subscription',
    audience: roles,
    input: nothing,
    output: subscription,
    reads: ['tenderSubscription'],
  },
  setSubscription: {
    summary: 'Replace my tender keywords. An empty list unsubscribes',
    method: 'PUT',
    path: '/tender-subscription',
    audience: roles,
    input: subscription,
    output: nothing,
    changes: ['tenderSubscription'],
  },
} as const satisfies RouteTable;
