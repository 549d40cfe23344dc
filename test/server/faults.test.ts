import { expect, test } from 'vitest';
import { runFaultScenario } from '../../bench/faults/scenario';

test('no queued item is lost or doubled under one fault of each kind', async () => {
  await import('../../scripts/buildServer');
  const result = await runFaultScenario({
    seed: 1,
    faultCount: 5,
    deviceCount: 3,
    itemsPerRound: 40,
  });
  expect(result).toMatchObject({ lostCount: 0, doubledCount: 0, undeliveredAlarmCount: 0 });
  expect(result.failedAttemptCount).toBeGreaterThan(0);
}, 300_000);
