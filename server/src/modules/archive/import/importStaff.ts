import type { Parsed } from '@watchround/core/route';
import { normalizeIdNumber } from '@watchround/core/routes/idNumbers';
import {
  MAX_IMPORT_MEGABYTES,
  type ImportOutcome,
  type ImportReport,
  type staffRoutes,
} from '@watchround/core/routes/staff';
import { translator, type Translate } from '@watchround/core/translate';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { iterateBatches, mapInBatches } from '../../../platform/batches';
import { getToday } from '../../../platform/companyTime';
import type { MemberContext } from '../../../platform/context';
import type { Call } from '../../../platform/handlers';
import { found, invalid, Refusal } from '../../../platform/refusal';
import { audit } from '../../audit';
import { setIdNumbers } from '../../idNumbers';
import { upsertImportedMembers } from '../../members/directory';
import { detailColumns, lockStaffRecords, saveStaffDetails } from '../staffDetails';
import { matchRows, type MatchedRow } from './matching';
import { parseRows, type ParsedRow, type RowValues } from './rows';
import { readStaffTable } from './table';

const ROWS_PER_WRITE = 50;

interface PlannedRow extends MatchedRow {
  outcome: ImportOutcome;
  /** The values that the import saves. */
  changes: RowValues;
}

/** The file holds ID numbers in clear, so it stays in memory. */
async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const part =
    request.isMultipart() &&
    (await request.file({ limits: { fileSize: MAX_IMPORT_MEGABYTES * 2 ** 20 } }));
  if (!part) throw invalid('file', 'field.required');
  const bytes = await buffer(part.file);
  if (part.file.truncated)
    throw new Refusal(413, 'media.tooLarge', { limit: MAX_IMPORT_MEGABYTES }, 'file');
  return bytes;
}

/** An existing member keeps their name, role, status and contacts, and the values of blank cells. */
function planRow(row: MatchedRow): PlannedRow {
  const { record, values, idHash } = row;
  if (row.errors.length > 0) return { ...row, outcome: 'error', changes: {} };
  if (!record) return { ...row, outcome: 'new', changes: values };
  const changes: RowValues = {};
  for (const column of ['hiredOn', ...detailColumns] as const) {
    if (values[column] && values[column] !== record[column]) changes[column] = values[column];
  }
  if (idHash && idHash !== record.idHash) changes.idNumber = values.idNumber;
  return { ...row, outcome: Object.keys(changes).length > 0 ? 'changed' : 'unchanged', changes };
}

async function saveRows(ctx: MemberContext, rows: PlannedRow[]): Promise<void> {
  const defaults = {
    role: 'guard',
    status: 'active',
    hiredOn: getToday(ctx),
    phone: null,
    email: null,
  } as const;
  const records = rows.map(({ name, record, changes }) => ({
    id: randomUUID(),
    name,
    ...defaults,
    ...record,
    ...changes,
  }));
  await upsertImportedMembers(
    ctx,
    records.map(({ id, name, role, status, hiredOn, phone, email }) => ({
      id,
      name,
      role,
      status,
      hiredOn,
      phone,
      email,
      language: ctx.caller.language,
    })),
  );
  await saveStaffDetails(ctx, records);
  await setIdNumbers(
    ctx,
    records.flatMap(({ id, idNumber }) => (idNumber ? [{ memberId: id, idNumber }] : [])),
  );
}

async function planImport(ctx: MemberContext, rows: ParsedRow[]): Promise<PlannedRow[]> {
  return mapInBatches(await matchRows(ctx, rows), planRow);
}

async function commitImport(ctx: MemberContext, rows: ParsedRow[]): Promise<PlannedRow[]> {
  await lockStaffRecords(ctx);
  const plannedRows = await planImport(ctx, rows);
  const newRows = plannedRows.filter(({ outcome }) => outcome === 'new');
  const changedRows = plannedRows.filter(({ outcome }) => outcome === 'changed');
  for await (const batch of iterateBatches([...newRows, ...changedRows], ROWS_PER_WRITE))
    await saveRows(ctx, batch);
  await audit(ctx, 'staffImport.imported', {
    newCount: newRows.length,
    changedCount: changedRows.length,
  });
  return plannedRows;
}

function toReportRow(
  t: Translate,
  { rowNumber, name, outcome, changes, errors }: PlannedRow,
): ImportReport['rows'][number] {
  const { idNumber, ...values } = changes;
  return {
    rowNumber,
    name,
    outcome,
    values: { ...values, idLastFour: idNumber && normalizeIdNumber(idNumber).slice(-4) },
    errors: errors.map(({ column, text, params }) =>
      column
        ? t('staffImport.columnError', { column: t(`people.${column}`), message: t(text, params) })
        : t(text, params),
    ),
  };
}

export async function importStaffFile(
  call: Call,
  { isPreview, dateOrder }: Parsed<typeof staffRoutes.importFile>,
): Promise<ImportReport> {
  // This transaction also checks the caller's role before the upload is read.
  const { isAssociation } = await call.transact(({ db }) =>
    found(db.selectFrom('companies').select('isAssociation')),
  );
  const table = await readStaffTable(call.runtime.documentEngine, await receiveFile(call.request));
  const rows = await parseRows(table.rows, { runtime: call.runtime, isAssociation, dateOrder });
  const plannedRows = await call.transact((ctx) =>
    isPreview ? planImport(ctx, rows) : commitImport(ctx, rows),
  );
  const t = translator(call.caller.language);
  return {
    ignoredColumns: table.ignoredColumns,
    hasAmbiguousDates: rows.some(({ errors }) =>
      errors.some(({ text }) => text === 'staffImport.ambiguousDate'),
    ),
    rows: await mapInBatches(plannedRows, (row) => toReportRow(t, row)),
  };
}
