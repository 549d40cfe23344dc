import { pushRoutes } from '@watchround/core/routes/push';
import { SECOND } from '@watchround/core/time';
import UnifiedPush, {
  checkPermissions,
  requestPermissions,
  subscribeDistributorMessages,
  type RegisteredPayload,
} from 'expo-unified-push';
import { Platform } from 'react-native';
import { request } from '@/lib/api/client';
import type { PushService } from '@/lib/services/pushService';
import { fetchVapidKey, sendThroughServer } from './pushServer';

const REGISTRATION_TIMEOUT_MS = 20 * SECOND;
const FIRST_API_LEVEL_WITH_PERMISSION = 33;

/** Resolves to null if the distributor refuses or does not answer. */
function requestEndpoint(vapidKey: string): Promise<RegisteredPayload | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishRequest(null), REGISTRATION_TIMEOUT_MS);
    const unsubscribe = subscribeDistributorMessages(({ action, data }) => {
      if (action === 'registered') finishRequest(data);
      if (action === 'registrationFailed') finishRequest(null);
    });
    function finishRequest(endpoint: RegisteredPayload | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(endpoint);
    }
    UnifiedPush.registerDevice(vapidKey).catch(() => finishRequest(null));
  });
}

/** The library's native service shows each notification, and a tap opens its deep link. */
export const pushTransport: PushService = {
  async register({ mayPrompt } = { mayPrompt: false }) {
    const vapidKey = await fetchVapidKey();
    if (!vapidKey) return 'unavailable';
    // The internal distributor is Google's service.
    const distributors = UnifiedPush.getDistributors().filter(({ isInternal }) => !isInternal);
    const distributor = distributors.find(({ isSaved }) => isSaved) ?? distributors[0];
    if (!distributor) return 'noDistributor';
    if (
      Number(Platform.Version) >= FIRST_API_LEVEL_WITH_PERMISSION &&
      !(await checkPermissions())
    ) {
      if (!mayPrompt) return 'off';
      if ((await requestPermissions()) !== 'granted') return 'blocked';
    }
    UnifiedPush.saveDistributor(distributor.id);
    const endpoint = await requestEndpoint(vapidKey);
    if (!endpoint) return 'off';
    await request(pushRoutes.subscribe, {
      platform: 'android',
      endpoint: endpoint.url,
      keys: { p256dh: endpoint.pubKey, auth: endpoint.auth },
    });
    return 'on';
  },

  unregister: async () => UnifiedPush.unregisterDevice(),
  onMessage: (handler) =>
    subscribeDistributorMessages(({ action }) => action === 'message' && handler({})),
  send: sendThroughServer,
};
