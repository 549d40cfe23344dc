import { router } from 'expo-router';
import { PermissionGate } from '@/components/device/PermissionGate';
import { ConsentGate } from '@/components/settings/Consent';
import { HeaderButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';
import { localRun } from '@/lib/stores/dutyStore';
import { ActiveRun } from './ActiveRun';
import { RouteChooser } from './RouteChooser';

export function PatrolScreen() {
  const t = useText();
  const run = localRun.useValue();
  return (
    <Screen
      title={t('patrol.title')}
      layout="fill"
      actions={
        <HeaderButton
          icon="history"
          label={t('patrol.runs')}
          onPress={() => router.push('/runs')}
        />
      }
    >
      <PermissionGate kind="location">
        <ConsentGate>{run ? <ActiveRun run={run} /> : <RouteChooser />}</ConsentGate>
      </PermissionGate>
    </Screen>
  );
}
