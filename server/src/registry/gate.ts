import type { Job } from '../platform/jobs';

export const gateAreaHandlers = {};

export const gateAreaJobs: Job[] = [];
