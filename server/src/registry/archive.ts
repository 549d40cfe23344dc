import type { Job } from '../platform/jobs';

export const archiveAreaHandlers = {};

export const archiveAreaJobs: Job[] = [];
