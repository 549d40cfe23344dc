import { approvalRoutes, type FullApproval } from '@watchround/core/routes/approvals';
import { router } from 'expo-router';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function DecisionButtons({ approval }: { approval: FullApproval }) {
  const t = useText();
  const isOwn = approval.requesterId === useMe().id;
  const decideApproval = useWrite(approvalRoutes.decide, 'approvals.decided');
  const key = { approvalId: approval.id, version: approval.version };
  const isColleagueStep = approval.steps[approval.stepIndex]?.role === 'colleague';
  return (
    <>
      {!isOwn && (
        <Row>
          <ReasonButton
            grow
            icon="undo"
            label={t('approvals.sendBack')}
            onSubmit={(comment) => decideApproval({ ...key, decision: 'returned', comment })}
          />
          <ReasonButton
            grow
            icon="close"
            label={t('approvals.reject')}
            onSubmit={(comment) => decideApproval({ ...key, decision: 'rejected', comment })}
          />
        </Row>
      )}
      <ReasonButton
        kind="main"
        icon="check"
        label={t(isColleagueStep ? 'approvals.agree' : 'approvals.approve')}
        question={t('approvals.comment')}
        isOptional={!isOwn}
        onSubmit={(comment) => decideApproval({ ...key, decision: 'approved', comment })}
      />
    </>
  );
}

export function RequesterButtons({
  approval: { id: approvalId, state, canDecide },
}: {
  approval: FullApproval;
}) {
  const t = useText();
  const withdrawApproval = useWrite(approvalRoutes.withdraw);
  const remindApprover = useWrite(approvalRoutes.remind, 'approvals.reminded');

  return (
    <>
      <Row>
        <ConfirmButton
          grow
          icon="block"
          label={t('approvals.withdraw')}
          question={{ text: t('approvals.withdrawText') }}
          onConfirm={() => withdrawApproval({ approvalId })}
        />
        {state === 'pending' && !canDecide && (
          <Button
            grow
            icon="notifications"
            label={t('approvals.remind')}
            onPress={() => remindApprover({ approvalId })}
          />
        )}
      </Row>
      {state === 'returned' && (
        <Button
          kind="main"
          icon="edit"
          label={t('approvals.resubmit')}
          onPress={() => router.push(`/requests/${approvalId}/edit`)}
        />
      )}
    </>
  );
}
