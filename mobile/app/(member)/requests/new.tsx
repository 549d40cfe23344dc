import { useLocalSearchParams } from 'expo-router';
import { NewCorrectionScreen, NewRequestScreen } from '@/components/approvals/RequestFormScreen';

export default function NewRequestRoute() {
  const { shiftId, type } = useLocalSearchParams<{ shiftId?: string; type?: 'in' | 'out' }>();
  return shiftId && type ? (
    <NewCorrectionScreen shiftId={shiftId} type={type} />
  ) : (
    <NewRequestScreen />
  );
}
