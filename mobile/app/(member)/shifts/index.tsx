import { useLocalSearchParams } from 'expo-router';
import { ShiftsScreen } from '@/components/shifts/ShiftsScreen';

export default function ShiftsRoute() {
  return (
    <ShiftsScreen {...useLocalSearchParams<{ tab?: string; day?: string; postId?: string }>()} />
  );
}
