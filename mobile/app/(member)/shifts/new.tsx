import { useLocalSearchParams } from 'expo-router';
import { ShiftFormScreen } from '@/components/shifts/ShiftFormScreen';

export default function ShiftFormRoute() {
  return <ShiftFormScreen {...useLocalSearchParams<{ day?: string; postId?: string }>()} />;
}
