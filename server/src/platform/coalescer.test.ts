import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createCoalescer } from './coalescer';

test('callers that arrive during an execution share the next one', async () => {
  const coalesce = createCoalescer();
  let executionCount = 0;
  const load = async () => ++executionCount;

  const results = await Promise.all(Array.from({ length: 4 }, () => coalesce('key', load)));

  expect(results).toEqual([1, 2, 2, 2]);
});

test('callers with different keys share nothing', async () => {
  const coalesce = createCoalescer();
  const keys = ['a', 'a', 'b', 'b'];

  const results = await Promise.all(keys.map((key) => coalesce(key, async () => key)));

  expect(results).toEqual(keys);
});

test('a failed execution does not fail the callers that wait for the next', async () => {
  const coalesce = createCoalescer();
  const load = vi.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('rows');

  const results = await Promise.allSettled([coalesce('key', load), coalesce('key', load)]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'rows' }]);
});

test('no caller gets a result from before its call, in any interleaving', () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const coalesce = createCoalescer();
      let version = 0;
      const load = () => scheduler.schedule(Promise.resolve(version));
      async function writeAndRead() {
        await scheduler.schedule(Promise.resolve());
        const writtenVersion = ++version;
        expect(await coalesce('key', load)).toBeGreaterThanOrEqual(writtenVersion);
      }
      await scheduler.waitFor(Promise.all(Array.from({ length: 6 }, writeAndRead)));
    }),
    { seed: 1 },
  ));
