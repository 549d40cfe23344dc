import { fieldStaff } from '@watchround/core/roles';
import {
  approvalRequest,
  approvalRoutes,
  MAX_RECEIPTS,
  type ApprovalRequest,
} from '@watchround/core/routes/approvals';
import { approvalKinds, type ApprovalKind } from '@watchround/core/rules/approvals';
import { plusDays } from '@watchround/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { PhotosField } from '@/components/forms/PhotosField';
import { TextField } from '@/components/forms/TextField';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Card } from '@/components/ui/Card';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useHasRole, useMe } from '@/lib/hooks/useMe';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { submitWithPhotos } from '@/lib/services/photoUploads';
import { goBack } from '@/lib/utils/navigation';
import { ApprovalScreen } from './ApprovalScreen';
import { emptyExpenseLine, RequestFields } from './RequestFields';

const shiftKinds: ApprovalKind[] = ['swap', 'correction'];

interface Props {
  title: string;
  defaults: Pick<ApprovalRequest, 'details' | 'reason'>;
  onSubmit(request: ApprovalRequest): Promise<void>;
  /** Shown below the fields. */
  children?: ReactNode;
}

function RequestForm({ title, defaults: { details, reason }, onSubmit, children }: Props) {
  const t = useText();
  const hasShifts = useHasRole(fieldStaff);
  // `lines` is there from the start, for when the kind changes to an expense.
  const initialDetails = { lines: [emptyExpenseLine], ...details };
  const form = useSchemaForm(approvalRequest, {
    details: initialDetails,
    reason,
    photoIds: [],
  });
  const { control } = form;
  const kinds = approvalKinds.filter((kind) => hasShifts || !shiftKinds.includes(kind));
  return (
    <FormScreen
      title={title}
      form={form}
      submitIcon="send"
      submitLabel={t('approvals.submit')}
      onSubmit={(request) => submitWithPhotos(request.photoIds, () => onSubmit(request))}
    >
      <ChipsField
        control={control}
        name="details.kind"
        label={t('approvals.kindQuestion')}
        options={kinds.map((value) => ({ value, label: t(`approvals.kind.${value}`) }))}
      />
      <RequestFields control={control} />
      <TextField control={control} name="reason" label={t('common.reason')} multiline />
      <PhotosField
        control={control}
        name="photoIds"
        label={t('approvals.receipts')}
        maxCount={MAX_RECEIPTS}
      />
      {children}
    </FormScreen>
  );
}

export function NewRequestScreen({ details }: { details?: ApprovalRequest['details'] }) {
  const t = useText();
  const tomorrow = plusDays(useToday(), 1);
  const createApproval = useWrite(approvalRoutes.create, 'approvals.submitted');
  return (
    <RequestForm
      title={t('approvals.new')}
      defaults={{
        details: details ?? { kind: 'leave', leaveType: 'annual', from: tomorrow, to: tomorrow },
        reason: '',
      }}
      onSubmit={async (request) =>
        router.replace(`/requests/${(await createApproval(request)).id}`)
      }
    />
  );
}

/** A new request that corrects one record of `shiftId`, by default to the planned time. */
export function NewCorrectionScreen({ shiftId, type }: { shiftId: string; type: 'in' | 'out' }) {
  const t = useText();
  const query = useRead(approvalRoutes.listShiftOptions, { memberId: useMe().id });
  return (
    <QueryScreen title={t('approvals.new')} query={query}>
      {(shifts) => {
        const shift = shifts.find(({ id }) => id === shiftId);
        const plannedAt = type === 'in' ? shift?.startsAt : shift?.endsAt;
        return (
          <NewRequestScreen details={{ kind: 'correction', shiftId, type, at: plannedAt ?? '' }} />
        );
      }}
    </QueryScreen>
  );
}

/** Shows the request itself unless it was sent back to the signed-in member. */
export function EditRequestScreen({ approvalId }: { approvalId: string }) {
  const t = useText();
  const me = useMe();
  const title = t('approvals.resubmit');
  const resubmitApproval = useWrite(approvalRoutes.resubmit, 'approvals.submitted');
  return (
    <QueryScreen title={title} query={useRead(approvalRoutes.get, { approvalId })}>
      {(approval) =>
        approval.state === 'returned' && approval.requesterId === me.id ? (
          <RequestForm
            title={title}
            defaults={approval}
            onSubmit={(request) => resubmitApproval({ approvalId, ...request }).then(goBack)}
          >
            {approval.media.length > 0 && (
              <Card title={t('approvals.receiptsKept')}>
                <AttachmentList attachments={approval.media} />
              </Card>
            )}
          </RequestForm>
        ) : (
          <ApprovalScreen approvalId={approvalId} />
        )
      }
    </QueryScreen>
  );
}
