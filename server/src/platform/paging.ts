import { PAGE_SIZE, type Page } from '@watchround/core/fields';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import pg from 'pg';
import { z } from 'zod';
import { invalid } from './refusal';

const cursorShape = z.tuple([z.string(), z.uuid()]);
const badCursor = () => invalid('cursor', 'field.invalid');

function readCursor(cursor: string): z.infer<typeof cursorShape> {
  try {
    return cursorShape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

const isDataException = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code?.startsWith('22');

/**
 * One page, ordered by a `table.column` that is never null and then by that table's id.
 * An index on (company_id, …, column, id) makes a deep page cost the same as the first.
 */
export async function page<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  [column, direction]: [StringReference<DB, Table> & `${string}.${string}`, 'asc' | 'desc'],
  { cursor, size = PAGE_SIZE }: { cursor?: string; size?: number },
): Promise<Page<Row>> {
  const [key, id] = [sql.ref(column), sql.ref(`${column.split('.')[0]}.id`)];
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = cursor
    ? query.where(sql<boolean>`(${key}, ${id}) ${beyond} (${sql.join(readCursor(cursor))})`)
    : query;
  const rows = (await rest
    .select(sql`${key}::text`.as('pageKey'))
    .orderBy(key, direction)
    .orderBy(id, direction)
    .limit(size + 1)
    .execute()
    .catch((error) => {
      throw cursor && isDataException(error) ? badCursor() : error;
    })) as (Row & { pageKey: string })[];

  const last = rows.length > size ? rows[size - 1] : undefined;
  const next = last
    ? Buffer.from(JSON.stringify([last.pageKey, last.id])).toString('base64url')
    : null;
  return { items: rows.slice(0, size), next };
}
