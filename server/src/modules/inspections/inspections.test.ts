import { checklistRoutes } from '@watchround/core/routes/checklists';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { issueRoutes } from '@watchround/core/routes/issues';
import { memberRoutes } from '@watchround/core/routes/members';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { HOUR } from '@watchround/core/time';
import { expect } from 'vitest';
import { getScore } from '../../../../dev/actions/credit';
import { submitClocking } from '../../../../dev/actions/duty';
import { completeInspection } from '../../../../dev/actions/inspections';
import { drawScenePhoto } from '../../../../dev/actions/photos';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const TODAY = '2027-02-01';
const blockedExit = { 1: { result: 'fail', finding: 'Pallets block the exit' } };

const planInspection = async ({ admin, supervisor, post }, overrides = {}) =>
  (
    await admin.call(inspectionRoutes.create, {
      inspectorId: supervisor.id,
      postId: post.id,
      plannedOn: TODAY,
      ...overrides,
    })
  ).id;
const listAssigned = (member) => member.call(inspectionRoutes.listAssigned, {});
const listIssues = async (member, state = 'open') =>
  (await member.call(issueRoutes.list, { state })).items;

const test = serverTest.extend({
  /** Planned for the supervisor, with the guard on duty at the post. */
  async inspectionId({ company }, provide) {
    await createShift(company);
    await submitClocking(company.guard, 'in', company.post);
    await provide(await planInspection(company));
  },
});

test('nobody is planned to inspect their own post', async ({ company }) => {
  await createShift(company);
  await expect(planInspection(company, { inspectorId: company.guard.id })).rejects.toThrow(
    'inspections.ownPost',
  );
});

test('editing a checklist does not change a planned inspection', async ({ company }) => {
  const item = { title: 'Doors', weight: 1, isCritical: false };
  const { id: checklistId } = await company.admin.call(checklistRoutes.create, {
    name: 'Night',
    items: [item],
  });
  await planInspection(company, { checklistId });
  await company.admin.call(checklistRoutes.update, {
    checklistId,
    name: 'Night',
    items: [item, item],
  });
  expect((await listAssigned(company.supervisor))[0].items).toEqual([item]);
});

test('a planned inspection outlives its checklist', async ({ company }) => {
  const items = [{ title: 'Doors', weight: 1, isCritical: false }];
  const { id: checklistId } = await company.admin.call(checklistRoutes.create, {
    name: 'Night',
    items,
  });
  await planInspection(company, { checklistId });
  await company.admin.call(checklistRoutes.remove, { checklistId });
  expect(await company.admin.call(checklistRoutes.list, {})).toEqual([]);
  expect(await listAssigned(company.supervisor)).toMatchObject([{ items }]);
});

test("a failed item links to its recheck, for the inspector but not for the post's guard", async ({
  company: { supervisor, guard },
  inspectionId,
}) => {
  await completeInspection(supervisor, inspectionId, blockedExit);
  const [recheck] = await listAssigned(supervisor);
  const getLastLink = async (member) =>
    (await member.call(inspectionRoutes.get, { inspectionId })).history.at(-1).link;
  expect([await getLastLink(supervisor), await getLastLink(guard)]).toEqual([
    `/inspections/${recheck.id}`,
    null,
  ]);
});

test('a recheck waits for its inspector without a second notification', async ({
  company: { supervisor },
  inspectionId,
}) => {
  await completeInspection(supervisor, inspectionId, blockedExit);
  expect(await supervisor.call(waitingRoutes.list, {})).toMatchObject([
    { text: 'waiting.recheck' },
  ]);
  expect((await supervisor.call(inboxRoutes.list, {})).items).toHaveLength(1);
});

test('only the inspector can submit', async ({ company: { admin }, inspectionId }) => {
  await expect(completeInspection(admin, inspectionId)).rejects.toThrow('404');
});

test('a passed inspection rewards the guard on duty', async ({
  company: { supervisor, guard },
  inspectionId,
}) => {
  await completeInspection(supervisor, inspectionId);
  expect(await getScore(guard)).toBe(101);
});

test('a result that syncs late scores the guard who was on duty at its time', async ({
  server,
  company,
  inspectionId,
}) => {
  const { supervisor, guard, secondGuard, post } = company;
  await server.advanceTime(HOUR);
  await submitClocking(guard, 'out', post);
  await createShift(company, { member: secondGuard });
  await submitClocking(secondGuard, 'in', post);
  await completeInspection(supervisor, inspectionId, blockedExit, { at: START_TIME });
  expect([await getScore(guard), await getScore(secondGuard)]).toEqual([97, 100]);
});

test('a failed item becomes an issue with an owner, a deadline and a recheck', async ({
  company: { supervisor, guard },
  inspectionId,
}) => {
  await completeInspection(supervisor, inspectionId, blockedExit, {
    ownerId: guard.id,
    dueOn: '2027-02-04',
  });
  const [issue] = await listIssues(guard);
  expect(issue).toMatchObject({ ownerId: guard.id, dueOn: '2027-02-04', priority: 'urgent' });
  expect(await listAssigned(supervisor)).toMatchObject([
    { parentId: inspectionId, plannedOn: '2027-02-04', items: [{ issueId: issue.id }] },
  ]);
});

test('a repeated result opens its issue once', async ({
  company: { supervisor },
  inspectionId,
}) => {
  await Promise.all([1, 2].map(() => completeInspection(supervisor, inspectionId, blockedExit)));
  expect(await listIssues(supervisor)).toHaveLength(1);
});

test('a submitted result cannot be changed', async ({
  server,
  company: { supervisor },
  inspectionId,
}) => {
  await completeInspection(supervisor, inspectionId, blockedExit);
  await expect(completeInspection(supervisor, inspectionId)).rejects.toThrow('409');
  await expect(server.querySql('update inspections set score = 100')).rejects.toThrow(
    'cannot be changed',
  );
});

test('a passed recheck resolves the issue and scores nobody', async ({
  company: { supervisor, guard },
  inspectionId,
}) => {
  await completeInspection(supervisor, inspectionId, blockedExit);
  await completeInspection(supervisor, (await listAssigned(supervisor))[0].id);
  expect(await listIssues(supervisor, 'resolved')).toHaveLength(1);
  expect(await getScore(guard)).toBe(97);
});

test('a failed recheck reopens the issue with a new deadline', async ({
  company: { admin, supervisor },
  inspectionId,
}) => {
  await completeInspection(supervisor, inspectionId, blockedExit);
  const [{ id }] = await listIssues(admin);
  await admin.call(issueRoutes.resolve, { issueId: id, result: 'Moved' });
  await completeInspection(supervisor, (await listAssigned(supervisor))[0].id, {
    0: blockedExit[1],
  });
  expect(await listIssues(admin)).toMatchObject([{ id, dueOn: '2027-02-15' }]);
});

test("a leaver's inspection passes to someone else", async ({
  company: { admin, supervisor },
  inspectionId,
}) => {
  await admin.call(memberRoutes.remove, { memberId: supervisor.id });
  expect(await listAssigned(admin)).toMatchObject([{ id: inspectionId }]);
});

test("a new editor's inspection passes to someone else", async ({
  server,
  company: { admin, supervisor },
  inspectionId,
}) => {
  await server.querySql('update companies set is_association = true');
  await admin.call(memberRoutes.setRole, { memberId: supervisor.id, role: 'editor' });
  expect(await listAssigned(admin)).toMatchObject([{ id: inspectionId }]);
});

test('statistics name an item that failed twice at a post', async ({ company }) => {
  for (const answers of [blockedExit, blockedExit, { 7: blockedExit[1] }])
    await completeInspection(company.supervisor, await planInspection(company), answers);
  expect(
    await company.admin.call(inspectionRoutes.getStatistics, { from: TODAY, to: TODAY }),
  ).toMatchObject({
    posts: [{ count: 3, failedCount: 2 }],
    recurringFailures: [
      { postName: 'North Gate', title: 'Fire exits and extinguishers are clear', count: 2 },
    ],
  });
});

test.skipIf(isProgramMissing('pdftotext'))(
  'the report holds each finding and its photo',
  async ({ company: { supervisor }, inspectionId }) => {
    const photoIds = [await supervisor.uploadFile(await drawScenePhoto())];
    await completeInspection(supervisor, inspectionId, {
      1: { result: 'fail', finding: '消防通道堵塞', photoIds },
    });
    const { rawPayload } = await supervisor.send(inspectionRoutes.exportPdf, { inspectionId });
    expect(await extractPdfText(rawPayload)).toContain('消防通道堵塞');
    expect(rawPayload.includes('/Subtype /Image')).toBe(true);
  },
);
