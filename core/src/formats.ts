import { between, DAY, HOUR, MINUTE, SECOND, timeFormats } from './time';
import { translator, type Language, type Translate } from './translate';

function duration(t: Translate, ms: number): string {
  if (ms < MINUTE) return t('common.seconds', { seconds: Math.max(0, Math.floor(ms / SECOND)) });
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  if (ms < HOUR) return t('common.minutes', { minutes });
  if (ms >= 2 * DAY) return t('common.days', { days: Math.floor(ms / DAY) });
  const hours = Math.floor(ms / HOUR);
  return t(minutes ? 'common.hoursMinutes' : 'common.hours', { hours, minutes });
}

/** How screens, PDFs and messages write times and measures. */
export function formats(zone: string, language: Language) {
  const t = translator(language);
  const times = timeFormats(zone, language);
  return {
    ...times,
    period: (start: string, end: string) =>
      `${times.dateTime(start)} – ${(between(start, end) < DAY ? times.time : times.dateTime)(end)}`,
    percent: (part: number, total: number) =>
      total ? `${Math.round((100 * part) / total)}%` : '–',
    duration: (ms: number) => duration(t, ms),
    age: (ms: number) => t('common.ago', { time: duration(t, ms) }),
    distance: (metres: number) =>
      metres < 1000
        ? t('common.metres', { value: Math.round(metres) })
        : t('common.kilometres', { value: Number((metres / 1000).toFixed(1)) }),
    signed: (value: number) => (value < 0 ? `−${-value}` : `+${value}`),
  };
}

export type Formats = ReturnType<typeof formats>;
