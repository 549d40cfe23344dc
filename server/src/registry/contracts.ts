import { idNumberHandlers } from '../modules/idNumbers';
import type { Job } from '../platform/jobs';

export const contractsAreaHandlers = { idNumbers: idNumberHandlers };

export const contractsAreaJobs: Job[] = [];
