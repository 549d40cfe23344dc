import { place, type Place } from '@watchround/core/fields';
import { routeDetails } from '@watchround/core/routes/patrolRoutes';
import type { z } from 'zod';
import { FormDialog } from '@/components/forms/FormDialog';
import { LocationField } from '@/components/forms/LocationField';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

const checkpointSchema = routeDetails.shape.checkpoints.element;
const checkpointForm = checkpointSchema.omit({ lat: true, lng: true }).extend({ location: place });
type CheckpointDraft = z.input<typeof checkpointSchema>;

interface Props {
  checkpoint: CheckpointDraft | undefined;
  nearbyLocations: Place[] | undefined;
  onSubmit(checkpoint: CheckpointDraft): void;
  onClose(): void;
}

export function CheckpointDialog({ checkpoint, nearbyLocations, onSubmit, onClose }: Props) {
  const t = useText();
  const form = useSchemaForm(checkpointForm, {
    name: '',
    ...checkpoint,
    location: checkpoint && place.parse(checkpoint),
  });
  return (
    <FormDialog
      title={t('routes.checkpoint')}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={({ location, ...details }) => onSubmit({ ...details, ...location })}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('routes.checkpointName')} />
      <LocationField
        control={form.control}
        name="location"
        label={t('posts.placeQuestion')}
        nearbyLocations={nearbyLocations}
      />
    </FormDialog>
  );
}
