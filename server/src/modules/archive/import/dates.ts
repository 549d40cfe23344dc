import { day as daySchema } from '@watchround/core/fields';
import { dateOrders, type DateOrder } from '@watchround/core/routes/staff';
import { normalizeSearchText } from '@watchround/core/rules/keywords';
import { plusDays } from '@watchround/core/time';

const EXCEL_EPOCH = '1899-12-30';
// Two-digit years below this are 20xx.
const CENTURY_PIVOT = 60;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const TIME_SUFFIX_PATTERN = /[t ]\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function buildDay(year: string, month: string, dayOfMonth: string): string[] {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return daySchema.safeParse(day).success ? [day] : [];
}

function parseNamedMonth(monthName: string, [first = '', second = '']: string[]): string[] {
  const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1);
  return first.length === 4 ? buildDay(first, month, second) : buildDay(second, month, first);
}

/** Lists the ISO days that `cell` can mean: none if it is invalid, two if it is ambiguous. */
export function listPossibleDays(cell: string, order?: DateOrder): string[] {
  const text = normalizeSearchText(cell)
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '');
  if (/^\d{5}(\.\d+)?$/.test(text)) return [plusDays(EXCEL_EPOCH, Math.floor(Number(text)))];
  if (/^\d{8}$/.test(text)) return buildDay(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const numbers: string[] = text.match(/\d+/g) ?? [];
  const monthName = text.match(/[a-z]{3,}/)?.[0];
  if (monthName) return numbers.length === 2 ? parseNamedMonth(monthName, numbers) : [];
  if (numbers.length !== 3) return [];

  const [first = '', second = '', third = ''] = numbers;
  if (first.length === 4 || text.includes('年')) return buildDay(first, second, third);
  const readings = {
    dayFirst: buildDay(third, second, first),
    monthFirst: buildDay(third, first, second),
  };
  if (order) return readings[order];
  // No spreadsheet locale writes the month first with dots.
  if (text.includes('.')) return readings.dayFirst;
  return [...new Set([...readings.dayFirst, ...readings.monthFirst])];
}

/** Returns the only order in which `cell` is a date, such as day first for 25/03/2020. */
export function inferDateOrder(cell: string): DateOrder | undefined {
  const validOrders = dateOrders.filter((order) => listPossibleDays(cell, order).length > 0);
  return validOrders.length === 1 ? validOrders[0] : undefined;
}
