import type { Job } from '../platform/jobs';

export const emergencyAreaHandlers = {};

export const emergencyAreaJobs: Job[] = [];
