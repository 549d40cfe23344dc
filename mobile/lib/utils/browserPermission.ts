import type { Permission } from '@/lib/appServices';

/** A browser asks its question when the device is first used, which is what `provoke` does. */
export function browserPermission(
  name: PermissionName,
  provoke: () => Promise<unknown>,
): Permission {
  return {
    async check() {
      const { state } = await navigator.permissions.query({ name });
      return state === 'prompt' ? 'undetermined' : state;
    },
    request: () =>
      provoke().then(
        () => 'granted',
        () => 'denied',
      ),
  };
}
