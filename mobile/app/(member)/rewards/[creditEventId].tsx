import { useLocalSearchParams } from 'expo-router';
import { CreditEventScreen } from '@/components/credit/CreditEventScreen';

export default function CreditEventRoute() {
  return <CreditEventScreen {...useLocalSearchParams<{ creditEventId: string }>()} />;
}
