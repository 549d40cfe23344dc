import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { services } from '@/lib/appServices';
import { usePermission } from '@/lib/hooks/usePermission';
import { useText } from '@/lib/hooks/useText';
import { cameraPermission, openDeviceSettings } from '@/lib/services/permissions';

const icons = { location: 'location-off', camera: 'no-photography' } as const;

/** Renders `children` once the permission is granted; otherwise requests it or links to Settings. */
export function PermissionGate({
  kind,
  children,
}: {
  kind: keyof typeof icons;
  children: ReactNode;
}) {
  const t = useText();
  const { state, requestPermission } = usePermission(
    kind === 'camera' ? cameraPermission : services.position.permission,
  );
  if (state === null) return null;
  if (state === 'granted') return children;
  const isDenied = state === 'denied';
  return (
    <EmptyState
      icon={icons[kind]}
      title={t(isDenied ? `device.blocked.${kind}` : `device.needed.${kind}`)}
      hint={t(`device.reason.${kind}`)}
    >
      {isDenied ? (
        <Button
          kind="filled"
          icon="settings"
          label={t('device.openSettings')}
          onPress={openDeviceSettings}
        />
      ) : (
        <Button kind="filled" label={t('common.continue')} onPress={requestPermission} />
      )}
    </EmptyState>
  );
}
