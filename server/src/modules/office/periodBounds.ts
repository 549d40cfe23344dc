import type { Period } from '@watchround/core/fields';
import { dayBounds, dayOf } from '@watchround/core/time';
import type { Context } from '../../platform/context';

export const getToday = ({ now, company }: Context): string => dayOf(now, company.timeZone);

/** The first instant of `from`, and the first instant after `to`. */
export const getPeriodBounds = ({ company }: Context, { from, to }: Period): Period => ({
  from: dayBounds(from, company.timeZone).from,
  to: dayBounds(to, company.timeZone).to,
});
