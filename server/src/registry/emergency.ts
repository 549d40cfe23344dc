import { alarmAlertJob, escalationJob } from '../modules/alarms/ringing';
import { pushHandlers, pushJob } from '../modules/push';
import type { Job } from '../platform/jobs';

export const emergencyAreaHandlers = { push: pushHandlers };

export const emergencyAreaJobs: Job[] = [alarmAlertJob, escalationJob, pushJob];
