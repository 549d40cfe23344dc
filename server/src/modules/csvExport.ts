import type { Page } from '@watchround/core/fields';
import type { Download } from '@watchround/core/route';
import { toLocalDateTime } from '@watchround/core/time';
import { translator, type TextKey, type Translate } from '@watchround/core/translate';
import { stringify } from 'csv-stringify/sync';
import type { MemberContext } from '../platform/context';
import type { Call } from '../platform/handlers';
import { audit } from './audit';

// Formatting a page blocks the event loop, and each query of an alarm can wait behind one.
const ROWS_PER_READ = 200;

interface CellTools {
  t: Translate;
  /** Company time, in the form that spreadsheets read as a date in any locale. */
  time(instant: string | null): string;
}

interface CsvTable<Row> {
  title: TextKey;
  columns: [heading: TextKey, cell: (row: Row, tools: CellTools) => string | number | null][];
  read(ctx: MemberContext, paging: { cursor?: string; size: number }): Promise<Page<Row>>;
}

const toCsv = (rows: unknown[][], bom = false) =>
  stringify(rows, {
    bom,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    // Text that starts like a formula stays text, while a negative number stays a number.
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });

/** Streams a table that Excel opens properly, a page at a time, and logs who exported it. */
export async function csvExport<Row>(call: Call, table: CsvTable<Row>): Promise<Download> {
  const t = translator(call.caller.language);
  const read = (cursor?: string) =>
    call.transact((ctx) => table.read(ctx, { cursor, size: ROWS_PER_READ }));
  // Before the reply begins, so that a refusal is still an error and not a cut-off file.
  const first = await read();
  const zone = await call.transact(async (ctx) => {
    await audit(ctx, 'audit.exported', { what: table.title });
    return ctx.company.timeZone;
  });
  const time = (at: string | null) => (at ? toLocalDateTime(at, zone) : '');

  async function* body() {
    yield toCsv([table.columns.map(([heading]) => t(heading))], true);
    for (
      let rows: Page<Row> | null = first;
      rows;
      rows = rows.next ? await read(rows.next) : null
    ) {
      yield toCsv(rows.items.map((row) => table.columns.map(([, cell]) => cell(row, { t, time }))));
    }
  }
  return { name: `${t(table.title)}.csv`, contentType: 'text/csv; charset=utf-8', body: body() };
}
