import { because, text } from '@watchround/core/fields';
import { datums, parseCoordinates } from '@watchround/core/rules/geo';
import { z } from 'zod';

export const coordinatesForm = z
  .object({ coordinates: text(100), datum: z.enum(datums) })
  .refine(
    ({ coordinates, datum }) => parseCoordinates(coordinates, datum),
    because('map.badCoordinates', 'coordinates'),
  )
  .transform(({ coordinates, datum }) => parseCoordinates(coordinates, datum)!);
