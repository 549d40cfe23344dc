import { pushRoutes } from '@watchround/core/routes/push';
import { request } from '@/lib/api/client';
import type { PushService } from '@/lib/services/pushService';
import { fetchVapidKey, sendThroughServer } from './pushServer';

export const pushTransport: PushService = {
  async register({ mayPrompt } = { mayPrompt: false }) {
    const applicationServerKey = await fetchVapidKey();
    if (!applicationServerKey || !('PushManager' in window)) return 'unavailable';
    const permission = mayPrompt ? await Notification.requestPermission() : Notification.permission;
    if (permission !== 'granted') return permission === 'denied' ? 'blocked' : 'off';
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey,
    });
    await request(
      pushRoutes.subscribe,
      pushRoutes.subscribe.input.parse({ platform: 'web', ...subscription.toJSON() }),
    );
    return 'on';
  },

  async unregister() {
    const registration = await navigator.serviceWorker?.getRegistration();
    await (await registration?.pushManager?.getSubscription())?.unsubscribe();
  },

  onMessage(handler) {
    const handleMessage = ({ data }: MessageEvent) => handler(data);
    navigator.serviceWorker?.addEventListener('message', handleMessage);
    return () => navigator.serviceWorker?.removeEventListener('message', handleMessage);
  },

  send: sendThroughServer,
};
