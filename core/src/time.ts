import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { Language } from './translate';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (ms: number): string => new Date(ms).toISOString();
export const plus = (instant: string, ms: number): string => toInstant(Date.parse(instant) + ms);
export const between = (from: string, to: string): number => Date.parse(to) - Date.parse(from);
export const plusDays = (day: string, days: number): string => plus(day, days * DAY).slice(0, 10);

/** Returns `yyyy-MM-dd HH:mm` in `zone`. Exports call it per cell, where `format` is too slow. */
export function toLocalDateTime(instant: string, zone: string): string {
  const offsetMs = tzOffset(zone, new Date(instant)) * MINUTE;
  return plus(instant, offsetMs).slice(0, 16).replace('T', ' ');
}

export const dayOf = (instant: string, zone: string): string =>
  toLocalDateTime(instant, zone).slice(0, 10);
export const timeOf = (instant: string, zone: string): string =>
  toLocalDateTime(instant, zone).slice(11);

/** The moment at which clocks in `zone` show `time` (HH:mm) on `day`. */
export function instantAt(day: string, time: string, zone: string): string {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return toInstant(new TZDate(year, month - 1, date, hour, minute, zone).getTime());
}

/** A day's first moment and the next day's, which are not always 24 hours apart. */
export const dayBounds = (day: string, zone: string): { from: string; to: string } => ({
  from: instantAt(day, '00:00', zone),
  to: instantAt(plusDays(day, 1), '00:00', zone),
});

export function isTimeZone(zone: string): boolean {
  try {
    return /^[A-Z]/.test(
      new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

const styles = {
  en: { locale: enGB, date: 'd MMM yyyy', short: 'd MMM', long: 'EEEE, d MMMM yyyy' },
  'zh-CN': { locale: zhCN, date: 'yyyy年M月d日', short: 'M月d日', long: 'yyyy年M月d日 EEEE' },
};

/** Dates and times as people read them. `day` and `longDay` take a calendar day. */
export function timeFormats(zone: string, language: Language) {
  const { locale, date, short, long } = styles[language];
  const as = (pattern: string, inZone: string) => (value: string) =>
    format(new TZDate(value, inZone), pattern, { locale });
  return {
    time: as('HH:mm', zone),
    exactTime: as('HH:mm:ss', zone),
    date: as(date, zone),
    dateTime: as(`${short} HH:mm`, zone),
    fullDateTime: as(`${date} HH:mm`, zone),
    day: as(date, 'UTC'),
    shortDay: as(short, 'UTC'),
    longDay: as(long, 'UTC'),
  };
}
