import type { Route } from './route';
import { attendanceRoutes } from './routes/attendance';
import { auditRoutes } from './routes/audit';
import { authRoutes } from './routes/auth';
import { companyRoutes } from './routes/companies';
import { creditRoutes } from './routes/credit';
import { dispatchRoutes } from './routes/dispatch';
import { faceRoutes } from './routes/faces';
import { inboxRoutes } from './routes/inbox';
import { incidentRoutes } from './routes/incidents';
import { inviteRoutes } from './routes/invites';
import { mediaRoutes } from './routes/media';
import { memberRoutes } from './routes/members';
import { patrolRouteRoutes } from './routes/patrolRoutes';
import { postRoutes } from './routes/posts';
import { runRoutes } from './routes/runs';
import { shiftRoutes } from './routes/shifts';
import { trackRoutes } from './routes/tracks';

/** Every route table. The server does not compile without a handler for each entry. */
export const api = {
  attendance: attendanceRoutes,
  audit: auditRoutes,
  auth: authRoutes,
  companies: companyRoutes,
  credit: creditRoutes,
  dispatch: dispatchRoutes,
  faces: faceRoutes,
  inbox: inboxRoutes,
  incidents: incidentRoutes,
  invites: inviteRoutes,
  media: mediaRoutes,
  members: memberRoutes,
  patrolRoutes: patrolRouteRoutes,
  posts: postRoutes,
  runs: runRoutes,
  shifts: shiftRoutes,
  tracks: trackRoutes,
};

export const allRoutes: Route[] = Object.values(api).flatMap((table) =>
  Object.values<Route>(table),
);
