import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plus, SECOND } from '../time';
import { advanceFenceState, createFenceState, DRIFT_MARGIN_M } from './fence';
import { moved } from './geo';

const fence = { lat: 60.17, lng: 24.94, radiusM: 100 };

function countExits(distancesM, { accuracyM = 5, intervalMs = 30 * SECOND } = {}) {
  let state = createFenceState('duty');
  let exitCount = 0;
  for (const [index, distanceM] of distancesM.entries()) {
    const at = plus('2027-02-01T06:00:00.000Z', index * intervalMs);
    const nextState = advanceFenceState(state, fence, {
      ...moved(fence, distanceM),
      accuracyM,
      mocked: false,
      at,
    });
    if (nextState.hasExited && !state.hasExited) exitCount++;
    state = nextState;
  }
  return exitCount;
}

test('drift within the accuracy and the margin is never an exit', () => {
  const distances = fc.array(fc.integer({ min: 0, max: fence.radiusM + DRIFT_MARGIN_M - 1 }), {
    minLength: 5,
    maxLength: 50,
  });
  fc.assert(
    fc.property(distances, fc.nat(2000), (distancesM, accuracyM) => {
      expect(
        countExits(
          distancesM.map((distanceM) => distanceM + accuracyM),
          { accuracyM },
        ),
      ).toBe(0);
    }),
    { seed: 1 },
  );
});

test('two outliers in a row are not an exit', () => {
  expect(countExits([20, 900, 900, 20, 900, 20])).toBe(0);
});

test('a burst of outliers shorter than a minute is not an exit', () => {
  expect(countExits([900, 900, 900, 900, 20], { intervalMs: SECOND })).toBe(0);
});

test('a departure is one exit, also after drift back to the edge', () => {
  expect(countExits([300, 300, 300, 110, 300, 300, 300])).toBe(1);
});

test('a second departure after a return is a second exit', () => {
  expect(countExits([300, 300, 300, 20, 300, 300, 300])).toBe(2);
});
