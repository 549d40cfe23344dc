import { useCallback, useEffect, useState } from 'react';
import type { Permission, PermissionState } from '@/lib/appServices';
import { onForeground } from '@/lib/utils/appState';

/** `state` is null until the first check, and is checked again when the app returns from Settings. */
export function usePermission(permission: Permission): {
  state: PermissionState | null;
  requestPermission(): Promise<PermissionState>;
} {
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    const checkPermission = () => void permission.check().then(setState);
    checkPermission();
    return onForeground(checkPermission);
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const result = await permission.request();
    setState(result);
    return result;
  }, [permission]);

  return { state, requestPermission };
}
