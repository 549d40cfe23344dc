import { alarmRoutes, type Alarm } from '@watchround/core/routes/alarms';
import { between } from '@watchround/core/time';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { StatePill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AlertAttemptsCard } from './AlertAttemptsCard';

const alarmStateStyles: Record<Alarm['state'], StateLook> = {
  ringing: { text: 'alarms.state.ringing', icon: 'notifications-active', tone: 'danger' },
  acknowledged: { text: 'alarms.state.acknowledged', icon: 'check', tone: 'quiet' },
  withdrawn: { text: 'alarms.state.withdrawn', icon: 'undo', tone: 'quiet' },
};

function AlarmCard({ alarm, ...selection }: SelectionProps & { alarm: Alarm }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      title={t(`alarms.kind.${alarm.kind}`)}
      details={[alarm.memberName, alarm.postName, formats.dateTime(alarm.raisedAt)]}
      accessory={<StatePill state={alarmStateStyles[alarm.state]} />}
      {...selection}
    >
      {!!alarm.acknowledgedAt && (
        <Text>
          {t('alarms.acknowledgedBy', { name: alarm.acknowledgerName ?? '' })} ·{' '}
          {formats.duration(between(alarm.raisedAt, alarm.acknowledgedAt))}
        </Text>
      )}
    </ListCard>
  );
}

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

export function AlarmsScreen() {
  const t = useText();
  return (
    <ListDetailScreen
      title={t('alarms.title')}
      basePath="/alarms"
      actions={
        <HeaderButton
          icon="tune"
          label={t('alarms.settings')}
          onPress={() => router.push('/alarms/settings')}
        />
      }
      query={usePages(alarmRoutes.list, {})}
      empty={{
        icon: 'notifications-active',
        title: t('alarms.empty'),
        hint: t('alarms.emptyHint'),
      }}
      renderItem={(alarm, selection) => <AlarmCard alarm={alarm} {...selection} />}
      renderDetail={(id) => <AlarmScreen alarmId={id} />}
    />
  );
}
