import { z } from 'zod';
import { created, id } from '../fields';
import { admins, roles } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { licenceStatuses } from '../rules/licence';
import { feedbackDetails } from './feedback';
import { attachment } from './media';

export const getProfileLink = (profileCodeId: string): string => `/scan/${profileCodeId}`;

/** Returns the code in a card's scanned address, or undefined for any other text. */
export const parseProfileCode = (scannedText: string): string | undefined =>
  id.safeParse(/\/app\/scan\/([^/]+)$/.exec(scannedText.trim())?.[1]).data;

const serviceRecord = z.object({
  photo: attachment.nullable(),
  licenceStatus: z.enum(licenceStatuses),
  /** Completed years since the hiring date. */
  dutyYears: z.number(),
  score: z.number(),
  shiftCount: z.number(),
  patrolCount: z.number(),
  incidentCount: z.number(),
  rewardCount: z.number(),
});
export type ServiceRecord = z.infer<typeof serviceRecord>;

const publicProfile = z.object({
  name: z.string(),
  companyName: z.string(),
  canGiveFeedback: z.boolean(),
  /** Null for a member who is no longer employed. */
  record: serviceRecord.nullable(),
});
export type PublicProfile = z.infer<typeof publicProfile>;

const memberKey = z.object({ memberId: id });

export const profileRoutes = {
  get: {
    summary: "Read the public profile behind a card's QR code, in any company",
    method: 'GET',
    path: '/profiles/:profileCodeId',
    audience: roles,
    isCrossCompany: true,
    input: z.object({ profileCodeId: id }),
    output: publicProfile,
    reads: ['members', 'profileCodes'],
  },
  giveFeedback: {
    summary: 'Praise or complain about the member behind a QR code, in any company',
    method: 'POST',
    path: '/profiles/:profileCodeId/feedback',
    audience: roles,
    isCrossCompany: true,
    input: feedbackDetails.extend({ profileCodeId: id }),
    output: nothing,
    changes: ['feedback'],
  },
  getCode: {
    summary: "Read a member's QR code: my own, or anyone's for a supervisor",
    method: 'GET',
    path: '/members/:memberId/profile-code',
    audience: roles,
    input: memberKey,
    output: created,
    reads: ['profileCodes'],
  },
  replaceCode: {
    summary: "Replace a member's QR code. The previous one stops working",
    method: 'POST',
    path: '/members/:memberId/profile-code',
    audience: admins,
    input: memberKey,
    output: created,
    changes: ['profileCodes'],
  },
  printCard: {
    summary: "Print a member's card with their QR code",
    method: 'GET',
    path: '/members/:memberId/card.pdf',
    audience: admins,
    input: memberKey,
    output: download,
  },
} as const satisfies RouteTable;
