import { queryDatabase } from './databases';

const IDS_PER_TABLE = 40;

/** `runId` matches `runs`; failing that, `faceId` matches `face_templates` and `planId` `emergency_plans`. */
function findTable(tables: string[], fieldName: string): string | undefined {
  const stem = fieldName
    .replace(/Id$/, '')
    .replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const plural = `(${stem}(e?s)?|${stem.replace(/y$/, 'ies')})`;
  const patterns = [`^${plural}$`, `_${plural}$`, `^${stem}_`];
  return patterns.flatMap((pattern) =>
    tables.filter((table) => new RegExp(pattern).test(table)),
  )[0];
}

/** Returns a function that lists ids of the company's records for a field name such as `postId`. */
export async function loadRecordIds(
  databaseUrl: string,
  companyId: string,
): Promise<(fieldName: string) => string[]> {
  const tableRows = await queryDatabase<{ name: string }>(
    databaseUrl,
    `select table_name as name from information_schema.columns
     where table_schema = 'public' and column_name in ('id', 'company_id') and data_type = 'uuid'
     group by 1 having count(*) = 2 order by length(table_name), 1`,
  );
  const tables = tableRows.map(({ name }) => name);
  const selects = tables.map(
    (name) =>
      `(select '${name}' as name, id from ${name} where company_id = $1 limit ${IDS_PER_TABLE})`,
  );
  const rows = await queryDatabase<{ name: string; id: string }>(
    databaseUrl,
    selects.join(' union all '),
    [companyId],
  );
  return (fieldName) => {
    const table = findTable(tables, fieldName);
    return rows.filter(({ name }) => name === table).map(({ id }) => id);
  };
}
