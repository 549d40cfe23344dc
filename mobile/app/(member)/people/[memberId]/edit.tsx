import { useLocalSearchParams } from 'expo-router';
import { StaffFormScreen } from '@/components/people/StaffFormScreen';

export default function StaffFormRoute() {
  return <StaffFormScreen {...useLocalSearchParams<{ memberId: string }>()} />;
}
