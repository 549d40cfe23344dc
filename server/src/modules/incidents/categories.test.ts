import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { translator } from '@watchround/core/translate';
import { expect } from 'vitest';
import { startEmergency } from '../../../../dev/actions/emergency';
import { reportIncident } from '../../../../dev/actions/patrol';
import { listNoticesByText } from '../../../../test/support/patrolFixtures';
import { test } from '../../../../test/support/serverTest';

const t = translator('en');

const getCategoryId = async (member, key) =>
  (await member.call(incidentCategoryRoutes.list, {})).find((category) => category.key === key).id;

const renameBuiltInCategory = async (member, key, name) =>
  member.call(incidentCategoryRoutes.rename, {
    incidentCategoryId: await getCategoryId(member, key),
    name,
  });

const listTitles = async (member, filter) =>
  (await member.call(incidentRoutes.list, filter)).items
    .map((incident) => getIncidentTitle(t, incident))
    .sort();

test('each incident keeps the name that its category had when it was reported', async ({
  company: { guard, supervisor },
}) => {
  const { id: categoryId } = await supervisor.call(incidentCategoryRoutes.create, {
    name: 'Parking',
  });
  await reportIncident(guard, { categoryId });
  await supervisor.call(incidentCategoryRoutes.rename, {
    incidentCategoryId: categoryId,
    name: 'Vehicles',
  });
  await reportIncident(guard, { categoryId });
  expect(await listTitles(supervisor, { categoryId })).toEqual(['#1 Parking', '#2 Vehicles']);
});

test('a search matches the category name that an incident shows', async ({
  company: { guard, supervisor },
}) => {
  await reportIncident(guard, { category: 'theft' });
  await renameBuiltInCategory(supervisor, 'theft', 'Shoplifting');
  await reportIncident(guard, { category: 'theft' });
  expect(await listTitles(supervisor, { search: 'theft' })).toEqual(['#1 Theft']);
  expect(await listTitles(supervisor, { search: 'shop' })).toEqual(['#2 Shoplifting']);
});

test('an emergency keeps its name when the category is renamed', async ({
  company: { guard, supervisor },
}) => {
  const emergencyId = await startEmergency(
    supervisor,
    await reportIncident(guard, { category: 'fire' }),
  );
  await renameBuiltInCategory(supervisor, 'fire', 'Smoke');
  expect((await supervisor.call(emergencyRoutes.get, { emergencyId })).category).toBe(
    'incidents.category.fire',
  );
});

test("a report's notice has only the new name of a renamed built-in category", async ({
  company: { guard, supervisor },
}) => {
  await renameBuiltInCategory(supervisor, 'theft', 'Shoplifting');
  await reportIncident(guard, { category: 'theft' });
  const [{ text, params }] = await listNoticesByText(supervisor, 'incidents.reportedNotice');
  expect(t(text, params)).toBe('Gia Guard reported: Shoplifting');
});

test("a category cannot take another's name", async ({ company: { supervisor } }) => {
  await expect(renameBuiltInCategory(supervisor, 'theft', 'FIRE')).rejects.toThrow(
    'incidents.categoryExists',
  );
});

test('a category can change the letter case of its own name', async ({
  company: { supervisor },
}) => {
  await renameBuiltInCategory(supervisor, 'fire', 'FIRE');
  expect(await supervisor.call(incidentCategoryRoutes.list, {})).toContainEqual(
    expect.objectContaining({ name: 'FIRE' }),
  );
});

test('an alarm category cannot be renamed', async ({ company: { supervisor } }) => {
  await expect(renameBuiltInCategory(supervisor, 'sos', 'Help')).rejects.toThrow(
    'incidents.systemCategory',
  );
});

test('an alarm category cannot be retired', async ({ company: { supervisor } }) => {
  const incidentCategoryId = await getCategoryId(supervisor, 'sos');
  await expect(
    supervisor.call(incidentCategoryRoutes.setRetired, { incidentCategoryId, isRetired: true }),
  ).rejects.toThrow('incidents.systemCategory');
});

test('a queued report may name a category that has since been retired', async ({
  company: { guard, supervisor },
}) => {
  const { id } = await supervisor.call(incidentCategoryRoutes.create, { name: 'Parking' });
  await supervisor.call(incidentCategoryRoutes.setRetired, {
    incidentCategoryId: id,
    isRetired: true,
  });
  await reportIncident(guard, { categoryId: id });
  expect(await listTitles(guard, {})).toEqual(['#1 Parking']);
});
