import { alarmRoutes } from '@watchround/core/routes/alarms';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AlarmCard } from './AlarmCard';
import { AlertAttemptsCard } from './AlertAttemptsCard';

export function AlarmScreen({ alarmId }: { alarmId: string }) {
  const t = useText();
  return (
    <Screen
      title={t('alarms.record')}
      footer={
        <Button
          kind="main"
          icon="report"
          label={t('alarms.openIncident')}
          onPress={() => router.push(`/incidents/${alarmId}`)}
        />
      }
    >
      <QueryView query={useRead(alarmRoutes.get, { alarmId })}>
        {(alarm) => (
          <>
            <AlarmCard alarm={alarm} />
            <AlertAttemptsCard attempts={alarm.attempts} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
