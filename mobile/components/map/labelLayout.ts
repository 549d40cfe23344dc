import type { Point } from '@watchround/core/rules/mercator';
import type { MarkerCluster } from './clusterMarkers';
import { markerRadii, type MapFence, type MapMarker } from './shapes';

/** With more markers on screen, only alarms and the selected marker are labelled. */
const MAX_LABELLED_MARKERS = 40;
const MIN_LABELLED_FENCE_PIXELS = 20;
const MAX_LABEL_LENGTH = 24;
const LINE_PIXELS = 16;
const CHARACTER_PIXELS = 7;
const LABEL_GAP_PIXELS = 8;

export interface FenceCircle {
  fence: MapFence;
  pixel: Point;
  radius: number;
}

interface LabelCandidate {
  shape: MapMarker | MapFence;
  text: string;
  pixel: Point;
  /** Distances from `pixel` down to the baseline, in order of preference. */
  offsets: number[];
}

/** `x` is the centre and `y` the baseline. */
type LabelBox = Point & { width: number };

export function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : label;
}

/** SVG text cannot be measured before it is drawn. A Chinese or full-width character counts double. */
export const estimateLabelWidth = (label: string): number =>
  truncateLabel(label).replace(/[\u3000-\u9fff\uff00-\uff60]/g, 'xx').length * CHARACTER_PIXELS;

const doBoxesOverlap = (first: LabelBox, second: LabelBox): boolean =>
  Math.abs(first.y - second.y) < LINE_PIXELS &&
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP_PIXELS;

const doesMarkerCoverBox = ({ marker, pixel }: MarkerCluster, box: LabelBox): boolean =>
  Math.abs(pixel.y - (box.y - LINE_PIXELS / 2)) < markerRadii[marker.kind] + LINE_PIXELS / 2 &&
  Math.abs(pixel.x - box.x) < markerRadii[marker.kind] + box.width / 2;

const getOffsetAbove = (radius: number): number => -radius - 6;
const getOffsetBelow = (radius: number): number => radius + 14;

function getPriority({ isAlarm, isSelected, kind }: MapMarker): number {
  if (isAlarm) return 3;
  if (isSelected) return 2;
  return kind === 'alert' ? 1 : 0;
}

/** Highest priority first, and among equals the topmost marker first. */
function listMarkerCandidates(clusters: MarkerCluster[]): LabelCandidate[] {
  const isCrowded = clusters.length > MAX_LABELLED_MARKERS;
  return clusters
    .filter(
      ({ marker, count }) => count === 1 && (!isCrowded || marker.isAlarm || marker.isSelected),
    )
    .reverse()
    .sort((first, second) => getPriority(second.marker) - getPriority(first.marker))
    .flatMap(({ marker, pixel }) => {
      if (!marker.label) return [];
      const radius = markerRadii[marker.kind];
      const offsets = [getOffsetBelow(radius), getOffsetAbove(radius)];
      return { shape: marker, text: marker.label, pixel, offsets };
    });
}

/** Markers are drawn over a fence's label, so it prefers the bottom if one covers the top. */
const listFenceCandidates = (circles: FenceCircle[], clusters: MarkerCluster[]): LabelCandidate[] =>
  circles.flatMap(({ fence, pixel, radius }) => {
    if (!fence.name || radius < MIN_LABELLED_FENCE_PIXELS) return [];
    const offsets = [getOffsetAbove(radius), getOffsetBelow(radius)];
    const topBox = {
      x: pixel.x,
      y: pixel.y + getOffsetAbove(radius),
      width: estimateLabelWidth(fence.name),
    };
    if (clusters.some((cluster) => doesMarkerCoverBox(cluster, topBox))) offsets.reverse();
    return { shape: fence, text: fence.name, pixel, offsets };
  });

/**
 * Returns the baseline offset of each label that is drawn. A label that would overlap one of higher
 * priority moves to the other side of its shape, or else is omitted. Fences have the lowest priority.
 */
export function layOutLabels(
  clusters: MarkerCluster[],
  circles: FenceCircle[],
): Map<MapMarker | MapFence, number> {
  const candidates = [...listMarkerCandidates(clusters), ...listFenceCandidates(circles, clusters)];
  const offsetsByShape = new Map<MapMarker | MapFence, number>();
  const occupiedBoxes: LabelBox[] = [];
  for (const { shape, text, pixel, offsets } of candidates) {
    const width = estimateLabelWidth(text);
    const freeBox = offsets
      .map((offset) => ({ x: pixel.x, y: pixel.y + offset, width, offset }))
      .find((box) => !occupiedBoxes.some((other) => doBoxesOverlap(box, other)));
    if (!freeBox) continue;
    occupiedBoxes.push(freeBox);
    offsetsByShape.set(shape, freeBox.offset);
  }
  return offsetsByShape;
}
