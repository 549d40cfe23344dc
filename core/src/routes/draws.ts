import { z } from 'zod';
import { created, day, id, pageOf, paging, reason } from '../fields';
import { historyEntry } from '../history';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';
import { drawInput, drawPair } from '../rules/draw';
import { inspection, inspectionPlan } from './inspections';

const draw = z.object({
  id,
  creatorName: z.string(),
  plannedOn: day,
  pairs: z.array(drawPair),
  createdAt: z.string(),
  cancelReason: z.string().nullable(),
});
export type Draw = z.infer<typeof draw>;

const fullDraw = draw.extend({
  input: drawInput,
  /** The names of both pools, by id. */
  names: z.record(z.string(), z.string()),
  inspections: z.array(inspection),
  history: z.array(historyEntry),
});
export type FullDraw = z.infer<typeof fullDraw>;

export const drawRoutes = {
  list: {
    summary: 'List all random draws, cancelled ones too',
    method: 'GET',
    path: '/draws',
    audience: admins,
    input: z.object(paging),
    output: pageOf(draw),
    reads: ['inspections'],
  },
  get: {
    summary: 'Read a draw with its pools, seed and result',
    method: 'GET',
    path: '/draws/:drawId',
    audience: admins,
    input: z.object({ drawId: id }),
    output: fullDraw,
    reads: ['inspections'],
  },
  create: {
    summary: 'Draw inspector and post pairs, and plan their inspections',
    method: 'POST',
    path: '/draws',
    audience: admins,
    input: inspectionPlan.extend({
      inspectorIds: z.array(id).min(1).max(200),
      postIds: z.array(id).min(1).max(1000),
      count: z.int().min(1).max(100),
    }),
    output: created,
    changes: ['inspections'],
  },
  cancel: {
    summary: 'Cancel a draw and its planned inspections',
    method: 'POST',
    path: '/draws/:drawId/cancellation',
    audience: admins,
    input: z.object({ drawId: id, reason }),
    output: nothing,
    changes: ['inspections'],
  },
} as const satisfies RouteTable;
