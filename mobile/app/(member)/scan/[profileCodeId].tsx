import { useLocalSearchParams } from 'expo-router';
import { ProfileScreen } from '@/components/profiles/ProfileScreen';

export default function ProfileRoute() {
  return <ProfileScreen {...useLocalSearchParams<{ profileCodeId: string }>()} />;
}
