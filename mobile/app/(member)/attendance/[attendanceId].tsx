import { useLocalSearchParams } from 'expo-router';
import { AttendanceScreen } from '@/components/attendance/AttendanceScreen';

export default function AttendanceRoute() {
  return <AttendanceScreen {...useLocalSearchParams<{ attendanceId: string }>()} />;
}
