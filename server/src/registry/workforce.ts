import type { Job } from '../platform/jobs';

export const workforceAreaHandlers = {};

export const workforceAreaJobs: Job[] = [];
