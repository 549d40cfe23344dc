import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

/** What the server itself reads. Adapters' settings are added in `main.ts`. */
export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  PHONE_REGION: z
    .custom<CountryCode>(
      (code) => isSupportedCountry(String(code)),
      'must be a country code such as CN',
    )
    .default('CN'),
  TURN_URLS: z
    .string()
    .transform((urls) => urls.split(',').map((url) => url.trim()))
    .pipe(z.array(z.string().regex(/^turns?:/, 'must start with turn: or turns:')))
    .optional(),
  TURN_SECRET: z.string().optional(),
  TURN_RELAY_ONLY: z.stringbool().default(false),
  MEDIAMTX_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  MEDIAMTX_HLS_URL: z.url({ protocol: /^https?$/ }).optional(),
  MEDIAMTX_PUBLISH_URL: z.url({ protocol: /^rtsps?$/ }).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Optional settings that must be given together. */
const settingGroups = [
  ['TURN_URLS', 'TURN_SECRET'],
  ['MEDIAMTX_API_URL', 'MEDIAMTX_HLS_URL', 'MEDIAMTX_PUBLISH_URL'],
];

export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  const missingNames = settingGroups
    .filter((names) => names.some((name) => name in given))
    .flat()
    .filter((name) => !(name in given));
  if (result.success && missingNames.length === 0) return result.data;
  const problems = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error([...problems, ...missingNames.map((name) => `${name} is not set`)].join('\n'));
}
