import { useLocalSearchParams } from 'expo-router';
import { FeedbackScreen } from '@/components/feedback/FeedbackScreen';

export default function FeedbackRoute() {
  return <FeedbackScreen {...useLocalSearchParams<{ feedbackId: string }>()} />;
}
