import type { api } from '@watchround/core/api';
import { selfieJob } from './modules/attendance/clocking';
import { attendanceHandlers } from './modules/attendance/handlers';
import { auditHandlers } from './modules/audit';
import { letterJob } from './modules/auth/contacts';
import { authHandlers } from './modules/auth/handlers';
import { companyHandlers } from './modules/companies';
import { creditHandlers } from './modules/credit';
import { dispatchHandlers } from './modules/dispatch';
import { faceHandlers } from './modules/faces';
import { inboxHandlers } from './modules/inbox';
import { incidentHandlers } from './modules/incidents';
import { inviteHandlers } from './modules/invites';
import { eraseFileJob } from './modules/media/attachments';
import { mediaHandlers } from './modules/media/handlers';
import { memberHandlers } from './modules/members/handlers';
import { patrolRouteHandlers } from './modules/patrol/routes';
import { runHandlers } from './modules/patrol/runs';
import { postHandlers } from './modules/posts';
import { shiftHandlers } from './modules/shifts';
import { trackHandlers } from './modules/tracks/ingest';
import type { Handlers } from './platform/handlers';
import type { Job } from './platform/jobs';

export const handlers: { [Table in keyof typeof api]: Handlers<(typeof api)[Table]> } = {
  attendance: attendanceHandlers,
  audit: auditHandlers,
  auth: authHandlers,
  companies: companyHandlers,
  credit: creditHandlers,
  dispatch: dispatchHandlers,
  faces: faceHandlers,
  inbox: inboxHandlers,
  incidents: incidentHandlers,
  invites: inviteHandlers,
  media: mediaHandlers,
  members: memberHandlers,
  patrolRoutes: patrolRouteHandlers,
  posts: postHandlers,
  runs: runHandlers,
  shifts: shiftHandlers,
  tracks: trackHandlers,
};

export const jobs: Job[] = [eraseFileJob, letterJob, selfieJob];
