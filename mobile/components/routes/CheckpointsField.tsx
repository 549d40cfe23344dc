import type { Place } from '@watchround/core/fields';
import { routeDetails } from '@watchround/core/routes/patrolRoutes';
import { postRoutes } from '@watchround/core/routes/posts';
import { SECOND } from '@watchround/core/time';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { FieldError } from '@/components/forms/Field';
import { listShapeLocations } from '@/components/map/shapes';
import { RouteMap } from '@/components/patrol/RouteMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { services } from '@/lib/appServices';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { currentPosition } from '@/lib/services/position';
import { CheckpointDialog } from './CheckpointDialog';

const POSITION_TIMEOUT_MS = 15 * SECOND;

type RouteValues = z.input<typeof routeDetails>;

export function CheckpointsField({
  control,
}: {
  control: Control<RouteValues, unknown, z.output<typeof routeDetails>>;
}) {
  const t = useText();
  const isDesktop = useIsDesktop();
  const { fields, update, swap, remove } = useFieldArray({
    control,
    name: 'checkpoints',
    keyName: 'key',
  });
  const error = useFormState({ control }).errors.checkpoints;
  const postId = useWatch({ control, name: 'postId' });
  const post = useRead(postRoutes.list, {}).data?.find(({ id }) => id === postId);
  const [edited, setEdited] = useState<{
    index: number;
    checkpoint?: RouteValues['checkpoints'][number];
  }>();

  const addAtLocation = ({ lat, lng }: Place) =>
    setEdited({ index: fields.length, checkpoint: { name: '', lat, lng } });

  async function addAtDevicePosition(): Promise<void> {
    const isGranted = (await services.position.permission.request()) === 'granted';
    const position = await currentPosition(POSITION_TIMEOUT_MS);
    if (!position) throw new Error(t(isGranted ? 'device.noPosition' : 'device.blocked.location'));
    addAtLocation(position);
  }

  return (
    <Card title={t('routes.checkpoints')}>
      {post && (
        <>
          <RouteMap
            key={post.id}
            points={fields}
            fence={post}
            height={isDesktop ? 420 : 320}
            onPress={addAtLocation}
          />
          <Caption>{t('routes.addHint')}</Caption>
        </>
      )}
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
            onPress={() => setEdited({ index, checkpoint: fields[index] })}
          />
          <IconButton
            icon="close"
            label={t('routes.retire', { name })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Row wrap>
        <Button grow icon="my-location" label={t('routes.addHere')} onPress={addAtDevicePosition} />
        <Button
          grow
          icon="add-location-alt"
          label={t('routes.addCheckpoint')}
          onPress={() => setEdited({ index: fields.length })}
        />
      </Row>
      <FieldError message={error?.message ?? error?.root?.message} />
      {edited && (
        <CheckpointDialog
          checkpoint={edited.checkpoint}
          nearbyLocations={post && listShapeLocations({ fences: [post] })}
          onSubmit={(checkpoint) => update(edited.index, checkpoint)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Card>
  );
}
