import {
  patrolRouteRoutes,
  routeDetails,
  type PatrolRoute,
} from '@watchround/core/routes/patrolRoutes';
import { postRoutes } from '@watchround/core/routes/posts';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { FieldError } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { listShapeLocations } from '@/components/map/shapes';
import { RouteMap } from '@/components/patrol/RouteMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { CheckpointDialog } from './CheckpointDialog';

type RouteControl = Control<z.input<typeof routeDetails>, unknown, z.output<typeof routeDetails>>;

function CheckpointsField({ control }: { control: RouteControl }) {
  const t = useText();
  const { fields, update, swap, remove } = useFieldArray({
    control,
    name: 'checkpoints',
    keyName: 'key',
  });
  const error = useFormState({ control }).errors.checkpoints;
  const postId = useWatch({ control, name: 'postId' });
  const post = useRead(postRoutes.list, {}).data?.find(({ id }) => id === postId);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <Card title={t('routes.checkpoints')}>
      {fields.length > 0 && <RouteMap points={fields} />}
      {fields.map(({ key, name }, index) => (
        <Row key={key} gap="none">
          <Text grow>
            {index + 1}. {name}
          </Text>
          <IconButton
            icon="arrow-upward"
            label={t('routes.moveUp', { name })}
            disabled={index === 0}
            onPress={() => swap(index, index - 1)}
          />
          <IconButton
            icon="edit"
            label={t('common.editNamed', { name })}
            onPress={() => setEditedIndex(index)}
          />
          <IconButton
            icon="close"
            label={t('common.removeNamed', { name })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Button
        icon="add-location-alt"
        label={t('routes.addCheckpoint')}
        onPress={() => setEditedIndex(fields.length)}
      />
      <FieldError message={error?.message ?? error?.root?.message} />
      {editedIndex !== null && (
        <CheckpointDialog
          checkpoint={fields[editedIndex]}
          nearbyLocations={post && listShapeLocations({ fences: [post] })}
          onSubmit={(checkpoint) => update(editedIndex, checkpoint)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}

export function RouteFormScreen({ route }: { route?: PatrolRoute }) {
  const t = useText();
  const createRoute = useWrite(patrolRouteRoutes.create, 'common.saved');
  const updateRoute = useWrite(patrolRouteRoutes.update, 'common.saved');
  const form = useSchemaForm(routeDetails, route ?? { name: '', postId: '', checkpoints: [] });
  return (
    <FormScreen
      title={t(route ? 'routes.edit' : 'routes.new')}
      form={form}
      onSubmit={(values) =>
        (route ? updateRoute({ ...values, routeId: route.id }) : createRoute(values)).then(goBack)
      }
    >
      <TextField control={form.control} name="name" label={t('routes.nameQuestion')} />
      <PostField control={form.control} name="postId" label={t('posts.which')} />
      <CheckpointsField control={form.control} />
    </FormScreen>
  );
}

export function EditRouteScreen({ routeId }: { routeId: string }) {
  const t = useText();
  return (
    <QueryScreen title={t('routes.edit')} query={useRead(patrolRouteRoutes.get, { routeId })}>
      {(route) => <RouteFormScreen route={route} />}
    </QueryScreen>
  );
}
