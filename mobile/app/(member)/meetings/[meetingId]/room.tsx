import { useLocalSearchParams } from 'expo-router';
import { MeetingRoomScreen } from '@/components/meetings/MeetingRoomScreen';

export default function MeetingRoomRoute() {
  return <MeetingRoomScreen {...useLocalSearchParams<{ meetingId: string }>()} />;
}
