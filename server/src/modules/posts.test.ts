import { postRoutes } from '@watchround/core/routes/posts';
import { DAY } from '@watchround/core/time';
import { expect } from 'vitest';
import { createPatrolRoute } from '../../../test/support/patrolFixtures';
import { test } from '../../../test/support/serverTest';
import { createShift } from '../../../test/support/testServer';

const setRetired = ({ supervisor, post }, isRetired) =>
  supervisor.call(postRoutes.setRetired, { postId: post.id, isRetired });

test('a retired post is listed only on request', async ({ server, company }) => {
  await createShift(company);
  await server.advanceTime(DAY);
  await setRetired(company, true);
  expect(await company.guard.call(postRoutes.list, {})).toEqual([]);
  expect(await company.guard.call(postRoutes.list, { includeRetired: true })).toMatchObject([
    { name: 'North Gate', isRetired: true },
  ]);
});

test('a restored post is listed again', async ({ company }) => {
  await setRetired(company, true);
  await setRetired(company, false);
  expect(await company.guard.call(postRoutes.list, {})).toHaveLength(1);
});

test('a post with a coming shift cannot be retired', async ({ company }) => {
  await createShift(company);
  await expect(setRetired(company, true)).rejects.toThrow('coming shifts');
});

test('a post with an active route cannot be retired', async ({ company }) => {
  await createPatrolRoute(company);
  await expect(setRetired(company, true)).rejects.toThrow('Retire the route Perimeter first');
});

test.for([
  ['shift', createShift],
  ['route', createPatrolRoute],
])('a retired post takes no new %s', async ([, createRecord], { company }) => {
  await setRetired(company, true);
  await expect(createRecord(company)).rejects.toThrow('This post is retired');
});
