import { auditRoutes } from '../routes/audit';
import { authRoutes } from '../routes/auth';
import { companyRoutes } from '../routes/companies';
import { faceRoutes } from '../routes/faces';
import { inboxRoutes } from '../routes/inbox';
import { inviteRoutes } from '../routes/invites';
import { mediaRoutes } from '../routes/media';
import { memberRoutes } from '../routes/members';
import { retentionRoutes } from '../routes/retention';
import { setupRoutes } from '../routes/setup';
import { taskRoutes } from '../routes/tasks';

export const accountApi = {
  audit: auditRoutes,
  auth: authRoutes,
  companies: companyRoutes,
  faces: faceRoutes,
  inbox: inboxRoutes,
  invites: inviteRoutes,
  media: mediaRoutes,
  members: memberRoutes,
  retention: retentionRoutes,
  setup: setupRoutes,
  tasks: taskRoutes,
};

export type AccountTopic =
  'audit' | 'company' | 'faces' | 'inbox' | 'invites' | 'media' | 'members' | 'tasks';
