import type { StaffRecord } from '@watchround/core/routes/members';
import { normalizeSearchText } from '@watchround/core/rules/keywords';
import { mapInBatches } from '../../../platform/batches';
import type { Context } from '../../../platform/context';
import { page } from '../../../platform/paging';
import { hashIdNumber } from '../../idNumbers';
import { selectStaffRecords } from '../../members/records';
import type { ParsedRow, RowError } from './rows';

const RECORDS_PER_READ = 500;
const numberColumns = ['idNumber', 'employeeNo', 'licenceNo'] as const;
const identifierColumns = [...numberColumns, 'phone', 'email'] as const;
type IdentifierColumn = (typeof identifierColumns)[number];

/** Comparison keys, each prefixed with its column. The key of an ID number holds its hash. */
type Keys = Partial<Record<IdentifierColumn, string>>;
export type StoredRecord = StaffRecord & { idHash: string | null; keys: Keys };

export interface MatchedRow extends ParsedRow {
  idHash?: string;
  /** Undefined for a new person. */
  record?: StoredRecord;
}

interface MatchState {
  recordsByKey: Map<string, StoredRecord[]>;
  rowCountsByName: Map<string, number>;
  /** The first row that had each key or matched each member id. */
  rowNumbersByKey: Map<string, number>;
}

// Chinese rosters pad two-character names with spaces.
const createKey = (column: string, value: string): string =>
  `${column}:${normalizeSearchText(value).replace(/ /g, '')}`;

function createKeys(values: Partial<Record<IdentifierColumn, string | null>>): Keys {
  const keys: Keys = {};
  for (const column of identifierColumns) {
    if (values[column]) keys[column] = createKey(column, values[column]);
  }
  return keys;
}

const listKeys = (keys: Keys) => Object.entries(keys) as [IdentifierColumn, string][];

const hasConflict = (first: Keys, second: Keys, columns: readonly IdentifierColumn[]): boolean =>
  columns.some((column) => first[column] && second[column] && first[column] !== second[column]);

/** Indexes all members, leavers included, by name and by each identifier. */
async function indexStoredRecords(ctx: Context): Promise<MatchState['recordsByKey']> {
  const recordsByKey: MatchState['recordsByKey'] = new Map();
  const query = selectStaffRecords(ctx).select('hash as idHash');
  let cursor: string | undefined;
  do {
    const { items, next } = await page(query, ['members.id', 'asc'], {
      cursor,
      size: RECORDS_PER_READ,
    });
    await mapInBatches(items, (item) => {
      const record = { ...item, keys: createKeys({ ...item, idNumber: item.idHash }) };
      for (const key of [createKey('name', record.name), ...Object.values(record.keys)]) {
        if (!recordsByKey.has(key)) recordsByKey.set(key, []);
        recordsByKey.get(key)!.push(record);
      }
    });
    cursor = next ?? undefined;
  } while (cursor);
  return recordsByKey;
}

type Match = { record?: StoredRecord; error?: RowError };

function matchByIdentifier(
  { recordsByKey }: MatchState,
  nameKey: string,
  keys: Keys,
): Match | undefined {
  let record: StoredRecord | undefined;
  for (const [column, key] of listKeys(keys)) {
    const owners = recordsByKey.get(key);
    if (!owners) continue;
    record ??= owners.find((owner) => createKey('name', owner.name) === nameKey);
    if (!record || !owners.includes(record))
      return { error: { column, text: 'archive.valueInUse', params: { name: owners[0]!.name } } };
  }
  return record && { record };
}

/** A name alone matches only if one row and one member have it, and no identifier differs. */
function matchByName(
  { recordsByKey, rowCountsByName }: MatchState,
  nameKey: string,
  keys: Keys,
): Match {
  // Signing in replaces a record's contacts, so a different contact does not exclude an account.
  const [record, otherRecord] = (recordsByKey.get(nameKey) ?? []).filter(
    (candidate) =>
      !hasConflict(candidate.keys, keys, candidate.hasAccount ? numberColumns : identifierColumns),
  );
  const isNameRepeated = rowCountsByName.get(nameKey)! > 1;
  const isAmbiguous = record
    ? isNameRepeated || !!otherRecord || hasConflict(record.keys, keys, identifierColumns)
    : isNameRepeated && listKeys(keys).length === 0;
  return isAmbiguous ? { error: { text: 'staffImport.ambiguousName' } } : { record };
}

/** Records that `rowNumber` has `key`, and returns an error if an earlier row had it. */
function registerKey(
  { rowNumbersByKey }: MatchState,
  rowNumber: number,
  column: RowError['column'],
  key: string,
): RowError | undefined {
  const earlierRowNumber = rowNumbersByKey.get(key);
  if (earlierRowNumber)
    return { column, text: 'staffImport.repeatedValue', params: { rowNumber: earlierRowNumber } };
  rowNumbersByKey.set(key, rowNumber);
}

function matchRow(state: MatchState, { rowNumber, name }: ParsedRow, keys: Keys): Match {
  for (const [column, key] of listKeys(keys)) {
    const error = registerKey(state, rowNumber, column, key);
    if (error) return { error };
  }
  const nameKey = createKey('name', name);
  const match = matchByIdentifier(state, nameKey, keys) ?? matchByName(state, nameKey, keys);
  const error = match.record && registerKey(state, rowNumber, 'name', match.record.id);
  return error ? { error } : match;
}

/** Pairs each valid row with the member that it describes, if there is one. */
export async function matchRows(ctx: Context, rows: ParsedRow[]): Promise<MatchedRow[]> {
  const state: MatchState = {
    recordsByKey: await indexStoredRecords(ctx),
    rowCountsByName: new Map(),
    rowNumbersByKey: new Map(),
  };
  for (const nameKey of await mapInBatches(rows, (row) => createKey('name', row.name)))
    state.rowCountsByName.set(nameKey, (state.rowCountsByName.get(nameKey) ?? 0) + 1);

  return mapInBatches(rows, (row): MatchedRow => {
    if (row.errors.length > 0) return row;
    const { idNumber, licenceNo, licenceExpiresOn } = row.values;
    const idHash = idNumber && hashIdNumber(ctx, idNumber);
    const { record, error } = matchRow(state, row, createKeys({ ...row.values, idNumber: idHash }));
    if (error) return { ...row, errors: [error] };
    if (licenceExpiresOn && !licenceNo && !record?.licenceNo)
      return { ...row, errors: [{ text: 'archive.licenceNoRequired' }] };
    return { ...row, idHash, record };
  });
}
