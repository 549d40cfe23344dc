import { z } from 'zod';
import { because, created, id, text } from '../fields';
import { fieldStaff, overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { attachment } from './media';

export const MAX_PLANS = 100;

export const planStep = z.object({
  text: text(300),
  role: z.enum(fieldStaff),
  limitMinutes: z.number().int().min(1).max(1440),
});
export type PlanStep = z.infer<typeof planStep>;

export const planContact = z.object({
  name: text(80),
  phone: text(30)
    .overwrite((value) => value.normalize('NFKC'))
    .regex(/^\+?[\d\s()-]{2,}$/, because('field.invalid'))
    .meta({ examples: ['112'] }),
});
export type PlanContact = z.infer<typeof planContact>;

export const planDetails = z.object({
  title: text(120),
  fileId: id.nullable().default(null),
  categoryIds: z.array(id).max(100),
  steps: z.array(planStep).max(50),
  contacts: z.array(planContact).max(20),
});

const plan = planDetails.extend({ id, file: attachment.nullable() });
export type Plan = z.infer<typeof plan>;

export const planRoutes = {
  list: {
    summary: "List the company's emergency plans with their steps and contacts",
    method: 'GET',
    // Reads under /me have priority in the app's offline cache.
    path: '/me/plans',
    audience: fieldStaff,
    input: nothing,
    output: z.array(plan),
    reads: ['plans'],
  },
  get: {
    summary: 'Read one plan',
    method: 'GET',
    path: '/plans/:planId',
    audience: fieldStaff,
    input: z.object({ planId: id }),
    output: plan,
    reads: ['plans'],
  },
  create: {
    summary: 'Create a plan',
    method: 'POST',
    path: '/plans',
    audience: overseers,
    input: planDetails,
    output: created,
    changes: ['plans'],
  },
  update: {
    summary: 'Edit a plan. Emergencies keep the version that they chose',
    method: 'PUT',
    path: '/plans/:planId',
    audience: overseers,
    input: planDetails.extend({ planId: id }),
    output: nothing,
    changes: ['plans'],
  },
  remove: {
    summary: 'Delete a plan',
    method: 'DELETE',
    path: '/plans/:planId',
    audience: overseers,
    input: z.object({ planId: id }),
    output: nothing,
    changes: ['plans'],
  },
} as const satisfies RouteTable;
