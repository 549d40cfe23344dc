import { z } from 'zod';
import { instant, position } from '../fields';
import { roles } from '../roles';
import { nothing, type RouteTable } from '../route';

export const MAX_POINTS_PER_REQUEST = 500;

export const trackPoint = position.extend({ at: z.string() });
export type TrackPoint = z.infer<typeof trackPoint>;

export const trackRoutes = {
  send: {
    summary: 'Store track points. Those from off duty or without consent are dropped',
    method: 'POST',
    path: '/tracks',
    audience: roles,
    input: z.object({
      points: z
        .array(position.extend({ at: instant }))
        .min(1)
        .max(MAX_POINTS_PER_REQUEST),
    }),
    output: nothing,
  },
} as const satisfies RouteTable;
