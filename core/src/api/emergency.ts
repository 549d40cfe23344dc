import { pushRoutes } from '../routes/push';

export const emergencyApi = { push: pushRoutes };

export type EmergencyTopic = 'alarms' | 'alerts' | 'checkCalls' | 'emergencies' | 'plans' | 'push';
