import { useLocalSearchParams } from 'expo-router';
import { InspectionResultScreen } from '@/components/inspections/InspectionResultScreen';

export default function InspectionResultRoute() {
  return <InspectionResultScreen {...useLocalSearchParams<{ inspectionId: string }>()} />;
}
