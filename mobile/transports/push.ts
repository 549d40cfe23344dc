import type { PushService } from '@/lib/services/pushService';
import { sendThroughServer } from './pushServer';

/** Only Apple can wake a closed iPhone app, so iOS has no transport. */
export const pushTransport: PushService = {
  register: async () => 'unavailable',
  unregister: async () => {},
  onMessage: () => () => {},
  send: sendThroughServer,
};
