import { useLocalSearchParams } from 'expo-router';
import { RecordScreen } from '@/components/credit/RecordScreen';

export default function RecordRoute() {
  return <RecordScreen {...useLocalSearchParams<{ memberId: string }>()} />;
}
