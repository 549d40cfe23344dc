import { checkCallJob } from '../modules/alarms/checkCalls';
import { alarmHandlers } from '../modules/alarms/handlers';
import { alarmAlertJobs, escalationJob } from '../modules/alarms/ringing';
import { emergencyCommandHandlers } from '../modules/emergencies/command';
import { emergencyHandlers } from '../modules/emergencies/handlers';
import { planHandlers } from '../modules/emergencies/plans';
import { recallJob, responderAlertJobs } from '../modules/emergencies/responders';
import { emergencyResponseHandlers } from '../modules/emergencies/response';
import { pushHandlers, pushJob } from '../modules/push';
import type { Job } from '../platform/jobs';

export const emergencyAreaHandlers = {
  alarms: alarmHandlers,
  emergencies: emergencyHandlers,
  emergencyCommand: emergencyCommandHandlers,
  emergencyResponse: emergencyResponseHandlers,
  plans: planHandlers,
  push: pushHandlers,
};

export const emergencyAreaJobs: Job[] = [
  ...Object.values(alarmAlertJobs),
  checkCallJob,
  escalationJob,
  pushJob,
  recallJob,
  ...Object.values(responderAlertJobs),
];
