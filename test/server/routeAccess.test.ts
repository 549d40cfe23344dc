import { allRoutes } from '@watchround/core/api';
import { roles } from '@watchround/core/roles';
import { pathFields } from '@watchround/core/route';
import { memberRoutes } from '@watchround/core/routes/members';
import { profileRoutes } from '@watchround/core/routes/profiles';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createCompany, inviteMember } from '../../dev/actions/accounts';
import { loadSampleCompany } from '../../dev/sample/company';
import { ApiClient } from '../../dev/server/apiClient';
import { createExample } from '../../dev/server/examples';
import { loadRecordIds } from '../../dev/server/recordIds';
import { createStubFaceEngine } from '../support/faceStub';
import { checkNoticeLinks } from '../support/noticeLinks';
import { START_TIME } from '../support/serverTest';
import { createTestServer } from '../support/testServer';

// Ids of new records and of media, which refer to no existing row.
const CLIENT_GENERATED_ID = /^id$|(selfie|photo|clip|video|file)Id$/i;
// The tables that a holder of another company's QR code is meant to write to.
const crossCompanyWrites = new Map([[profileRoutes.giveFeedback, ['feedback', 'notices']]]);

const server = await createTestServer({
  startTime: START_TIME,
  overrides: { faceEngine: createStubFaceEngine() },
});
afterAll(() => server.stop());

const sample = await loadSampleCompany(server);
const { companyId } = sample.admin;
const membersByRole = { ...sample, guard: sample.guards[0] };
const listIds = await loadRecordIds(server.options.databaseUrl, companyId);
const leaver = await inviteMember(sample.admin, 'admin', 'Lea Leaver');
await sample.admin.call(memberRoutes.remove, { memberId: leaver.id });
const otherAdmin = await createCompany(server);
const otherSupervisor = await inviteMember(otherAdmin, 'supervisor', 'Other Supervisor');

const companyTables = await server.querySql(`
  select relname as name, relrowsecurity as "hasRowSecurity" from pg_class join pg_attribute on attrelid = pg_class.oid
  where attname = 'company_id' and relkind in ('r', 'p') and not relispartition`);

/** An input whose ids are the sample company's. An id field that names no table is taken as a member. */
function createInput(route) {
  const getId = (name) =>
    CLIENT_GENERATED_ID.test(name) ? randomUUID() : (listIds(name)[0] ?? sample.guards[0].id);
  return createExample(route.input, { io: 'input', now: START_TIME, getId });
}

function hashSampleRows() {
  const selects = companyTables.map(
    ({ name }) =>
      `select '${name}' as name, md5(string_agg(t::text, '' order by t::text)) from ${name} t where company_id = $1`,
  );
  return server.querySql(`${selects.join(' union all ')} order by name`, [companyId]);
}

const getStatus = async (client, route) =>
  (await client.send(route, createInput(route))).statusCode;

test("every notification's link opens for its recipient", async () => {
  const { admin, supervisor, secondSupervisor, gate, editor, guards } = sample;
  const members = [admin, supervisor, secondSupervisor, gate, editor, ...guards];
  const results = (await Promise.all(members.map(checkNoticeLinks))).flat();
  expect(results.length).toBeGreaterThan(20);
  expect(results.filter(({ canOpen }) => !canOpen)).toEqual([]);
});

test('every company table has row-level security', () => {
  expect(companyTables.length).toBeGreaterThan(10);
  expect(companyTables.filter((table) => !table.hasRowSecurity)).toEqual([]);
});

test.for(allRoutes.filter((route) => route.audience !== 'public'))(
  '$method $path rejects an anonymous caller',
  async (route) => {
    expect(await getStatus(new ApiClient(server), route)).toBe(401);
  },
);

describe.for(allRoutes.filter((route) => Array.isArray(route.audience)))(
  '$method $path',
  (route) => {
    test('rejects a leaver', async () => {
      expect(await getStatus(leaver, route)).toBe(401);
    });

    test.for(roles.filter((role) => !route.audience.includes(role)))(
      'rejects the role %s',
      async (role) => {
        expect(await getStatus(membersByRole[role], route)).toBe(403);
      },
    );

    test('neither shows nor changes records of another company', async () => {
      const input = createInput(route);
      expect(route.input.safeParse(input).error).toBeUndefined();
      expect(
        pathFields(route).filter((name) => name.endsWith('Id') && listIds(name).length === 0),
        'path ids without a sample record',
      ).toEqual([]);
      const hashesBefore = await hashSampleRows();

      const response = await (route.audience.includes('admin') ? otherAdmin : otherSupervisor).send(
        route,
        input,
      );

      expect(response.statusCode).toBeLessThan(500);
      const hasForeignId = Object.keys(input).some(
        (name) => name.endsWith('Id') && !CLIENT_GENERATED_ID.test(name),
      );
      if (hasForeignId && !route.isCrossCompany)
        expect(response.statusCode, response.body).toBeOneOf([403, 404, 409, 422]);
      for (const memberId of listIds('memberId')) expect(response.body).not.toContain(memberId);
      const changedTables = (await hashSampleRows()).filter(
        ({ md5 }, index) => md5 !== hashesBefore[index].md5,
      );
      expect(changedTables.map(({ name }) => name)).toEqual(crossCompanyWrites.get(route) ?? []);
    });
  },
);
