import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateLabelWidth, layOutLabels } from '../../mobile/components/map/labelLayout';
import { markerRadii } from '../../mobile/components/map/shapes';

const TEXT_HEIGHT_PIXELS = 15;

const pixels = fc.record({ x: fc.nat(300), y: fc.nat(150) });
const texts = fc.string({ unit: fc.constantFrom('a', 'W', '门'), minLength: 1, maxLength: 30 });
const markers = fc.record({
  kind: fc.constantFrom(...Object.keys(markerRadii)),
  label: texts,
  isAlarm: fc.boolean(),
  isSelected: fc.boolean(),
});
const clusterLists = fc.array(
  fc.record({ marker: markers, pixel: pixels, count: fc.constant(1) }),
  {
    maxLength: 60,
    size: 'max',
  },
);
const circleLists = fc.array(
  fc.record({ fence: fc.record({ name: texts }), pixel: pixels, radius: fc.nat(80) }),
);

function listLabelBounds(clusters, circles) {
  const offsets = layOutLabels(clusters, circles);
  return [...clusters, ...circles].flatMap(({ marker, fence, pixel }) => {
    const offset = offsets.get(marker ?? fence);
    if (offset === undefined) return [];
    const halfWidth = estimateLabelWidth(marker?.label ?? fence.name) / 2;
    const bottom = pixel.y + offset;
    return {
      left: pixel.x - halfWidth,
      right: pixel.x + halfWidth,
      top: bottom - TEXT_HEIGHT_PIXELS,
      bottom,
    };
  });
}

const doBoundsIntersect = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

const createCluster = (marker, y = 0) => ({
  marker: { kind: 'person', label: 'Label', ...marker },
  pixel: { x: 0, y },
  count: 1,
});

test('no two labels of markers or fences overlap', () => {
  fc.assert(
    fc.property(clusterLists, circleLists, (clusters, circles) => {
      const bounds = listLabelBounds(clusters, circles);
      const overlapping = bounds.filter((first, index) =>
        bounds.slice(0, index).some((second) => doBoundsIntersect(first, second)),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 1 },
  );
});

test("only another alarm moves or hides an alarm's label", () => {
  fc.assert(
    fc.property(clusterLists, circleLists, (clusters, circles) => {
      const alarms = clusters.filter(({ marker }) => marker.isAlarm);
      const listAlarmOffsets = (offsets) => alarms.map(({ marker }) => offsets.get(marker));
      expect(listAlarmOffsets(layOutLabels(clusters, circles))).toEqual(
        listAlarmOffsets(layOutLabels(alarms, [])),
      );
    }),
    { seed: 1 },
  );
});

test('of three labels at one point, the second in priority moves above and the third is hidden', () => {
  const clusters = [
    createCluster({ isAlarm: true }),
    createCluster({ isSelected: true }),
    createCluster({}),
  ];
  const offsets = layOutLabels(clusters, []);
  expect(clusters.map(({ marker }) => offsets.get(marker))).toEqual([28, -20, undefined]);
});

test('a crowded map labels only alarms and the selected marker', () => {
  const crowd = Array.from({ length: 40 }, (_, index) => createCluster({}, 100 * (index + 1)));
  const alarm = createCluster({ isAlarm: true });
  const selected = createCluster({ isSelected: true });
  expect([...layOutLabels([...crowd, alarm, selected], []).keys()]).toEqual([
    alarm.marker,
    selected.marker,
  ]);
});

test("a fence's label moves below the fence if a marker covers it", () => {
  const circle = { fence: { name: 'North Gate' }, pixel: { x: 0, y: 100 }, radius: 50 };
  const coveringMarker = createCluster({ label: undefined }, 40);
  expect(layOutLabels([], [circle]).get(circle.fence)).toBeLessThan(-50);
  expect(layOutLabels([coveringMarker], [circle]).get(circle.fence)).toBeGreaterThan(50);
});
