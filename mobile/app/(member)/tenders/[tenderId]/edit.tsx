import { useLocalSearchParams } from 'expo-router';
import { TenderFormScreen } from '@/components/publishing/TenderFormScreen';

export default function TenderFormRoute() {
  return <TenderFormScreen {...useLocalSearchParams<{ tenderId: string }>()} />;
}
