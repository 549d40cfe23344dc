import { alarmRoutes } from '@watchround/core/routes/alarms';
import { router } from 'expo-router';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AlarmCard } from './AlarmCard';
import { AlarmScreen } from './AlarmScreen';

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
