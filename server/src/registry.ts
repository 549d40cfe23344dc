import type { api } from '@watchround/core/api';
import type { Handlers } from './platform/handlers';
import type { Job } from './platform/jobs';
import { accountAreaHandlers, accountAreaJobs } from './registry/account';
import { dutyAreaHandlers, dutyAreaJobs } from './registry/duty';
import { emergencyAreaHandlers, emergencyAreaJobs } from './registry/emergency';
import { meetingsAreaHandlers, meetingsAreaJobs } from './registry/meetings';
import { officeAreaHandlers, officeAreaJobs } from './registry/office';
import { patrolAreaHandlers, patrolAreaJobs } from './registry/patrol';

export const handlers: { [Table in keyof typeof api]: Handlers<(typeof api)[Table]> } = {
  ...accountAreaHandlers,
  ...dutyAreaHandlers,
  ...emergencyAreaHandlers,
  ...meetingsAreaHandlers,
  ...officeAreaHandlers,
  ...patrolAreaHandlers,
};

export const jobs: Job[] = [
  ...accountAreaJobs,
  ...dutyAreaJobs,
  ...emergencyAreaJobs,
  ...meetingsAreaJobs,
  ...officeAreaJobs,
  ...patrolAreaJobs,
];
