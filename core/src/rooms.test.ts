import { expect, test } from 'vitest';
import { getVideoEncoding, ROOM_CAPACITY } from './rooms';

test.for([2, 3, 4, 5, 6, 7])(
  'the total uplink with %i peers is at most that with one',
  (peerCount) => {
    expect(peerCount * getVideoEncoding(peerCount, false).maxBitrate).toBeLessThanOrEqual(
      getVideoEncoding(1, false).maxBitrate,
    );
  },
);

test('a full room halves the camera resolution', () => {
  expect(getVideoEncoding(ROOM_CAPACITY - 1, false).scaleResolutionDownBy).toBe(2);
});

test('a shared screen keeps its resolution in a full room', () => {
  expect(getVideoEncoding(ROOM_CAPACITY - 1, true).scaleResolutionDownBy).toBe(1);
});
