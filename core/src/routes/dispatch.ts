import { z } from 'zod';
import { day, id } from '../fields';
import { overseers } from '../roles';
import { nothing, type RouteTable } from '../route';
import { incident } from './incidents';
import { trackPoint } from './tracks';

const guardOnDuty = z.object({ id, name: z.string(), fix: trackPoint.nullable() });
export type GuardOnDuty = z.infer<typeof guardOnDuty>;

export const dispatchRoutes = {
  guards: {
    summary: 'List everyone on duty with their last fix',
    method: 'GET',
    path: '/dispatch/guards',
    audience: overseers,
    input: nothing,
    output: z.array(guardOnDuty),
    reads: ['duty', 'members'],
  },
  incidents: {
    summary: 'List the newest 500 incidents that are not closed',
    method: 'GET',
    path: '/dispatch/incidents',
    audience: overseers,
    input: nothing,
    output: z.array(incident),
    reads: ['incidents'],
  },
  getTrack: {
    summary: "Read a member's track for a day, up to the end of a duty that starts on it",
    method: 'GET',
    path: '/members/:memberId/track',
    audience: overseers,
    input: z.object({ memberId: id, day }),
    output: z.array(trackPoint),
    reads: ['duty'],
  },
  getDutyDay: {
    summary:
      'Read the day on which most of the shifts under way started, or today if there are none',
    method: 'GET',
    path: '/duty-day',
    audience: overseers,
    input: nothing,
    output: z.object({ day }),
    reads: ['shifts'],
  },
  dashboard: {
    summary: "Count a day's attendance and patrols, and what is open now",
    method: 'GET',
    path: '/dashboard',
    audience: overseers,
    input: z.object({ day }),
    output: z.object({
      shifts: z.number(),
      clockedIn: z.number(),
      flagged: z.number(),
      lateOrAbsent: z.number(),
      pointsDue: z.number(),
      pointsHit: z.number(),
      openIncidents: z.number(),
      openTasks: z.number(),
    }),
    reads: ['attendance', 'shifts', 'runs', 'incidents', 'tasks'],
  },
} as const satisfies RouteTable;
