import { useLocalSearchParams } from 'expo-router';
import { InspectionScreen } from '@/components/inspections/InspectionScreen';

export default function InspectionRoute() {
  return <InspectionScreen {...useLocalSearchParams<{ inspectionId: string }>()} />;
}
