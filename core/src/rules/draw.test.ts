import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { drawPairs } from './draw';

const inspectorIds = ['a', 'b', 'c', 'd'];
const postIds = ['p', 'q', 'r', 's', 't'];
const arbitraryInput = fc.record({
  inspectorIds: fc.subarray(inspectorIds, { minLength: 1 }),
  postIds: fc.subarray(postIds, { minLength: 1 }),
  exclusions: fc.array(
    fc.record({
      inspectorId: fc.constantFrom(...inspectorIds),
      postId: fc.constantFrom(...postIds),
    }),
  ),
  count: fc.integer({ min: 1, max: 5 }),
  seed: fc.string(),
});
const assertProperty = (predicate, numRuns = 300) =>
  fc.assert(fc.property(arbitraryInput, predicate), { seed: 7, numRuns });
const listPermitted = (input, postId) =>
  input.inspectorIds.filter(
    (id) => !input.exclusions.some((pair) => pair.inspectorId === id && pair.postId === postId),
  );
const listEligiblePosts = (input) =>
  input.postIds.filter((postId) => listPermitted(input, postId).length > 0);

test('a draw keeps its exclusions', () => {
  assertProperty((input) => {
    for (const { inspectorId, postId } of drawPairs(input))
      expect(listPermitted(input, postId)).toContain(inspectorId);
  });
});

test('a draw gives as many distinct posts as it can', () => {
  assertProperty((input) => {
    const drawnPostIds = new Set(drawPairs(input).map(({ postId }) => postId));
    expect(drawnPostIds.size).toBe(Math.min(input.count, listEligiblePosts(input).length));
  });
});

test('each eligible post is equally likely, and so is each of its permitted inspectors', () => {
  const drawCount = 3000;
  assertProperty((input) => {
    const pairs = Array.from({ length: drawCount }, (_, index) =>
      drawPairs({ ...input, count: 1, seed: input.seed + index }),
    ).flat();
    for (const postId of listEligiblePosts(input)) {
      const permittedIds = listPermitted(input, postId);
      const expected = drawCount / listEligiblePosts(input).length / permittedIds.length;
      for (const inspectorId of permittedIds) {
        const actual = pairs.filter(
          (pair) => pair.postId === postId && pair.inspectorId === inspectorId,
        ).length;
        expect(Math.abs(actual - expected)).toBeLessThan(4 * Math.sqrt(expected));
      }
    }
  }, 15);
});

test("without exclusions, inspectors' pair counts differ by at most one", () => {
  assertProperty((input) => {
    const pairs = drawPairs({ ...input, exclusions: [] });
    const counts = input.inspectorIds.map(
      (id) => pairs.filter((pair) => pair.inspectorId === id).length,
    );
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
  });
});

test('a pair follows from the seed by the documented formula', () => {
  const hashChoice = (index) =>
    createHash('sha256').update(`seed:${index}`).digest().readUInt32BE();
  expect(drawPairs({ inspectorIds, postIds, exclusions: [], count: 1, seed: 'seed' })).toEqual([
    { postId: postIds[hashChoice(0) % 5], inspectorId: inspectorIds[hashChoice(1) % 4] },
  ]);
});
