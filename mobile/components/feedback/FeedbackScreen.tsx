import { feedbackRoutes } from '@watchround/core/routes/feedback';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { SelfReviewRow } from '@/components/office/SelfReviewRow';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { FeedbackCard } from './FeedbackCard';

function ReviewButtons({ feedbackId }: { feedbackId: string }) {
  const t = useText();
  const decideFeedback = useWrite(feedbackRoutes.decide, 'approvals.decided');
  return (
    <>
      <ReasonButton
        icon="close"
        label={t('feedback.dismiss')}
        onSubmit={(summary) => decideFeedback({ feedbackId, decision: 'dismissed', summary })}
      />
      <ReasonButton
        kind="main"
        icon="check"
        label={t('feedback.uphold')}
        question={t('feedback.summary')}
        hint={t('feedback.summaryHint')}
        onSubmit={(summary) => decideFeedback({ feedbackId, decision: 'upheld', summary })}
      />
    </>
  );
}

export function FeedbackScreen({ feedbackId }: { feedbackId: string }) {
  const t = useText();
  const query = useRead(feedbackRoutes.get, { feedbackId });
  return (
    <Screen
      title={t('feedback.title')}
      footer={query.data?.canDecide && <ReviewButtons feedbackId={feedbackId} />}
    >
      <QueryView query={query}>
        {(feedback) => (
          <>
            <FeedbackCard feedback={feedback} />
            {feedback.isSelfReviewed && <SelfReviewRow />}
            <Card>
              <DetailRow label={t('feedback.author')} value={feedback.authorName} />
              <DetailRow label={t('feedback.reviewer')} value={feedback.reviewerName} />
              <DetailRow label={t('feedback.summary')} value={feedback.summary} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
