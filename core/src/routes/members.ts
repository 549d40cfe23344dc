import { z } from 'zod';
import { id, pageOf, paging, queryFlag, searching, text } from '../fields';
import { admins, overseers, roles } from '../roles';
import { nothing, type RouteTable } from '../route';
import { licenceStatuses } from '../rules/licence';
import { languages } from '../translate';

export const memberStatuses = ['active', 'left'] as const;

const colleague = z.object({ id, name: z.string(), role: z.enum(roles) });

const member = colleague.extend({
  status: z.enum(memberStatuses),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  hiredOn: z.string(),
  /** Null until the person has been asked. */
  faceConsent: z.boolean().nullable(),
  trackConsent: z.boolean().nullable(),
});
export type Member = z.infer<typeof member>;

export const staffRecord = member.extend({
  /** False for a person who was added to the archive and has not signed in. */
  hasAccount: z.boolean(),
  employeeNo: z.string().nullable(),
  jobTitle: z.string().nullable(),
  licenceNo: z.string().nullable(),
  licenceExpiresOn: z.string().nullable(),
  emergencyContact: z.string().nullable(),
  address: z.string().nullable(),
  idLastFour: z.string().nullable(),
});
export type StaffRecord = z.infer<typeof staffRecord>;

/** Completed years of service. Each band ends where the next begins. */
export const serviceBands = ['under1', 'from1', 'from3', 'from5', 'from10'] as const;
export type ServiceBand = (typeof serviceBands)[number];

export const staffFilters = z.object({
  ...searching,
  status: z.enum(memberStatuses).default('active'),
  role: z.enum(roles).optional(),
  licence: z.enum(licenceStatuses).optional(),
  service: z.enum(serviceBands).optional(),
  hasPendingSubmission: queryFlag.default(false),
});
export type StaffFilters = z.infer<typeof staffFilters>;

const profile = member.extend({
  language: z.enum(languages),
  company: z.object({
    id,
    name: z.string(),
    licenceNo: z.string(),
    timeZone: z.string(),
    isAssociation: z.boolean(),
  }),
});
export type Profile = z.infer<typeof profile>;

const roleFilter = z.enum([...roles, 'overseers']);
export type RoleFilter = z.infer<typeof roleFilter>;

export const memberRoutes = {
  me: {
    summary: 'Read my profile and company',
    method: 'GET',
    path: '/me',
    audience: roles,
    input: nothing,
    output: profile,
    reads: ['members', 'company'],
  },
  updateMe: {
    summary: 'Change my name or language',
    method: 'PUT',
    path: '/me',
    audience: roles,
    input: z.object({ name: text(80), language: z.enum(languages) }),
    output: nothing,
    changes: ['members'],
  },
  consent: {
    summary: 'Give or withdraw my consent to face checks and tracking',
    method: 'PUT',
    path: '/me/consent',
    audience: roles,
    input: z.object({ faceConsent: z.boolean(), trackConsent: z.boolean() }),
    output: nothing,
    changes: ['members', 'faces'],
  },
  colleagues: {
    summary: 'Find active colleagues by name',
    method: 'GET',
    path: '/colleagues',
    audience: roles,
    input: z.object({ ...paging, ...searching, role: roleFilter.optional() }),
    output: pageOf(colleague),
    reads: ['members'],
  },
  colleague: {
    summary: "Read a colleague's name and role",
    method: 'GET',
    path: '/colleagues/:memberId',
    audience: roles,
    input: z.object({ memberId: id }),
    output: colleague,
    reads: ['members'],
  },
  list: {
    summary: 'List staff',
    method: 'GET',
    path: '/members',
    audience: overseers,
    input: staffFilters.extend(paging),
    output: pageOf(staffRecord.omit({ address: true, idLastFour: true })),
    reads: ['members'],
  },
  get: {
    summary: "Read a member's staff record. The address and idLastFour are null for a supervisor",
    method: 'GET',
    path: '/members/:memberId',
    audience: overseers,
    input: z.object({ memberId: id }),
    output: staffRecord,
    reads: ['members'],
  },
  setRole: {
    summary: "Set a member's role",
    method: 'PUT',
    path: '/members/:memberId/role',
    audience: admins,
    input: z.object({ memberId: id, role: z.enum(roles) }),
    output: nothing,
    changes: ['members'],
  },
  remove: {
    summary: 'Mark a member as left; their records stay',
    method: 'DELETE',
    path: '/members/:memberId',
    audience: admins,
    input: z.object({ memberId: id }),
    output: nothing,
    changes: ['members', 'shifts', 'attendance'],
  },
} as const satisfies RouteTable;
