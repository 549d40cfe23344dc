import { instantAt, plusDays } from '../time';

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
