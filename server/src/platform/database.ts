import { CamelCasePlugin, Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const POOL_SIZE = 16;
// One company's burst must leave connections for other companies' alarms.
const MAX_TRANSACTIONS_PER_COMPANY = 6;

/** Converts `2027-01-08 21:00:00.5+00`, as sent in a UTC session, without the cost of a `Date`. */
const toIsoInstant = (text: string): string =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;

// Times are ISO strings throughout, days are plain text, and no count outgrows a number.
const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, toIsoInstant);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function openPool(url: string, max: number, log: Logger, extra?: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: 15_000,
    ...extra,
  });
  // Without a listener on each client, a database restart would end the process.
  const report = (error: Error) => log.warn({ reason: error.message }, 'database connection lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
}

/** The pool stays private, so that no query can skip row-level security. */
export function openDatabase(url: string, log: Logger) {
  const kysely = new Kysely<Tables>({
    // Compiling a query takes longer than running any of ours.
    dialect: new PostgresDialect({
      pool: openPool(url, POOL_SIZE, log, {
        types,
        options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
      }),
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  const companyLimits = new Map<string | null, LimitFunction>();

  /** With no company, every company table looks empty. Never call it inside another transaction. */
  function runTransaction<T>(companyId: string | null, work: (db: Db) => Promise<T>): Promise<T> {
    const runLimited = companyLimits.get(companyId) ?? pLimit(MAX_TRANSACTIONS_PER_COMPANY);
    companyLimits.set(companyId, runLimited);
    return runLimited(() =>
      kysely.transaction().execute(async (db) => {
        await sql`select set_config('role', 'watchround_app', true),
          set_config('watchround.company', ${companyId ?? ''}, true)`.execute(db);
        return work(db);
      }),
    );
  }

  return {
    transaction: runTransaction,
    /** One round trip, for a function that takes on the role and each company itself. */
    async selfScoped<Row>(call: RawBuilder<unknown>): Promise<Row[]> {
      return (await sql<Row>`select * from ${call}`.execute(kysely)).rows;
    },
    async assertRowSecurity(): Promise<void> {
      const check = sql<{ active: boolean }>`select row_security_active('members') as active`;
      const { rows } = await runTransaction(null, (db) => check.execute(db));
      if (!rows[0]?.active) throw new Error('Row-level security is not active for watchround_app');
    },
    close: () => kysely.destroy(),
  };
}

export type Database = ReturnType<typeof openDatabase>;

/** For a list in a jsonb column, which pg would otherwise send as a PostgreSQL array. */
export const asJson = <T>(value: T): RawBuilder<T> => sql`${JSON.stringify(value)}::jsonb`;

/** Matches rows where any of the columns contains the words, in any letter case. */
export function contains(columns: string[], words: string): RawBuilder<boolean> {
  if (!words) return sql`true`;
  const pattern = `%${words.replace(/[\\%_]/g, '\\$&')}%`;
  const tests = columns.map((column) => sql`${sql.ref(column)} ilike ${pattern}`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

/** Makes transactions that name the same thing take turns, until each one ends. */
export async function takeTurn(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
