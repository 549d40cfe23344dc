import { MAX_IMPORT_ROWS } from '@watchround/core/routes/staff';
import { CsvError, parse } from 'csv-parse';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { chardet } from 'jschardet';
import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { invalid, Refusal } from '../../../platform/refusal';
import type { DocumentEngine } from '../../../ports/documentEngine';
import { findColumn } from './vocabulary';

export const HEADER_SEARCH_ROWS = 30;
const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 4000;
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'gb18030', 'cp1252'];
const CSV_CHUNK_BYTES = 4096;
const MAX_UNZIPPED_BYTES = 40 * 2 ** 20;
// Includes blank rows, which MAX_IMPORT_ROWS does not count.
const MAX_SHEET_ROWS = 7 * MAX_IMPORT_ROWS;

/** Rows of cell texts. Blank rows are kept, so that an index gives the spreadsheet's row number. */
export type Sheet = string[][];

export const createRowLimitError = (): Refusal =>
  invalid('file', 'staffImport.tooManyRows', { limit: MAX_IMPORT_ROWS });

/** Chooses the delimiter that yields the most known column headings. */
function detectDelimiter(text: string): string {
  const lines = text.slice(0, DELIMITER_SAMPLE_LENGTH).split(/[\r\n]+/, HEADER_SEARCH_ROWS);
  const headingCounts = DELIMITERS.map(
    (delimiter) => lines.flatMap((line) => line.split(delimiter)).filter(findColumn).length,
  );
  return DELIMITERS[headingCounts.indexOf(Math.max(...headingCounts))]!;
}

async function* iterateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CSV_CHUNK_BYTES) {
    yield bytes.subarray(start, start + CSV_CHUNK_BYTES);
    await yieldToEventLoop();
  }
}

async function readCsv(bytes: Buffer): Promise<Sheet> {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS });
  const text = new TextDecoder(encoding?.replace(/-sig$/i, ''), { fatal: true }).decode(bytes);
  const parser = parse({
    delimiter: detectDelimiter(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });
  const rows: Sheet = [];
  for await (const row of Readable.from(iterateChunks(Buffer.from(text))).pipe(parser)) {
    rows.push(row);
    if (rows.length > MAX_SHEET_ROWS) throw createRowLimitError();
  }
  return rows;
}

function getUnzippedSize(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

async function readXlsx(engine: DocumentEngine, bytes: Buffer): Promise<Sheet[]> {
  if (getUnzippedSize(bytes) > MAX_UNZIPPED_BYTES) throw createRowLimitError();
  const sheets = await engine.readWorkbook(bytes);
  if (sheets.some((sheet) => sheet.length > MAX_SHEET_ROWS)) throw createRowLimitError();
  return sheets;
}

/** Reads an XLSX workbook or a CSV file, according to the content of `bytes`. */
export async function readSheets(engine: DocumentEngine, bytes: Buffer): Promise<Sheet[]> {
  try {
    const isWorkbook = (await fileTypeFromBuffer(bytes))?.ext === 'xlsx';
    return isWorkbook ? await readXlsx(engine, bytes) : [await readCsv(bytes)];
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error instanceof CsvError)
      throw invalid('file', 'staffImport.invalidQuotes', { rowNumber: Number(error.records) + 1 });
    throw invalid('file', 'staffImport.unreadable');
  }
}
