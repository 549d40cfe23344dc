import { getWeekday } from '../calendar';
import type { Schedule } from '../routes/patrolRoutes';
import { between, dayOf, HOUR, instantAt, MINUTE, plus, plusDays } from '../time';

/** A round can be started, and its reminder is sent, this long before it is due. */
export const EARLY_START_MS = 10 * MINUTE;
export const MAX_LATE_START_MS = 4 * HOUR;

export interface RoundTimes {
  day: string;
  dueAt: string;
  lateAt: string;
  closesAt: string;
}

export type RoundState =
  'planned' | 'due' | 'late' | 'missed' | 'excused' | 'on_time' | 'started_late';

interface RoundProgress extends RoundTimes {
  startedAt: string | null;
  excusedAt: string | null;
}

function listDueTimes(schedule: Schedule, day: string, zone: string): string[] {
  if (!schedule.weekdays.includes(getWeekday(day))) return [];
  if (schedule.mode === 'times') return schedule.times.map((time) => instantAt(day, time, zone));
  const { startTime, endTime, intervalMinutes } = schedule;
  const windowEnd = instantAt(endTime > startTime ? day : plusDays(day, 1), endTime, zone);
  // The end of a round-the-clock window belongs to the next day.
  const latest = startTime === endTime ? plus(windowEnd, -1) : windowEnd;
  const dueTimes: string[] = [];
  // Intervals are elapsed time, so a daylight-saving change never lengthens a gap.
  for (
    let at = instantAt(day, startTime, zone);
    at <= latest;
    at = plus(at, intervalMinutes * MINUTE)
  )
    dueTimes.push(at);
  return dueTimes;
}

/** Lists the rounds that are due after `from` and up to `to`, earliest first. */
export function planRounds(
  schedules: Schedule[],
  from: string,
  to: string,
  zone: string,
): RoundTimes[] {
  const byDueTime = new Map<string, { day: string; dueAt: string; graceMs: number }>();
  const lastDay = plusDays(dayOf(to, zone), 1);
  for (let day = plusDays(dayOf(from, zone), -1); day <= lastDay; day = plusDays(day, 1)) {
    for (const schedule of schedules)
      for (const dueAt of listDueTimes(schedule, day, zone))
        byDueTime.set(dueAt, { day, dueAt, graceMs: schedule.graceMinutes * MINUTE });
  }
  const rounds = [...byDueTime.values()].sort((a, b) => between(b.dueAt, a.dueAt));
  return rounds
    .map(({ day, dueAt, graceMs }, index) => {
      const next = rounds[index + 1];
      const untilNextOpensMs = next ? between(dueAt, next.dueAt) - EARLY_START_MS : Infinity;
      const openMs = Math.max(graceMs, Math.min(untilNextOpensMs, MAX_LATE_START_MS));
      return { day, dueAt, lateAt: plus(dueAt, graceMs), closesAt: plus(dueAt, openMs) };
    })
    .filter(({ dueAt }) => dueAt > from && dueAt <= to);
}

export function getRoundState(round: RoundProgress, now: string): RoundState {
  if (round.startedAt) return round.startedAt < round.lateAt ? 'on_time' : 'started_late';
  // A run that started before `lateAt` and syncs after the excuse still satisfies the round.
  if (round.excusedAt && now >= round.lateAt) return 'excused';
  if (now >= round.closesAt) return 'missed';
  if (now >= round.lateAt) return 'late';
  return between(now, round.dueAt) <= EARLY_START_MS ? 'due' : 'planned';
}

export const canStartRound = (round: RoundProgress, now: string): boolean =>
  ['due', 'late'].includes(getRoundState(round, now));

export const canExcuseRound = (round: RoundProgress, now: string): boolean =>
  ['late', 'missed'].includes(getRoundState(round, now));
