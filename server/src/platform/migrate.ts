import { Logger as JobLogger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Logger } from 'pino';
import { openPool } from './database';

// By package name, which holds both for the source and for the bundle.
const serverPackage = createRequire(import.meta.url).resolve('@watchround/server/package.json');
const migrationDirectory = path.join(serverPackage, '../migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const createMigration = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(path.join(migrationDirectory, file), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries(
    (await readdir(migrationDirectory)).map((file) => [file, createMigration(file)]),
  );
}

/** Applies all pending migrations, or those up to and including the file `lastMigration`. */
export async function migrate(url: string, log: Logger, lastMigration?: string): Promise<void> {
  const pool = openPool(url, 3, log);
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const lock = await pool.connect();
  try {
    await lock.query(`select pg_advisory_lock(hashtext('watchround.migrate'))`);
    await runMigrations({
      pgPool: pool,
      logger: new JobLogger(() => (_, text) => log.debug(text)),
    });
    const migrator = new Migrator({ db, provider: { getMigrations } });
    const { error } = await (lastMigration
      ? migrator.migrateTo(lastMigration)
      : migrator.migrateToLatest());
    if (error) throw error;
  } finally {
    lock.release();
    await pool.end();
  }
}
