import { useLocalSearchParams } from 'expo-router';
import { RewardFormScreen } from '@/components/credit/RewardFormScreen';

export default function RewardFormRoute() {
  return (
    <RewardFormScreen
      {...useLocalSearchParams<{
        memberIds?: string;
        title?: string;
        sourceId?: string;
        sourceLink?: string;
      }>()}
    />
  );
}
