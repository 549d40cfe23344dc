import { creditRoutes } from '../routes/credit';
import { approvalRoutes } from '../routes/approvals';
import { waitingRoutes } from '../routes/waiting';

export const officeApi = {
  waiting: waitingRoutes,
  approvals: approvalRoutes,
  credit: creditRoutes,
};

export type OfficeTopic = 'approvals' | 'credit' | 'officeSettings';
