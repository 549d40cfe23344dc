import { creditRoutes } from '../routes/credit';
import { approvalRoutes } from '../routes/approvals';
import { waitingRoutes } from '../routes/waiting';
import { feedbackRoutes } from '../routes/feedback';
import { issuePostRoutes, issueRoutes } from '../routes/issues';
import { inspectionRoutes } from '../routes/inspections';
import { checklistRoutes } from '../routes/checklists';
import { drawRoutes } from '../routes/draws';
import { evaluationRoutes } from '../routes/evaluations';

export const officeApi = {
  evaluations: evaluationRoutes,
  draws: drawRoutes,
  checklists: checklistRoutes,
  inspections: inspectionRoutes,
  issuePosts: issuePostRoutes,
  issues: issueRoutes,
  feedback: feedbackRoutes,
  waiting: waitingRoutes,
  approvals: approvalRoutes,
  credit: creditRoutes,
};

export type OfficeTopic =
  | 'approvals'
  | 'credit'
  | 'checklists'
  | 'evaluations'
  | 'feedback'
  | 'inspections'
  | 'issueReads'
  | 'issues'
  | 'officeSettings';
