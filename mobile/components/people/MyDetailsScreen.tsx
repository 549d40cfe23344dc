import type { StaffRecord } from '@watchround/core/routes/members';
import { staffSubmissionRoutes, type StaffSubmission } from '@watchround/core/routes/staff';
import { FormProvider } from 'react-hook-form';
import { FormDialog } from '@/components/forms/FormDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { EmploymentCard, PersonalDetailRows } from './EmploymentCard';
import { PersonalFields, toPersonalValues } from './PersonalFields';

function SubmissionDialog({
  details,
  onClose,
}: {
  details: StaffRecord | StaffSubmission;
  onClose(): void;
}) {
  const t = useText();
  const form = useSchemaForm(staffSubmissionRoutes.submit.input, toPersonalValues(details));
  const submitDetails = useWrite(staffSubmissionRoutes.submit, 'archive.submitted');
  return (
    <FormDialog
      title={t('archive.updateMyDetails')}
      form={form}
      submitLabel={t('archive.submit')}
      onSubmit={submitDetails}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PersonalFields idLastFour={details.idLastFour} />
      </FormProvider>
    </FormDialog>
  );
}

export function MyDetailsScreen() {
  const t = useText();
  const dialog = useDialog();
  const query = useRead(staffSubmissionRoutes.getOwn, {});
  const openSubmission =
    query.data?.submission?.state === 'accepted' ? null : query.data?.submission;
  return (
    <Screen
      title={t('archive.myDetails')}
      footer={
        query.data && (
          <Button
            kind="main"
            icon="edit"
            label={t('archive.updateMyDetails')}
            onPress={dialog.open}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ record }) => (
          <>
            {openSubmission && (
              <Card title={t(`archive.submission.${openSubmission.state}`)}>
                <DetailRow label={t('common.reason')} value={openSubmission.rejectionReason} />
                <PersonalDetailRows details={openSubmission} />
              </Card>
            )}
            <EmploymentCard record={record} />
            <Caption>{t('archive.myDetailsHint')}</Caption>
            {dialog.isOpen && (
              <SubmissionDialog details={openSubmission ?? record} onClose={dialog.close} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
