import { useLocalSearchParams } from 'expo-router';
import { EditMeetingScreen } from '@/components/meetings/MeetingFormScreen';

export default function EditMeetingRoute() {
  return <EditMeetingScreen {...useLocalSearchParams<{ meetingId: string }>()} />;
}
