import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { refreshReads } from '@/lib/api/cache';
import { services } from '@/lib/appServices';
import { onFeed } from '@/lib/services/feed';
import type { PushStatus } from '@/lib/services/pushService';
import { onForeground } from '@/lib/utils/appState';
import { createSerialQueue } from '@/lib/utils/serialQueue';

/** Null until a registration attempt has reached the server. */
export const usePushStatus = create<PushStatus | null>(() => null);

const runSerially = createSerialQueue();

async function updateRegistration(mayPrompt: boolean): Promise<void> {
  const previousStatus = usePushStatus.getState();
  if (previousStatus === 'on' || previousStatus === 'unavailable') return;
  const status = await services.push.register({ mayPrompt });
  // Without a prompt, Android reports a denied permission as `off`.
  if (previousStatus !== 'blocked' || status !== 'off') usePushStatus.setState(status);
}

export const enablePush = (): Promise<void> => runSerially(() => updateRegistration(true));

/** Prompts only at the first attempt, and never in a browser, which requires a click for that. */
function registerInBackground(): void {
  runSerially(() =>
    updateRegistration(Platform.OS !== 'web' && usePushStatus.getState() === null),
  ).catch(() => {
    // The next connection retries.
  });
}

/** Registers this device while a member is signed in, and opens tapped notifications. */
export function usePush(): void {
  useEffect(() => {
    registerInBackground();
    const unsubscribers = [
      onFeed('ready', registerInBackground),
      // The user may have granted the permission or installed a distributor.
      onForeground(registerInBackground),
      services.push.onMessage(({ openedLink }) =>
        openedLink ? router.navigate(openedLink) : refreshReads(['alarms', 'emergencies', 'inbox']),
      ),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      usePushStatus.setState(null, true);
    };
  }, []);
}
