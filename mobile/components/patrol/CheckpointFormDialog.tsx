import type { Checkpoint } from '@watchround/core/routes/patrolRoutes';
import { scanDetails } from '@watchround/core/routes/runs';
import { listFailedQuestions } from '@watchround/core/rules/checkpoint';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog } from '@/components/forms/FormDialog';
import { PhotosField } from '@/components/forms/PhotosField';
import { TextField } from '@/components/forms/TextField';
import { YesNoField } from '@/components/forms/YesNoField';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

export interface CheckpointAnswers {
  answers: boolean[];
  photoId: string | null;
  note: string;
}

const createSchema = ({ requiresPhoto }: Checkpoint) =>
  z.object({
    questions: z.array(z.object({ answer: z.boolean() })),
    photoIds: z.array(z.uuid()).min(requiresPhoto ? 1 : 0),
    note: scanDetails.shape.note,
  });

/** Collects a checkpoint's answers and photo. */
export function CheckpointFormDialog({
  checkpoint,
  onSubmit,
  onClose,
}: {
  checkpoint: Checkpoint;
  onSubmit(values: CheckpointAnswers): unknown;
  onClose(): void;
}) {
  const t = useText();
  const form = useSchemaForm(createSchema(checkpoint), {
    questions: checkpoint.questions.map(() => ({})),
    photoIds: [],
    note: '',
  });
  const { control } = form;
  const answers = useWatch({ control, name: 'questions' }).map(({ answer }) => answer);
  const hasFailedAnswer = listFailedQuestions(checkpoint, answers).length > 0;
  return (
    <FormDialog
      title={checkpoint.name}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={({ photoIds, note }) => onSubmit({ answers, photoId: photoIds[0] ?? null, note })}
      onClose={onClose}
    >
      {!!checkpoint.instructions && <Text>{checkpoint.instructions}</Text>}
      {checkpoint.questions.map(({ text }, index) => (
        <YesNoField key={index} control={control} name={`questions.${index}.answer`} label={text} />
      ))}
      {hasFailedAnswer && (
        <TextField
          control={control}
          name="note"
          label={t('incidents.noteQuestion')}
          hint={t('patrol.failedAnswerHint')}
          multiline
        />
      )}
      {(checkpoint.requiresPhoto || hasFailedAnswer) && (
        <PhotosField
          control={control}
          name="photoIds"
          label={t(checkpoint.requiresPhoto ? 'routes.requiresPhoto' : 'media.kind.photo')}
          maxCount={1}
        />
      )}
    </FormDialog>
  );
}
