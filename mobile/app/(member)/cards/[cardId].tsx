import { useLocalSearchParams } from 'expo-router';
import { CardScreen } from '@/components/cards/CardScreen';

export default function CardRoute() {
  return <CardScreen {...useLocalSearchParams<{ cardId: string }>()} />;
}
