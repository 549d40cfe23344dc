import { staffSubmissionRoutes } from '@watchround/core/routes/staff';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { PersonalDetailRows } from './EmploymentCard';

export function SubmissionReviewCard({ memberId }: { memberId: string }) {
  const t = useText();
  const formats = useFormats();
  const submission = useRead(staffSubmissionRoutes.getPending, { memberId }).data?.submission;
  const acceptSubmission = useWrite(staffSubmissionRoutes.accept, 'common.saved');
  const rejectSubmission = useWrite(staffSubmissionRoutes.reject, 'common.saved');
  if (!submission) return null;
  const staffSubmissionId = submission.id;
  return (
    <Card
      title={t('archive.submittedDetails')}
      accessory={<Caption>{formats.dateTime(submission.submittedAt)}</Caption>}
    >
      <PersonalDetailRows details={submission} />
      <Row wrap>
        <ReasonButton
          grow
          icon="undo"
          label={t('archive.reject')}
          onSubmit={(reason) => rejectSubmission({ staffSubmissionId, reason })}
        />
        <Button
          grow
          kind="filled"
          icon="check"
          label={t('archive.accept')}
          onPress={() => acceptSubmission({ staffSubmissionId })}
        />
      </Row>
    </Card>
  );
}
