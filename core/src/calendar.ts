import { between, DAY, plusDays } from './time';
import type { Language } from './translate';

export const WEEK_LENGTH = 7;

/** 0 is Sunday. */
export const getWeekday = (day: string) => new Date(day).getUTCDay() as 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The Monday of the week that contains `day`. */
export const getWeekStart = (day: string): string =>
  plusDays(day, -((getWeekday(day) + 6) % WEEK_LENGTH));

/** Both ends are included. */
export function listDays(firstDay: string, lastDay: string): string[] {
  const days: string[] = [];
  for (let day = firstDay; day <= lastDay; day = plusDays(day, 1)) days.push(day);
  return days;
}

/** Both ends are included. */
export const countDays = ({ from, to }: { from: string; to: string }): number =>
  between(from, to) / DAY + 1;

/** A month is identified by its first day. */
export const getMonth = (day: string): string => `${day.slice(0, 7)}-01`;
export const getNextMonth = (month: string): string => getMonth(plusDays(month, 31));
export const getPreviousMonth = (month: string): string => getMonth(plusDays(month, -1));

export const formatMonth = (month: string, language: Language): string =>
  new Intl.DateTimeFormat(language, { year: 'numeric', month: 'long', timeZone: 'UTC' }).format(
    new Date(month),
  );

/** The `dayCount` days that end with `lastDay`. */
export const getTrailingPeriod = (
  lastDay: string,
  dayCount: number,
): { from: string; to: string } => ({ from: plusDays(lastDay, 1 - dayCount), to: lastDay });
