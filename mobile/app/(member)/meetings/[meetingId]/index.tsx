import { useLocalSearchParams } from 'expo-router';
import { MeetingScreen } from '@/components/meetings/MeetingScreen';

export default function MeetingRoute() {
  return <MeetingScreen {...useLocalSearchParams<{ meetingId: string }>()} />;
}
