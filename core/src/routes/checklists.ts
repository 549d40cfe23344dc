import { z } from 'zod';
import { created, id } from '../fields';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';
import { checklistDetails } from '../rules/inspection';

export const checklistRoutes = {
  list: {
    summary: "List the company's own checklists",
    method: 'GET',
    path: '/checklists',
    audience: admins,
    input: nothing,
    output: z.array(checklistDetails.extend({ id })),
    reads: ['checklists'],
  },
  get: {
    summary: 'Read one checklist',
    method: 'GET',
    path: '/checklists/:checklistId',
    audience: admins,
    input: z.object({ checklistId: id }),
    output: checklistDetails,
    reads: ['checklists'],
  },
  create: {
    summary: 'Add a checklist',
    method: 'POST',
    path: '/checklists',
    audience: admins,
    input: checklistDetails,
    output: created,
    changes: ['checklists'],
  },
  update: {
    summary: 'Edit a checklist. Planned inspections keep their own copy',
    method: 'PUT',
    path: '/checklists/:checklistId',
    audience: admins,
    input: checklistDetails.extend({ checklistId: id }),
    output: nothing,
    changes: ['checklists'],
  },
  remove: {
    summary: 'Delete a checklist',
    method: 'DELETE',
    path: '/checklists/:checklistId',
    audience: admins,
    input: z.object({ checklistId: id }),
    output: nothing,
    changes: ['checklists'],
  },
} as const satisfies RouteTable;
