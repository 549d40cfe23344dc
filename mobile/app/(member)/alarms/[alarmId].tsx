import { useLocalSearchParams } from 'expo-router';
import { AlarmScreen } from '@/components/alarms/AlarmScreen';

export default function AlarmRoute() {
  return <AlarmScreen {...useLocalSearchParams<{ alarmId: string }>()} />;
}
