import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Permission, PermissionState } from '@/lib/appServices';

/** `state` is null until the first check, and is checked again when the app returns from Settings. */
export function usePermission(permission: Permission): {
  state: PermissionState | null;
  requestPermission(): Promise<PermissionState>;
} {
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    const checkPermission = () => void permission.check().then(setState);
    checkPermission();
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'active' && checkPermission(),
    );
    return () => subscription.remove();
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const result = await permission.request();
    setState(result);
    return result;
  }, [permission]);

  return { state, requestPermission };
}
