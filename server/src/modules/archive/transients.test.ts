import { auditRoutes } from '@watchround/core/routes/audit';
import { transientRoutes } from '@watchround/core/routes/transients';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';

const details = { name: '刘洋', idLast4: '203X' };

test('an edited entry is found by its new address', async ({ company: { admin } }) => {
  await admin.call(transientRoutes.create, { name: 'Marek Tamm', idLast4: '4417' });
  const { id } = await admin.call(transientRoutes.create, details);
  await admin.call(transientRoutes.update, {
    ...details,
    transientId: id,
    address: 'Site cabin 2',
  });
  expect((await admin.call(transientRoutes.list, { search: 'CABIN' })).items).toMatchObject([
    { id },
  ]);
});

test('removing an entry is logged', async ({ company: { admin } }) => {
  const { id } = await admin.call(transientRoutes.create, details);
  await admin.call(transientRoutes.remove, { transientId: id });
  const { items } = await admin.call(auditRoutes.list, {});
  expect(items.map(({ text }) => text)).toContain('transients.auditRemoved');
});

test('a full ID number is refused', async ({ company: { admin } }) => {
  const response = await admin.send(transientRoutes.create, {
    ...details,
    idLast4: '11010519491231002X',
  });
  expect(response.json().fields).toHaveProperty('idLast4');
});
