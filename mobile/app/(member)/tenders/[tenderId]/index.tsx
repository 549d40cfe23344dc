import { useLocalSearchParams } from 'expo-router';
import { TenderScreen } from '@/components/publishing/TenderScreen';

export default function TenderRoute() {
  return <TenderScreen {...useLocalSearchParams<{ tenderId: string }>()} />;
}
