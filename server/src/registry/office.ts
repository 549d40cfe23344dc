import { creditHandlers } from '../modules/scoring/handlers';
import { approvalHandlers } from '../modules/approvals/handlers';
import { waitingHandlers } from '../modules/office/waiting';
import { leaveStartJob } from '../modules/approvals/assignment';
import { feedbackHandlers } from '../modules/feedback';
import type { Job } from '../platform/jobs';

export const officeAreaHandlers = {
  feedback: feedbackHandlers,
  waiting: waitingHandlers,
  approvals: approvalHandlers,
  credit: creditHandlers,
};

export const officeAreaJobs: Job[] = [leaveStartJob];
