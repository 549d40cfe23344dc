import { sql } from 'kysely';
import { pino } from 'pino';
import { parseContact, type Contact } from '../modules/auth/contacts';
import { openDatabase, type Database } from '../platform/database';
import { readSettings, settingsSchema } from '../platform/settings';

const USAGE =
  "Usage: node server/dist/markAssociation.js <an admin's e-mail address or phone number>";

/**
 * Returns the company's name. A verified contact identifies the company, because anyone can
 * register one under any name and licence number.
 */
async function markAssociation(database: Database, contact: Contact): Promise<string> {
  const {
    rows: [membership],
  } = await database.transaction(null, (db) =>
    sql<{
      id: string;
      companyId: string;
    }>`select membership.* from accounts, membership_of(accounts.id) membership
      where ${sql.ref(contact.kind)} = ${contact.value}`.execute(db),
  );
  if (!membership) throw new Error(`No member signs in as ${contact.value}`);

  return database.transaction(membership.companyId, async (db) => {
    const { role } = await db
      .selectFrom('members')
      .select('role')
      .where('id', '=', membership.id)
      .executeTakeFirstOrThrow();
    if (role !== 'admin') throw new Error(`${contact.value} has the role ${role}, expected admin`);
    const company = await db
      .updateTable('companies')
      .set({ isAssociation: true })
      .returning('name')
      .executeTakeFirstOrThrow();
    return company.name;
  });
}

try {
  const settings = readSettings(
    settingsSchema.pick({ DATABASE_URL: true, PHONE_REGION: true }),
    process.env,
  );
  const contact = parseContact({ settings }, process.argv.slice(2).join(' '));
  if (!contact) throw new Error(USAGE);
  const database = openDatabase(settings.DATABASE_URL, pino());
  const companyName = await markAssociation(database, contact).finally(database.close);
  console.log(`${companyName} is now an association.`);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exitCode = 1;
}
