import type { Job } from '../platform/jobs';

export const meetingsAreaHandlers = {};

export const meetingsAreaJobs: Job[] = [];
