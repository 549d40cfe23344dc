import { allRoutes, api } from '@watchround/core/api';
import { pathFields } from '@watchround/core/route';
import { readFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { signIn } from '../../dev/actions/accounts';
import {
  createTemporaryDatabase,
  migrateDatabase,
  queryDatabase,
} from '../../dev/server/databases';
import { createExample } from '../../dev/server/examples';
import { loadRecordIds } from '../../dev/server/recordIds';
import { createTestServer } from '../support/testServer';

/** The fixture of the same name holds rows in the schema that ends with this migration. */
const BASELINE_MIGRATION = '052_roster_and_reviews.sql';
const FIXTURE_TIME = '2027-02-01T06:00:00.000Z';
const FIXTURE_DAY = '2027-01-31';

async function readAllRows(url: string): Promise<Record<string, object[]>> {
  const tables = await queryDatabase(
    url,
    `select relname as name from pg_class where relnamespace = 'public'::regnamespace
     and relkind in ('r', 'p') and not relispartition and relname not like 'kysely%' order by name`,
  );
  const columns = tables.map(({ name }) => `array(select to_jsonb(t) from ${name} t) as ${name}`);
  const [rowsByTable] = await queryDatabase(url, `select ${columns.join(', ')}`);
  return rowsByTable;
}

const databaseUrl = await createTemporaryDatabase();
await migrateDatabase(databaseUrl, BASELINE_MIGRATION);
await queryDatabase(
  databaseUrl,
  await readFile(new URL(`fixtures/${BASELINE_MIGRATION}`, import.meta.url), 'utf8'),
);
const [baseline] = await queryDatabase(
  databaseUrl,
  'select max(name) as name from kysely_migration',
);
const rowsBefore = await readAllRows(databaseUrl);
await migrateDatabase(databaseUrl);
const rowsAfter = await readAllRows(databaseUrl);

const server = await createTestServer({ databaseUrl, startTime: FIXTURE_TIME });
afterAll(() => server.stop());
const admin = await signIn(server, 'admin@example.test');
const guard = await signIn(server, 'guard@example.test');
const listIds = await loadRecordIds(databaseUrl, admin.companyId);

/** Calls `route` as the admin, with the ids of the fixture's records and of its guard. */
function readFixtureRecord(route) {
  const getId = (name) => (name === 'memberId' ? guard.id : listIds(name)[0]);
  const now = `${FIXTURE_DAY}T00:00:00.000Z`;
  return admin.send(route, createExample(route.input, { io: 'input', now, getId }));
}

test('the fixture is loaded before the later migrations', () => {
  expect(baseline.name).toBe(BASELINE_MIGRATION);
});

test('the fixture has rows in every table', () => {
  expect(Object.keys(rowsBefore).filter((table) => rowsBefore[table].length === 0)).toEqual([]);
});

test.for(Object.keys(rowsBefore))('%s keeps every row and column value', (table) => {
  expect(rowsAfter[table]).toEqual(
    expect.arrayContaining(rowsBefore[table].map((row) => expect.objectContaining(row))),
  );
});

test('059_duty_posts.sql gives each duty span the post of its clock-in or run', () => {
  expect(rowsAfter.duty_spans.map((span) => span.post_id)).toEqual(
    Array(3).fill(rowsBefore.posts[0].id),
  );
});

test('091_contract_coverage.sql covers the signer of an open-ended contract', () => {
  expect(rowsAfter.contract_coverage).toMatchObject([{ member_id: guard.id, ends_on: 'infinity' }]);
});

test.for(
  allRoutes.filter(
    (route) =>
      route.method === 'GET' &&
      route.reads &&
      route.audience.includes('admin') &&
      pathFields(route).every((name) => listIds(name).length > 0),
  ),
)('GET $path reads the migrated database', async (route) => {
  const response = await readFixtureRecord(route);
  expect(response.statusCode, response.body).toBe(200);
});

test.for([
  ['the guard on duty', api.dispatch.guards, [{ name: '陈伟', fix: { lat: 60.1714 } }]],
  [
    'a track',
    api.dispatch.getTrack,
    [{ at: '2027-01-31T07:00:00.123Z', lat: 60.17123456789 }, { mocked: true }],
  ],
  ['a shift', api.shifts.list, { items: [{ postName: 'North Gate', memberName: '陈伟' }] }],
  [
    'a corrected arrival',
    api.roster.listLateAndAbsent,
    { items: [{ arrivedAt: '2027-01-31T06:40:00.000Z' }] },
  ],
  ['attendance', api.attendance.list, { items: [{ type: 'out' }, { type: 'in' }] }],
  ['a run', api.runs.get, { routeName: 'Perimeter', hitCount: 1 }],
  ['a round', api.rounds.list, { items: [{ routeName: 'Perimeter', runId: null }] }],
  [
    'an incident',
    api.incidents.get,
    { note: 'Smoke in the store', history: [{ actorName: '陈伟' }] },
  ],
  ['a task', api.tasks.get, { title: 'Replace the extinguisher', state: 'todo' }],
  [
    'an emergency',
    api.emergencies.get,
    { steps: [{ text: 'Clear the store' }, { text: 'Meet the fire brigade' }] },
  ],
  ['a leave request', api.approvals.get, { reason: 'A wedding', shifts: [{ isUncovered: true }] }],
  ['a score', api.credit.score, { score: 105 }],
  ['an evaluation', api.evaluations.get, { total: 92.5 }],
  ['an inspection', api.inspections.get, { state: 'passed', score: 100 }],
  ['an issue thread', api.issuePosts.list, { items: [{ text: 'Ordered a new one' }] }],
  ['a contract', api.contracts.get, { state: 'completed', signers: [{ state: 'signed' }] }],
  ['a meeting', api.meetings.get, { title: 'Briefing', minutes: 'Agreed' }],
])('the API returns the stored values of %s', async ([, route, expected]) => {
  expect((await readFixtureRecord(route)).json()).toMatchObject(expected);
});
