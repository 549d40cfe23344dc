import {
  createMigratedDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryDatabase,
} from '../../dev/server/databases';

/** Global setup: migrates one database, which the test workers clone. Teardown drops it and its clones. */
export default async function createTemplateDatabase() {
  const url = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_URL = url;
  return async () => {
    const databases = await queryDatabase(
      url,
      'select datname from pg_database where starts_with(datname, current_database())',
    );
    for (const { datname } of databases) await dropDatabase(getDatabaseUrl(datname));
  };
}
