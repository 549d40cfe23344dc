import { type Alarm } from '@watchround/core/routes/alarms';
import { between } from '@watchround/core/time';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

const alarmStateStyles: Record<Alarm['state'], StateLook> = {
  ringing: { text: 'alarms.state.ringing', icon: 'notifications-active', tone: 'danger' },
  acknowledged: { text: 'alarms.state.acknowledged', icon: 'check', tone: 'quiet' },
  withdrawn: { text: 'alarms.state.withdrawn', icon: 'undo', tone: 'quiet' },
};

export function AlarmCard({ alarm, ...selection }: SelectionProps & { alarm: Alarm }) {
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
