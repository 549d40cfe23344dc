import type { Job } from '../platform/jobs';

export const publishingAreaHandlers = {};

export const publishingAreaJobs: Job[] = [];
