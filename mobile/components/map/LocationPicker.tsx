import type { Place } from '@watchround/core/fields';
import { postRoutes } from '@watchround/core/routes/posts';
import { datums } from '@watchround/core/rules/geo';
import { SECOND } from '@watchround/core/time';
import { useState } from 'react';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { services } from '@/lib/appServices';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { coordinatesForm } from '@/lib/schemas/coordinatesForm';
import { currentPosition } from '@/lib/services/position';
import { MapView } from './MapView';

const POSITION_TIMEOUT_MS = 15 * SECOND;

export interface LocationPickerOptions {
  /** Draws a geofence around the value. */
  radiusM?: number | null;
  /** What the map shows while there is no value. Defaults to the company's posts. */
  nearbyLocations?: Place[];
}

function CoordinatesDialog({
  onSubmit,
  onClose,
}: {
  onSubmit(location: Place): void;
  onClose(): void;
}) {
  const t = useText();
  const form = useSchemaForm(coordinatesForm, { coordinates: '', datum: 'WGS84' });
  return (
    <FormDialog
      title={t('map.paste')}
      form={form}
      submitLabel={t('map.setPlace')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="coordinates"
        label={t('map.coordinates')}
        placeholder="60.1712, 24.9441"
        autoFocus
      />
      <ChipsField
        control={form.control}
        name="datum"
        label={t('map.source')}
        hint={t('map.sourceHint')}
        options={datums.map((value) => ({ value, label: t(`map.datum.${value}`) }))}
      />
    </FormDialog>
  );
}

/** Sets a location by a tap on the map, the device's position or pasted coordinates. */
export function LocationPicker({
  value,
  radiusM,
  nearbyLocations,
  onChange,
}: LocationPickerOptions & { value: Place | undefined; onChange(location: Place): void }) {
  const t = useText();
  const dialog = useDialog();
  const posts = useRead(postRoutes.list, {}).data;
  const [fitKey, setFitKey] = useState<Place>();

  function selectAndFit({ lat, lng }: Place): void {
    onChange({ lat, lng });
    setFitKey({ lat, lng });
  }

  async function selectDevicePosition(): Promise<void> {
    if ((await services.position.permission.request()) !== 'granted')
      throw new Error(t('device.blocked.location'));
    const position = await currentPosition(POSITION_TIMEOUT_MS);
    if (!position) throw new Error(t('device.noPosition'));
    selectAndFit(position);
  }

  return (
    <Column gap="small">
      <MapView
        height={280}
        fitKey={fitKey}
        fitLocations={value ? undefined : (nearbyLocations ?? posts)}
        markers={value ? [{ id: 'value', kind: 'self', location: value }] : []}
        fences={value && radiusM ? [{ id: 'value', ...value, radiusM }] : []}
        onPress={onChange}
      />
      <Caption>
        {value ? `${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}` : t('map.tapHint')}
      </Caption>
      <Row wrap>
        <Button
          grow
          icon="my-location"
          label={t('map.usePosition')}
          onPress={selectDevicePosition}
        />
        <Button grow icon="content-paste" label={t('map.paste')} onPress={dialog.open} />
      </Row>
      {dialog.isOpen && <CoordinatesDialog onSubmit={selectAndFit} onClose={dialog.close} />}
    </Column>
  );
}
