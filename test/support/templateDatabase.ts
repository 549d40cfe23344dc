import { createMigratedDatabase, dropDatabase } from '../../dev/server/databases';

/** Global setup: migrates one database, which each test clones. */
export default async function createTemplateDatabase() {
  const url = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_URL = url;
  return () => dropDatabase(url);
}
