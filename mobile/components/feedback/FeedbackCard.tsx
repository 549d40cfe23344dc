import type { Feedback } from '@watchround/core/routes/feedback';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

const feedbackStateStyles: Record<Feedback['state'], StateLook> = {
  pending: { text: 'feedback.state.pending', icon: 'hourglass-empty', tone: 'outline' },
  upheld: { text: 'feedback.state.upheld', icon: 'check', tone: 'solid' },
  dismissed: { text: 'feedback.state.dismissed', icon: 'close', tone: 'quiet' },
};

export function FeedbackCard({ feedback, ...selection }: SelectionProps & { feedback: Feedback }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      icon={feedback.kind === 'praise' ? 'thumb-up' : 'thumb-down'}
      title={feedback.memberName}
      details={[t(`feedback.kind.${feedback.kind}`), formats.dateTime(feedback.createdAt)]}
      accessory={<StatePill state={feedbackStateStyles[feedback.state]} />}
      {...selection}
    >
      <Text numberOfLines={selection.onPress && 2}>{feedback.text}</Text>
    </ListCard>
  );
}
