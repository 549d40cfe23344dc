import { instantAt, plusDays } from '../time';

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

/** An `endTime` at or before `startTime` falls on the next day. */
export function getShiftPeriod(
  day: string,
  startTime: string,
  endTime: string,
  zone: string,
): { startsAt: string; endsAt: string } {
  const endDay = endTime > startTime ? day : plusDays(day, 1);
  return { startsAt: instantAt(day, startTime, zone), endsAt: instantAt(endDay, endTime, zone) };
}
