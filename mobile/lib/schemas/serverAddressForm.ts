import { because } from '@watchround/core/fields';
import { z } from 'zod';

export const serverAddressForm = z.object({
  serverUrl: z
    .string()
    .trim()
    .min(1)
    .transform((value) => (/^https?:\/\//i.test(value) ? value : `https://${value}`))
    .pipe(z.url(because('auth.badServer')))
    .transform((value) => new URL(value).origin),
});
