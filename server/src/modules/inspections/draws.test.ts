import { drawRoutes } from '@watchround/core/routes/draws';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { drawPairs } from '@watchround/core/rules/draw';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

/** The post is the first guard's own. */
async function createDraw(company, inspectors = [company.guard, company.secondGuard]) {
  await createShift(company);
  const { id } = await company.admin.call(drawRoutes.create, {
    inspectorIds: inspectors.map((member) => member.id),
    postIds: [company.post.id],
    count: 1,
    plannedOn: '2027-02-02',
  });
  return company.admin.call(drawRoutes.get, { drawId: id });
}

test('a draw excludes a guard from their own post', async ({ company }) => {
  expect(await createDraw(company)).toMatchObject({
    input: { exclusions: [{ inspectorId: company.guard.id, postId: company.post.id }] },
    inspections: [{ inspectorId: company.secondGuard.id }],
  });
});

test('a draw with no permitted pair is refused', async ({ company }) => {
  await expect(createDraw(company, [company.guard])).rejects.toThrow('draws.tooFewPosts');
});

test('the stored pools and seed give the stored result', async ({ company }) => {
  const { input, pairs } = await createDraw(company, [
    company.admin,
    company.supervisor,
    company.secondGuard,
  ]);
  expect(drawPairs(input)).toEqual(pairs);
});

test.for(['guard', 'supervisor'])(
  'the %s is not warned of a drawn inspection',
  async (role, { company }) => {
    await createDraw(company);
    expect((await company[role].call(inspectionRoutes.list, { finished: false })).items).toEqual(
      [],
    );
    expect(await company[role].call(inboxRoutes.unread, {})).not.toHaveProperty('inspections');
  },
);

test('a cancelled draw stays visible with its reason', async ({ company }) => {
  const { id: drawId } = await createDraw(company);
  await company.admin.call(drawRoutes.cancel, { drawId, reason: 'Site closed' });
  expect((await company.admin.call(drawRoutes.list, {})).items).toMatchObject([
    { cancelReason: 'Site closed' },
  ]);
  expect((await company.admin.call(drawRoutes.get, { drawId })).inspections).toMatchObject([
    { state: 'cancelled' },
  ]);
});
