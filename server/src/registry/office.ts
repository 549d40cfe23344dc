import { creditHandlers } from '../modules/credit/handlers';
import { approvalHandlers } from '../modules/approvals/handlers';
import { waitingHandlers } from '../modules/office/waiting';
import { leaveStartJob } from '../modules/approvals/assignment';
import { feedbackHandlers } from '../modules/feedback';
import { issueHandlers } from '../modules/issues/handlers';
import { issueMediaJob, issuePostHandlers } from '../modules/issues/thread';
import { inspectionHandlers } from '../modules/inspections/handlers';
import { checklistHandlers } from '../modules/inspections/checklists';
import { drawHandlers } from '../modules/inspections/draws';
import { evaluationHandlers } from '../modules/evaluations/handlers';
import { issueReminderJob } from '../modules/issues/reminders';
import type { Job } from '../platform/jobs';

export const officeAreaHandlers = {
  evaluations: evaluationHandlers,
  draws: drawHandlers,
  checklists: checklistHandlers,
  inspections: inspectionHandlers,
  issuePosts: issuePostHandlers,
  issues: issueHandlers,
  feedback: feedbackHandlers,
  waiting: waitingHandlers,
  approvals: approvalHandlers,
  credit: creditHandlers,
};

export const officeAreaJobs: Job[] = [issueMediaJob, issueReminderJob, leaveStartJob];
