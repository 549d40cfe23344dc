import { auditRoutes } from '@watchround/core/routes/audit';
import { idNumberRoutes } from '@watchround/core/routes/idNumbers';
import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { inCompany } from '../platform/context';
import { matchesIdNumber } from './idNumbers';

const ID_NUMBER = '11010519491231002X';
const sendIdNumber = (admin, member, idNumber = ID_NUMBER) =>
  admin.send(idNumberRoutes.set, { memberId: member.id, idNumber });

test('an ID number matches with spaces, lower case and full-width digits', async ({
  server,
  company: { admin, guard },
}) => {
  await sendIdNumber(admin, guard);
  expect(
    await inCompany(server.runtime, admin.companyId, (ctx) =>
      matchesIdNumber(ctx, guard.id, ' １１０１０５ 19491231-002x'),
    ),
  ).toBe(true);
});

test('only the last four characters are stored readably', async ({
  server,
  company: { admin, guard },
}) => {
  await sendIdNumber(admin, guard);
  const [row] = await server.querySql('select * from id_numbers');
  expect(row.last_four).toBe('002X');
  expect(JSON.stringify(row)).not.toContain('19491231');
});

test('a resident number with a wrong checksum is refused', async ({
  company: { admin, guard },
}) => {
  expect((await sendIdNumber(admin, guard, '110105194912310021')).body).toContain(
    'not a valid resident ID number',
  );
});

test('a duplicate is refused with the name of its owner', async ({
  company: { admin, guard, secondGuard },
}) => {
  await sendIdNumber(admin, guard);
  expect((await sendIdNumber(admin, secondGuard)).body).toContain('Gia Guard already has');
});

test('setting an ID number is audited', async ({ company: { admin, guard } }) => {
  await sendIdNumber(admin, guard);
  expect((await admin.call(auditRoutes.list, {})).items.map(({ text }) => text)).toContain(
    'idNumbers.auditSet',
  );
});
