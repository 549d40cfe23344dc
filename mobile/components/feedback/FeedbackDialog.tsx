import {
  feedbackDetails,
  feedbackKinds,
  type FeedbackDetails,
} from '@watchround/core/routes/feedback';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

interface Props {
  /** The guard whom the feedback is about. */
  memberName: string;
  onSubmit(details: FeedbackDetails): unknown;
  onClose(): void;
}

export function FeedbackDialog({ memberName, onSubmit, onClose }: Props) {
  const t = useText();
  const form = useSchemaForm(feedbackDetails, { text: '' });
  return (
    <FormDialog
      title={t('feedback.give')}
      form={form}
      submitLabel={t('feedback.send')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="kind"
        label={t('feedback.kindQuestion', { name: memberName })}
        options={feedbackKinds.map((value) => ({ value, label: t(`feedback.kind.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('feedback.textQuestion')}
        hint={t('feedback.privacyHint')}
        multiline
      />
    </FormDialog>
  );
}
