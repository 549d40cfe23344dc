import type { Role } from '@watchround/core/roles';
import type { Member } from '@watchround/core/routes/members';
import { staffFields, type DateOrder } from '@watchround/core/routes/staff';
import type { TextKey, TextParams } from '@watchround/core/translate';
import { mapInBatches } from '../../../platform/batches';
import type { Runtime } from '../../../platform/runtime';
import { parseContact } from '../../auth/contacts';
import { validateIdNumber } from '../../idNumbers';
import { inferDateOrder, listPossibleDays } from './dates';
import type { TableRow } from './table';
import { findRole, findStatus, type Column } from './vocabulary';

const EXPONENT_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
const NO_EXPIRY_PATTERN = /^(长期|长期有效|永久|permanent|never)$/i;
// At least one letter, and no control character.
const NAME_PATTERN = /^(?=.*\p{L})\P{Cc}+$/u;
const MAX_QUOTED_LENGTH = 80;

export interface RowError {
  column?: Column;
  text: TextKey;
  params?: TextParams;
}

export type RowValues = TableRow['cells'] & { role?: Role; status?: Member['status'] };

export interface ParsedRow {
  rowNumber: number;
  name: string;
  values: RowValues;
  errors: RowError[];
}

interface ParseOptions {
  runtime: Runtime;
  isAssociation: boolean;
  dateOrder?: DateOrder;
}

type CellResult = string | RowError;

const createValueError = (text: TextKey, cell: string): RowError => ({
  text,
  params: { value: cell.slice(0, MAX_QUOTED_LENGTH) },
});

function parseDay(cell: string, { dateOrder }: ParseOptions): CellResult {
  const [day, otherDay] = listPossibleDays(cell, dateOrder);
  if (otherDay) return createValueError('staffImport.ambiguousDate', cell);
  return day ?? createValueError('staffImport.invalidDate', cell);
}

function parseRole(cell: string, { isAssociation }: ParseOptions): CellResult {
  const role = findRole(cell);
  if (role === 'editor' && !isAssociation) return { text: 'people.editorsNeedAssociation' };
  return role ?? createValueError('staffImport.unknownRole', cell);
}

function parseText(column: keyof typeof staffFields, cell: string): CellResult {
  const issue = staffFields[column].safeParse(cell).error?.issues[0];
  if (issue?.code === 'too_big')
    return { text: 'field.tooLong', params: { limit: Number(issue.maximum) } };
  return issue ? { text: 'field.invalid' } : cell;
}

function parseCell(column: Column, cell: string, options: ParseOptions): CellResult {
  if (EXPONENT_PATTERN.test(cell)) return { text: 'staffImport.truncatedNumber' };
  switch (column) {
    case 'name':
      return NAME_PATTERN.test(cell) ? parseText(column, cell) : { text: 'field.invalid' };
    case 'role':
      return parseRole(cell, options);
    case 'status':
      return findStatus(cell) ?? createValueError('staffImport.unknownStatus', cell);
    case 'hiredOn':
    case 'licenceExpiresOn':
      return parseDay(cell, options);
    case 'phone':
    case 'email': {
      const contact = parseContact(options.runtime, cell);
      return contact?.kind === column ? contact.value : { text: `archive.invalid.${column}` };
    }
    case 'idNumber': {
      const text = validateIdNumber(cell);
      return text ? { text } : cell;
    }
    default:
      return parseText(column, cell);
  }
}

function parseRow({ rowNumber, cells, hasExtraCells }: TableRow, options: ParseOptions): ParsedRow {
  const values: TableRow['cells'] = {};
  const errors: RowError[] = hasExtraCells ? [{ text: 'staffImport.extraCells' }] : [];
  for (const [column, cell] of Object.entries(cells) as [Column, string][]) {
    if (column === 'licenceExpiresOn' && NO_EXPIRY_PATTERN.test(cell)) continue;
    const result = parseCell(column, cell, options);
    if (typeof result === 'string') values[column] = result;
    else errors.push({ column, ...result });
  }
  if (!cells.name) errors.push({ column: 'name', text: 'field.required' });
  return {
    rowNumber,
    name: cells.name?.slice(0, MAX_QUOTED_LENGTH) ?? '',
    values: values as RowValues,
    errors,
  };
}

/** Returns undefined if no date settles the order, or if the dates disagree. */
async function detectDateOrder(rows: TableRow[]): Promise<DateOrder | undefined> {
  const rowOrders = await mapInBatches(rows, ({ cells }) =>
    [cells.hiredOn ?? '', cells.licenceExpiresOn ?? ''].map(inferDateOrder),
  );
  const orders = [...new Set(rowOrders.flat().filter(Boolean))];
  return orders.length === 1 ? orders[0] : undefined;
}

export async function parseRows(rows: TableRow[], options: ParseOptions): Promise<ParsedRow[]> {
  const dateOrder = options.dateOrder ?? (await detectDateOrder(rows));
  return mapInBatches(rows, (row) => parseRow(row, { ...options, dateOrder }));
}
