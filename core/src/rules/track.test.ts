import { expect, test } from 'vitest';
import { SECOND, toInstant } from '../time';
import { moved } from './geo';
import { isNextPoint, splitAtGaps } from './track';

const createPoint = (seconds, northM) => ({
  ...moved({ lat: 60, lng: 25 }, northM),
  accuracyM: 5,
  mocked: false,
  at: toInstant(seconds * SECOND),
});

test('keeps a fix 400 m away after a 10-minute gap', () => {
  expect(isNextPoint(createPoint(0, 0), createPoint(600, 400))).toBe(true);
});

test('drops a fix that implies an impossible speed', () => {
  expect(isNextPoint(createPoint(0, 0), createPoint(30, 5000))).toBe(false);
});

test('splits a track at a signal gap', () => {
  const points = [createPoint(0, 0), createPoint(30, 20), createPoint(630, 420)];
  expect(splitAtGaps(points)).toEqual([points.slice(0, 2), points.slice(2)]);
});
