import { MAX_IMPORT_ROWS } from '@watchround/core/routes/staff';
import { mapInBatches } from '../../../platform/batches';
import { invalid } from '../../../platform/refusal';
import type { DocumentEngine } from '../../../ports/documentEngine';
import { createRowLimitError, HEADER_SEARCH_ROWS, readSheets, type Sheet } from './sheets';
import { findColumn, type Column } from './vocabulary';

const PLACEHOLDER_PATTERN = /^([-–—/]+|#?n\/a|null|none|无|暂无)$/i;
// A whole number with a cell format, such as 13,800,138,000 or 13800138000.0.
const FORMATTED_INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.00?)?$/;
const FOOTER_PATTERN =
  /^(((grand |sub)?totals?|合\s*计|总\s*计|小\s*计)($|[\s\d:：])|制表|备注|#)/i;

export interface TableRow {
  rowNumber: number;
  /** Blank cells are omitted. */
  cells: Partial<Record<Column, string>>;
  /** The row has values beyond the last heading, so its cells may have shifted. */
  hasExtraCells: boolean;
}

interface Header {
  sheet: Sheet;
  rowIndex: number;
  columns: (Column | undefined)[];
}

/** Removes the ="…" wrapper and the leading apostrophe that keep a value as text in Excel. */
function cleanCell(cell: string): string {
  const text = cell
    .replace(/[\u200b\u200e\u202a-\u202e\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '');
  if (FORMATTED_INTEGER_PATTERN.test(text)) return text.replace(/,|\.0+$/g, '');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** The header is the row with a name column and the most known headings. */
function findHeader(sheet: Sheet): Header | undefined {
  const countColumns = ({ columns }: Header) => columns.filter(Boolean).length;
  return sheet
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row, rowIndex) => ({ sheet, rowIndex, columns: row.map(findColumn) }))
    .filter(({ columns }) => columns.includes('name'))
    .sort((first, second) => countColumns(second) - countColumns(first))[0];
}

function getSingleHeader(sheets: Sheet[]): Header {
  const [header, ...otherHeaders] = sheets.flatMap((sheet) => findHeader(sheet) ?? []);
  if (!header) throw invalid('file', 'staffImport.noHeader');
  if (otherHeaders.length > 0) throw invalid('file', 'staffImport.multipleSheets');
  const repeatedColumn = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) < index,
  );
  if (repeatedColumn)
    throw invalid('file', 'staffImport.repeatedColumn', { column: `people.${repeatedColumn}` });
  return header;
}

/** Returns null for a blank row, a footer and a repeated header. */
function readRow({ sheet, columns }: Header, rowIndex: number): TableRow | null {
  const texts = sheet[rowIndex]!.map(cleanCell);
  const cells: TableRow['cells'] = {};
  for (const [index, column] of columns.entries()) {
    if (column && texts[index]) cells[column] = texts[index];
  }
  const isBlank = Object.keys(cells).length === 0;
  const isFooter =
    FOOTER_PATTERN.test(cells.name ?? '') ||
    (!/\p{L}{2}/u.test(cells.name ?? '') && FOOTER_PATTERN.test(texts[0] ?? ''));
  if (isBlank || isFooter || findColumn(cells.name ?? '') === 'name') return null;
  return {
    rowNumber: rowIndex + 1,
    cells,
    hasExtraCells: texts.slice(columns.length).some(Boolean),
  };
}

export async function readStaffTable(
  engine: DocumentEngine,
  bytes: Buffer,
): Promise<{ rows: TableRow[]; ignoredColumns: string[] }> {
  const header = getSingleHeader(await readSheets(engine, bytes));
  const rowIndexes = [...header.sheet.keys()].slice(header.rowIndex + 1);
  const rows = (await mapInBatches(rowIndexes, (rowIndex) => readRow(header, rowIndex))).filter(
    (row) => row !== null,
  );
  if (rows.length === 0) throw invalid('file', 'staffImport.noRows');
  if (rows.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  const headings = header.sheet[header.rowIndex]!.map(cleanCell);
  return {
    rows,
    ignoredColumns: headings.filter((heading, index) => heading && !header.columns[index]),
  };
}
