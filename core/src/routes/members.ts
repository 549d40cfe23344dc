import { z } from 'zod';
import { id, pageOf, paging, searching, text } from '../fields';
import { admins, overseers, roles } from '../roles';
import { nothing, type RouteTable } from '../route';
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
    input: z.object({ ...paging, ...searching, role: z.enum(roles).optional() }),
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
    input: z.object({ ...paging, ...searching, status: z.enum(memberStatuses).default('active') }),
    output: pageOf(member),
    reads: ['members'],
  },
  get: {
    summary: 'Read one member',
    method: 'GET',
    path: '/members/:memberId',
    audience: overseers,
    input: z.object({ memberId: id }),
    output: member,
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
