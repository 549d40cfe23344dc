import { auditHandlers } from '../modules/audit';
import { letterJob } from '../modules/auth/contacts';
import { authHandlers } from '../modules/auth/handlers';
import { companyHandlers } from '../modules/companies';
import { faceHandlers } from '../modules/faces';
import { inboxHandlers } from '../modules/inbox';
import { inviteHandlers } from '../modules/invites';
import { eraseFileJob } from '../modules/media/attachments';
import { mediaHandlers } from '../modules/media/handlers';
import { memberHandlers } from '../modules/members/handlers';
import { retentionHandlers, retentionJob } from '../modules/retention';
import { setupHandlers } from '../modules/setup';
import { taskHandlers } from '../modules/tasks';
import type { Job } from '../platform/jobs';

export const accountAreaHandlers = {
  audit: auditHandlers,
  auth: authHandlers,
  companies: companyHandlers,
  faces: faceHandlers,
  inbox: inboxHandlers,
  invites: inviteHandlers,
  media: mediaHandlers,
  members: memberHandlers,
  retention: retentionHandlers,
  setup: setupHandlers,
  tasks: taskHandlers,
};

export const accountAreaJobs: Job[] = [eraseFileJob, letterJob, retentionJob];
