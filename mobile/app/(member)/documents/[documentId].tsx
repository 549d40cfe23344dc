import { useLocalSearchParams } from 'expo-router';
import { DocumentScreen } from '@/components/archive/DocumentScreen';

export default function DocumentRoute() {
  return <DocumentScreen {...useLocalSearchParams<{ documentId: string }>()} />;
}
