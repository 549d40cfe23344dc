import { Alert, Platform } from 'react-native';
import { onFeed } from '@/lib/services/feed';
import type { PushService } from '@/lib/services/pushService';
import { translate } from '@/lib/utils/text';

let stopAlerts: (() => void) | undefined;

function showLocalAlert(body: string): void {
  if (Platform.OS === 'web') new Notification('Watchround', { body });
  else Alert.alert('Watchround', body);
}

/** Raises a local alert for each notice on the WebSocket feed, once it is turned on in Settings. */
export const localPush: PushService = {
  async register({ mayPrompt } = { mayPrompt: false }) {
    if (!mayPrompt) return stopAlerts ? 'on' : 'off';
    if (Platform.OS === 'web' && (await Notification.requestPermission()) !== 'granted')
      return 'blocked';
    stopAlerts ??= onFeed('notice', ({ notice }) =>
      showLocalAlert(translate(notice.text, notice.params)),
    );
    return 'on';
  },
  async unregister() {
    stopAlerts?.();
    stopAlerts = undefined;
  },
  onMessage: (handler) => onFeed('notice', () => handler({})),
  send: async (_topic, { body }) => showLocalAlert(body),
};
