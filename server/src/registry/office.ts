import { creditHandlers } from '../modules/credit';
import type { Job } from '../platform/jobs';

export const officeAreaHandlers = {
  credit: creditHandlers,
};

export const officeAreaJobs: Job[] = [];
