import pg from 'pg';
import { createTemporaryDatabase } from '../../dev/server/databases';

// One statement deletes from all tables, so that foreign keys hold at its end.
const DELETE_ALL_ROWS = `
  do $$
  declare
    target regclass;
    has_rows boolean;
    targets regclass[] := '{}';
  begin
    set constraints all immediate;
    for target in select oid from pg_class where relkind in ('r', 'p') and not relispartition
      and (relnamespace = 'public'::regnamespace and relname not like 'kysely%' or relname = '_private_jobs')
    loop
      execute format('select exists (select from %s)', target) into has_rows;
      continue when not has_rows;
      targets := targets || target;
      execute format('alter table %s disable trigger user', target);
    end loop;
    execute (select coalesce('with ' || string_agg(format('%I as (delete from %s)', name::oid, name), ', '), '') || ' select'
      from unnest(targets) name);
    foreach target in array targets loop
      execute format('alter table %s enable trigger user', target);
    end loop;
  end $$`;

const freeUrls: string[] = [];
// A connection that stays open has the catalog cached, which speeds up DELETE_ALL_ROWS.
const connectionsByUrl = new Map<string, pg.Pool>();

async function cloneTemplate(): Promise<string> {
  const url = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
  const connection = new pg.Pool({ connectionString: url, max: 1, allowExitOnIdle: true });
  // Tests that cut the database's connections also cut this one.
  connectionsByUrl.set(
    url,
    connection.on('error', () => {}),
  );
  return url;
}

/** Returns an empty, migrated database. Reusing one is several times faster than cloning. */
export const acquireDatabase = async (): Promise<string> => freeUrls.pop() ?? cloneTemplate();

export async function releaseDatabase(url: string): Promise<void> {
  await connectionsByUrl.get(url).query(DELETE_ALL_ROWS);
  freeUrls.push(url);
}
