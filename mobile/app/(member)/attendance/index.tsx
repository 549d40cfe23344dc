import { useLocalSearchParams } from 'expo-router';
import { AttendanceListScreen } from '@/components/attendance/AttendanceListScreen';

export default function AttendanceListRoute() {
  return <AttendanceListScreen {...useLocalSearchParams<{ day?: string; flagged?: string }>()} />;
}
