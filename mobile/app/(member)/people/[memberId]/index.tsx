import { useLocalSearchParams } from 'expo-router';
import { MemberScreen } from '@/components/people/MemberScreen';

export default function MemberRoute() {
  return <MemberScreen {...useLocalSearchParams<{ memberId: string }>()} />;
}
