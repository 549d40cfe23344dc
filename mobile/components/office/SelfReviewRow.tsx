import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';

export function SelfReviewRow() {
  return <StatusRow icon="info" text={useText()('approvals.selfReviewed')} />;
}
