import { useLocalSearchParams } from 'expo-router';
import { AlarmScreen } from '@/components/alarms/AlarmsScreen';

export default function AlarmRoute() {
  return <AlarmScreen {...useLocalSearchParams<{ alarmId: string }>()} />;
}
