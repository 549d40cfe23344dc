import { runRoutes } from '@watchround/core/routes/runs';
import { moved } from '@watchround/core/rules/geo';
import { between, DAY, HOUR, MINUTE, plus } from '@watchround/core/time';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getScore } from '../../../../dev/actions/credit';
import { createPosition } from '../../../../dev/actions/duty';
import { scanCheckpoint } from '../../../../dev/actions/patrol';
import { createStubPhoto } from '../../../../test/support/faceStub';
import {
  createPatrolRoute,
  enrolStubFace,
  startPatrol,
} from '../../../../test/support/patrolFixtures';
import { test } from '../../../../test/support/serverTest';

const submitFaceCheck = (guard, runId, checkpoint, overrides = {}) =>
  guard.call(runRoutes.checkFace, {
    id: randomUUID(),
    runId,
    checkpointId: checkpoint.id,
    selfieId: randomUUID(),
    at: guard.server.getTime(),
    position: createPosition(checkpoint),
    ...overrides,
  });

async function completeFaceCheck(company, face) {
  const { guard } = company;
  const { runId, codes, getRun } = await startPatrol(company, [{ method: 'face' }]);
  await submitFaceCheck(guard, runId, codes[0], {
    selfieId: await guard.uploadFile(await createStubPhoto(face)),
  });
  await guard.server.runDueJobs();
  return getRun();
}

test.for([
  { face: 'own', outcome: 'hit', flags: [] },
  { face: 'doubtful', outcome: 'hit', flags: ['doubtful_face'] },
  { face: 'other', outcome: 'other_face', flags: [] },
  { face: 'none', outcome: 'no_face', flags: [] },
])('the face $face gives $outcome', async ({ face, outcome, flags }, { company }) => {
  await enrolStubFace(company.admin, company.guard);
  expect(await completeFaceCheck(company, face)).toMatchObject({ flags, scans: [{ outcome }] });
});

test('a guard with no face photo counts and is flagged', async ({ company }) => {
  expect(await completeFaceCheck(company, 'own')).toMatchObject({
    hitCount: 1,
    flags: ['no_face_photo'],
  });
});

test('a point is charged only once its awaited face check has failed', async ({
  server,
  company,
}) => {
  const { guard } = company;
  const { runId, codes, endRun } = await startPatrol(company, [{ method: 'face' }]);
  const selfieId = randomUUID();
  await submitFaceCheck(guard, runId, codes[0], { selfieId });
  await endRun();
  await server.advanceTime(DAY);
  expect(await getScore(guard)).toBe(100);
  await guard.uploadFile(await createStubPhoto('none'), 'photo', selfieId);
  await server.runDueJobs();
  expect(await getScore(guard)).toBe(99);
});

const scanArbitrary = fc.record({
  pointIndex: fc.nat(2),
  offsetM: fc.constantFrom(0, 0, 60),
  face: fc.constantFrom(null, null, 'own', 'doubtful', 'other', 'none'),
});
const deliveryArbitrary = fc.record({
  itemIndex: fc.nat(),
  delayMs: fc.constantFrom(0, 0, MINUTE, 5 * HOUR),
});

/** Returns a function that sends each queued item of a run: its start first, then in recorded order. */
function createQueuedItems(guard, { routeId, codes }, runId, { scans, isEnded }) {
  const startedAt = guard.server.getTime();
  const items = [
    () => guard.call(runRoutes.start, { id: runId, routeId, version: 1, at: startedAt }),
  ];
  for (const [index, { pointIndex, offsetM, face }] of scans.entries()) {
    const code = codes[pointIndex];
    const scan = {
      id: randomUUID(),
      selfieId: randomUUID(),
      at: plus(startedAt, (index + 1) * MINUTE),
      position: createPosition(moved(code, 0, offsetM)),
    };
    if (face)
      items.push(
        () => submitFaceCheck(guard, runId, code, scan),
        async () => guard.uploadFile(await createStubPhoto(face), 'photo', scan.selfieId),
      );
    else items.push(() => scanCheckpoint(guard, runId, code, code, scan));
  }
  if (isEnded)
    items.push(() => guard.call(runRoutes.end, { runId, at: plus(startedAt, 20 * MINUTE) }));
  return items;
}

/** Sends the start, then `deliveries`, then every item that they left out. Returns the result. */
async function deliverRun(guard, route, recording, deliveries) {
  const { server } = guard;
  const runId = randomUUID();
  const scoreBefore = await getScore(guard);
  const items = createQueuedItems(guard, route, runId, recording);
  const unsentItems = new Set(items.slice(1));
  await server.advanceTime(30 * MINUTE);
  await items[0]();
  for (const { itemIndex, delayMs } of deliveries) {
    const sendItem = items[itemIndex % items.length];
    await server.advanceTime(delayMs);
    await sendItem();
    unsentItems.delete(sendItem);
  }
  for (const sendItem of unsentItems) await sendItem();
  await server.advanceTime(5 * HOUR);
  const [{ state, hitCount, flags, startedAt, endedAt }] = (await guard.call(runRoutes.list, {}))
    .items;
  const { scans } = await guard.call(runRoutes.get, { runId });
  return {
    state,
    hitCount,
    flags,
    durationMs: between(startedAt, endedAt),
    outcomes: scans.map((scan) => scan.outcome),
    scoreChange: (await getScore(guard)) - scoreBefore,
  };
}

test(
  "any order, repetition or delay of a run's queued items gives the same run and score",
  { timeout: 120_000 },
  async ({ company }) => {
    const { admin, guard } = company;
    const route = await createPatrolRoute(company, Array(3).fill({ method: 'either' }));
    await enrolStubFace(admin, guard);
    await fc.assert(
      fc.asyncProperty(
        fc.record({
          scans: fc.array(scanArbitrary, { minLength: 2, maxLength: 6 }),
          isEnded: fc.boolean(),
        }),
        fc.array(deliveryArbitrary, { minLength: 6, maxLength: 14 }),
        async (recording, deliveries) => {
          const expected = await deliverRun(guard, route, recording, []);
          expect(await deliverRun(guard, route, recording, deliveries)).toEqual(expected);
        },
      ),
      // 16 pairs of runs cost at most 96 points, so the score is never clamped.
      { seed: 3, numRuns: 16, endOnFailure: true },
    );
  },
);
