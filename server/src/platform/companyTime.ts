import type { Period } from '@watchround/core/fields';
import { dayBounds, dayOf, instantAt } from '@watchround/core/time';
import type { Context } from './context';

export const getToday = ({ now, company }: Context): string => dayOf(now, company.timeZone);

/** The first instant of `from`, and the first instant after `to`. */
export const getPeriodBounds = ({ company }: Context, { from, to }: Period): Period => ({
  from: dayBounds(from, company.timeZone).from,
  to: dayBounds(to, company.timeZone).to,
});

/** The instant by which work that is due on `day` must be done. */
export const getDayDeadline = ({ company }: Context, day: string): string =>
  instantAt(day, '23:59', company.timeZone);
