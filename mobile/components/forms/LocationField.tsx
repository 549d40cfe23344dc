import type { FieldValues } from 'react-hook-form';
import { LocationPicker, type LocationPickerOptions } from '@/components/map/LocationPicker';
import { Field, type FieldProps } from './Field';

export function LocationField<Values extends FieldValues, Parsed>({
  radiusM,
  nearbyLocations,
  ...props
}: FieldProps<Values, Parsed> & LocationPickerOptions) {
  return (
    <Field {...props}>
      {({ value, onChange }) => (
        <LocationPicker
          radiusM={radiusM}
          nearbyLocations={nearbyLocations}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
