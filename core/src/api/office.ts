import { creditRoutes } from '../routes/credit';
import { approvalRoutes } from '../routes/approvals';
import { waitingRoutes } from '../routes/waiting';
import { feedbackRoutes } from '../routes/feedback';

export const officeApi = {
  feedback: feedbackRoutes,
  waiting: waitingRoutes,
  approvals: approvalRoutes,
  credit: creditRoutes,
};

export type OfficeTopic = 'approvals' | 'credit' | 'feedback' | 'officeSettings';
