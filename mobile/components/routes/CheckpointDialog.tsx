import { place, type Place } from '@watchround/core/fields';
import {
  checkpointDetails,
  checkpointMethods,
  MAX_QUESTIONS,
} from '@watchround/core/routes/patrolRoutes';
import { useFieldArray, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { CheckboxField, ChipsField } from '@/components/forms/ChoiceField';
import { FormDialog } from '@/components/forms/FormDialog';
import { LocationField } from '@/components/forms/LocationField';
import { TextField } from '@/components/forms/TextField';
import { YesNoField } from '@/components/forms/YesNoField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

const checkpointForm = checkpointDetails.omit({ lat: true, lng: true }).extend({ location: place });

type CheckpointDraft = z.input<typeof checkpointDetails>;
type CheckpointControl = Control<
  z.input<typeof checkpointForm>,
  unknown,
  z.output<typeof checkpointForm>
>;

interface Props {
  checkpoint: CheckpointDraft | undefined;
  nearbyLocations: Place[] | undefined;
  onSubmit(checkpoint: CheckpointDraft): void;
  onClose(): void;
}

function QuestionsField({ control }: { control: CheckpointControl }) {
  const t = useText();
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const label = t('routes.questionNumber', { number: index + 1 });
        return (
          <Column key={id} gap="small">
            <TextField control={control} name={`questions.${index}.text`} label={label} />
            <Row>
              <Column grow>
                <YesNoField
                  control={control}
                  name={`questions.${index}.expectedAnswer`}
                  label={t('routes.expectedAnswer')}
                />
              </Column>
              <IconButton
                icon="delete-outline"
                label={t('common.removeNamed', { name: label })}
                onPress={() => remove(index)}
              />
            </Row>
          </Column>
        );
      })}
      {fields.length < MAX_QUESTIONS && (
        <Button
          icon="add"
          label={t('routes.addQuestion')}
          onPress={() => append({ text: '', expectedAnswer: true })}
        />
      )}
    </>
  );
}

export function CheckpointDialog({ checkpoint, nearbyLocations, onSubmit, onClose }: Props) {
  const t = useText();
  const form = useSchemaForm(checkpointForm, {
    name: '',
    method: 'qr',
    questions: [],
    ...checkpoint,
    location: checkpoint && place.parse(checkpoint),
  });
  const { control } = form;
  return (
    <FormDialog
      title={t('routes.checkpoint')}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={({ location, ...details }) => onSubmit({ ...details, ...location })}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('routes.checkpointName')} />
      <ChipsField
        control={control}
        name="method"
        label={t('routes.methodQuestion')}
        options={checkpointMethods.map((value) => ({ value, label: t(`routes.method.${value}`) }))}
      />
      <LocationField
        control={control}
        name="location"
        label={t('posts.placeQuestion')}
        nearbyLocations={nearbyLocations}
      />
      <TextField
        control={control}
        name="instructions"
        label={t('routes.instructionsQuestion')}
        multiline
      />
      <CheckboxField
        control={control}
        name="isIndoor"
        label={t('routes.indoor')}
        hint={t('routes.indoorHint')}
      />
      <CheckboxField control={control} name="requiresPhoto" label={t('routes.requiresPhoto')} />
      <QuestionsField control={control} />
    </FormDialog>
  );
}
