import { pushRoutes } from '@watchround/core/routes/push';
import { request } from '@/lib/api/client';
import type { PushService } from '@/lib/services/pushService';

/** Null if the operator has allowed no push host. */
export const fetchVapidKey = async (): Promise<string | null> =>
  (await request(pushRoutes.getSettings, {})).publicKey;

export const sendThroughServer: PushService['send'] = (topic, { body }) =>
  request(pushRoutes.send, { topic, body });
