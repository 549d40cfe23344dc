import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM, moved, parseCoordinates } from './geo';
import { projectLocation, unprojectPoint } from './mercator';

const locations = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -179, max: 179, noNaN: true }),
});

test('distanceM measures the offset that moved applies', () => {
  const offsets = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(locations, offsets, offsets, (origin, northM, eastM) => {
      expect(distanceM(origin, moved(origin, northM, eastM))).toBeCloseTo(
        Math.hypot(northM, eastM),
        1,
      );
    }),
    { seed: 1 },
  );
});

test('unprojectPoint inverts projectLocation', () => {
  fc.assert(
    fc.property(locations, (location) => {
      expect(distanceM(location, unprojectPoint(projectLocation(location)))).toBeLessThan(0.001);
    }),
    { seed: 1 },
  );
});

test.for([
  '60.17, 24.94',
  '60,17; 24,94',
  '６０．１７，２４．９４',
  '(60.17 24.94)',
  '24.94°e 60.17°n',
])('parses "%s"', (text) => {
  expect(parseCoordinates(text, 'WGS84')).toEqual({ lat: 60.17, lng: 24.94 });
});

test.for(['', '60.17', '200, 200', 'North Gate'])('rejects "%s"', (text) => {
  expect(parseCoordinates(text, 'WGS84')).toBeNull();
});

test('converts GCJ-02 with the longitude first', () => {
  expect(
    distanceM(parseCoordinates('116.39747,39.90872', 'GCJ02'), { lat: 39.90732, lng: 116.39123 }),
  ).toBeLessThan(5);
});
