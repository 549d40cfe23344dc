import { z } from 'zod';
import { created, id, optionalText, pageOf, paging, searching } from '../fields';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';
import { visitorDetails } from './visitors';

export const transientDetails = visitorDetails
  .pick({ name: true, idLast4: true })
  .extend({ address: optionalText(200), notes: optionalText(2000) });

const transient = transientDetails.extend({ id, createdAt: z.string() });
export type Transient = z.infer<typeof transient>;

const transientReference = z.object({ transientId: id });

export const transientRoutes = {
  list: {
    summary: 'List transient-population entries, newest first',
    method: 'GET',
    path: '/transients',
    audience: admins,
    input: z.object({ ...paging, ...searching }),
    output: pageOf(transient),
    reads: ['transients'],
  },
  get: {
    summary: 'Read a transient-population entry',
    method: 'GET',
    path: '/transients/:transientId',
    audience: admins,
    input: transientReference,
    output: transient,
    reads: ['transients'],
  },
  create: {
    summary: 'Add a transient-population entry',
    method: 'POST',
    path: '/transients',
    audience: admins,
    input: transientDetails,
    output: created,
    changes: ['transients'],
  },
  update: {
    summary: 'Edit a transient-population entry',
    method: 'PUT',
    path: '/transients/:transientId',
    audience: admins,
    input: transientDetails.extend(transientReference.shape),
    output: nothing,
    changes: ['transients'],
  },
  remove: {
    summary: 'Delete a transient-population entry',
    method: 'DELETE',
    path: '/transients/:transientId',
    audience: admins,
    input: transientReference,
    output: nothing,
    changes: ['transients'],
  },
} as const satisfies RouteTable;
