import { router } from 'expo-router';
import { PermissionGate } from '@/components/device/PermissionGate';
import { ConsentGate } from '@/components/settings/Consent';
import { HeaderButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';
import { localRun } from '@/lib/stores/dutyStore';
import { RouteChooser } from './RouteChooser';
import { RunInProgress } from './RunInProgress';
import { RunSummary } from './RunSummary';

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
        <ConsentGate>
          {!run && <RouteChooser />}
          {run && (run.endedAt ? <RunSummary run={run} /> : <RunInProgress run={run} />)}
        </ConsentGate>
      </PermissionGate>
    </Screen>
  );
}
