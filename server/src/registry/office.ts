import { creditHandlers } from '../modules/credit';
import { approvalHandlers } from '../modules/approvals/handlers';
import { waitingHandlers } from '../modules/office/waiting';
import { leaveStartJob } from '../modules/approvals/assignment';
import type { Job } from '../platform/jobs';

export const officeAreaHandlers = {
  waiting: waitingHandlers,
  approvals: approvalHandlers,
  credit: creditHandlers,
};

export const officeAreaJobs: Job[] = [leaveStartJob];
