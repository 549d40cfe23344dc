import { alarmRoutes } from '../routes/alarms';
import { emergencyRoutes } from '../routes/emergencies';
import { emergencyCommandRoutes } from '../routes/emergencyCommand';
import { emergencyResponseRoutes } from '../routes/emergencyResponse';
import { planRoutes } from '../routes/plans';
import { pushRoutes } from '../routes/push';

export const emergencyApi = {
  alarms: alarmRoutes,
  emergencies: emergencyRoutes,
  emergencyCommand: emergencyCommandRoutes,
  emergencyResponse: emergencyResponseRoutes,
  plans: planRoutes,
  push: pushRoutes,
};

export type EmergencyTopic = 'alarms' | 'alerts' | 'checkCalls' | 'emergencies' | 'plans' | 'push';
