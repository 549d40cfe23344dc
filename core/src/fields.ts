import { z } from 'zod';
import type { TextKey } from './translate';

/** Names the text of a custom check. */
export const because = (key: TextKey, field?: string) => ({
  error: key,
  ...(field && { path: [field] }),
});

export const id = z.uuid();

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value: string) => !/[\0\ud800-\udfff]/u.test(value);
const trimmed = (max: number) =>
  z.string().trim().max(max).refine(isStorable, because('field.invalid'));

export const text = (max: number) => trimmed(max).min(1);
export const optionalText = (max: number) => trimmed(max).default('');

export const reason = text(1000);

/** A code as people type it: full-width characters, spaces, dashes and letter case don't matter. */
export const typedCode = z
  .string()
  .max(64)
  .refine(isStorable, because('field.invalid'))
  .overwrite((value) => value.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase());

const isPlausible = (value: string) => value >= '1900' && value < '2200';

// Skipping `Date` for these saves a sixth of the CPU time of track ingest.
const isNormalizedInstant = (value: string) => value.length === 24 && value.endsWith('Z');

/** A moment, normalised to UTC so that two of them compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isPlausible, because('field.invalid'))
  .overwrite((value) => (isNormalizedInstant(value) ? value : new Date(value).toISOString()));

/** A calendar day in the company's zone. */
export const day = z.iso.date().refine(isPlausible, because('field.invalid'));

const MAX_PERIOD_MS = 366 * 24 * 3_600_000;

/** Inclusive days, at most a year. Add fields with `safeExtend`. */
export const period = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, because('field.endBeforeStart', 'to'))
  .refine(
    ({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_PERIOD_MS,
    because('field.periodTooLong', 'to'),
  );
export type Period = z.infer<typeof period>;

/** A wall-clock time, HH:mm, in the company's zone. */
export const timeOfDay = z.iso.time({ precision: -1 }).meta({ examples: ['08:00'] });

/** A yes or no that survives a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const place = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof place>;

export const position = place.extend({
  accuracyM: z.number().min(0).max(10_000_000),
  mocked: z.boolean().default(false),
});
export type Position = z.infer<typeof position>;

export const PAGE_SIZE = 50;
export const paging = { cursor: text(1000).optional() };
export const searching = { search: optionalText(100) };

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const created = z.object({ id });

/** A stored sentence, which each reader sees in their own language. */
export const phrase = {
  text: z.string() as unknown as z.ZodType<TextKey, string>,
  params: z.record(z.string(), z.union([z.string(), z.number()])),
};
