import type { api } from '@watchround/core/api';
import type { Handlers } from './platform/handlers';
import type { Job } from './platform/jobs';
import { accountAreaHandlers, accountAreaJobs } from './registry/account';
import { archiveAreaHandlers, archiveAreaJobs } from './registry/archive';
import { contractsAreaHandlers, contractsAreaJobs } from './registry/contracts';
import { dutyAreaHandlers, dutyAreaJobs } from './registry/duty';
import { emergencyAreaHandlers, emergencyAreaJobs } from './registry/emergency';
import { gateAreaHandlers, gateAreaJobs } from './registry/gate';
import { meetingsAreaHandlers, meetingsAreaJobs } from './registry/meetings';
import { officeAreaHandlers, officeAreaJobs } from './registry/office';
import { patrolAreaHandlers, patrolAreaJobs } from './registry/patrol';
import { publishingAreaHandlers, publishingAreaJobs } from './registry/publishing';
import { workforceAreaHandlers, workforceAreaJobs } from './registry/workforce';

export const handlers: { [Table in keyof typeof api]: Handlers<(typeof api)[Table]> } = {
  ...accountAreaHandlers,
  ...archiveAreaHandlers,
  ...contractsAreaHandlers,
  ...dutyAreaHandlers,
  ...emergencyAreaHandlers,
  ...gateAreaHandlers,
  ...meetingsAreaHandlers,
  ...officeAreaHandlers,
  ...patrolAreaHandlers,
  ...publishingAreaHandlers,
  ...workforceAreaHandlers,
};

export const jobs: Job[] = [
  ...accountAreaJobs,
  ...archiveAreaJobs,
  ...contractsAreaJobs,
  ...dutyAreaJobs,
  ...emergencyAreaJobs,
  ...gateAreaJobs,
  ...meetingsAreaJobs,
  ...officeAreaJobs,
  ...patrolAreaJobs,
  ...publishingAreaJobs,
  ...workforceAreaJobs,
];
