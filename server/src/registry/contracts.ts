import type { Job } from '../platform/jobs';

export const contractsAreaHandlers = {};

export const contractsAreaJobs: Job[] = [];
