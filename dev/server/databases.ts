import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { pino } from 'pino';
import { migrate } from '../../server/src/platform/migrate';

/** Returns the URL of database `name` on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost`);
  url.pathname = name;
  return url.href;
}

const getDatabaseName = (url: string): string => new URL(url).pathname.slice(1);

/** Runs `text` as the database owner, so row-level security does not apply. */
export async function queryDatabase<Row>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  const result = await client.query(text, values).finally(() => client.end());
  return result.rows;
}

const queryCluster = (text: string, values?: unknown[]) =>
  queryDatabase(getDatabaseUrl('postgres'), text, values);

export async function ensureDatabase(name: string): Promise<string> {
  const rows = await queryCluster('select from pg_database where datname = $1', [name]);
  if (rows.length === 0) await queryCluster(`create database ${pg.escapeIdentifier(name)}`);
  return getDatabaseUrl(name);
}

/** Creates a uniquely named database: empty, or a copy of the one at `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const prefix = templateUrl ? getDatabaseName(templateUrl) : 'watchround_tmp';
  const name = `${prefix}_${randomUUID().slice(-12)}`;
  await queryCluster(
    `create database ${name} template ${templateUrl ? getDatabaseName(templateUrl) : 'default'}`,
  );
  return getDatabaseUrl(name);
}

export const migrateDatabase = (url: string, lastMigration?: string): Promise<void> =>
  migrate(url, pino({ level: 'error' }), lastMigration);

export async function createMigratedDatabase(): Promise<string> {
  const url = await createTemporaryDatabase();
  await migrateDatabase(url);
  return url;
}

export async function dropDatabase(url: string): Promise<void> {
  await queryCluster(`drop database ${pg.escapeIdentifier(getDatabaseName(url))} with (force)`);
}
