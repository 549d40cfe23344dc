import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { refreshReads } from '@/lib/api/cache';
import { services } from '@/lib/appServices';
import { onFeed } from '@/lib/services/feed';
import type { PushStatus } from '@/lib/services/pushService';

/** Null until a registration attempt has reached the server. */
export const usePushStatus = create<PushStatus | null>(() => null);

export async function registerPush(mayPrompt: boolean): Promise<void> {
  usePushStatus.setState(await services.push.register({ mayPrompt }));
}

/** Registers this device while a member is signed in, and opens tapped notifications. */
export function usePush(): void {
  useEffect(() => {
    // Browsers allow the prompt only after a click. A failure is retried at the next connection.
    const stopRegistering = onFeed(
      'ready',
      () => usePushStatus.getState() ?? registerPush(Platform.OS !== 'web').catch(() => {}),
    );
    const stopListening = services.push.onMessage(({ openedLink }) =>
      openedLink ? router.navigate(openedLink) : refreshReads(['alarms', 'emergencies', 'inbox']),
    );
    return () => {
      stopRegistering();
      stopListening();
      usePushStatus.setState(null, true);
    };
  }, []);
}
