import { z } from 'zod';
import { created, id, text } from '../fields';
import { fieldStaff, overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { categoryKeys } from '../rules/incident';

export const incidentCategory = z.object({
  id,
  key: z.enum(categoryKeys).nullable(),
  name: z.string().nullable(),
  isRetired: z.boolean(),
});
export type CategoryRecord = z.infer<typeof incidentCategory>;

export const categoryDetails = z.object({ name: text(40) });

export const incidentCategoryRoutes = {
  list: {
    summary: 'List all incident categories, retired and system ones included',
    method: 'GET',
    path: '/incident-categories',
    audience: fieldStaff,
    input: nothing,
    output: z.array(incidentCategory),
    reads: ['incidentCategories'],
  },
  create: {
    summary: 'Add an incident category',
    method: 'POST',
    path: '/incident-categories',
    audience: overseers,
    input: categoryDetails,
    output: created,
    changes: ['incidentCategories'],
  },
  rename: {
    summary: 'Rename a category. Its incidents keep the name that they were reported with',
    method: 'PUT',
    path: '/incident-categories/:incidentCategoryId/name',
    audience: overseers,
    input: categoryDetails.extend({ incidentCategoryId: id }),
    output: nothing,
    changes: ['incidentCategories'],
  },
  setRetired: {
    summary: 'Retire or restore a category. Its incidents keep it',
    method: 'PUT',
    path: '/incident-categories/:incidentCategoryId',
    audience: overseers,
    input: z.object({ incidentCategoryId: id, isRetired: z.boolean() }),
    output: nothing,
    changes: ['incidentCategories'],
  },
} as const satisfies RouteTable;
