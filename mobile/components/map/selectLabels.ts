import type { MarkerCluster } from './clusterMarkers';

const MAX_LABELLED_MARKERS = 40;
const MAX_LABEL_LENGTH = 24;
const LINE_PIXELS = 16;
const CHARACTER_PIXELS = 7;

export function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : label;
}

/** SVG text cannot be measured before it is drawn. A Chinese character counts double. */
const estimateLabelWidth = ({ marker: { label = '' } }: MarkerCluster): number =>
  truncateLabel(label).replace(/[\u3000-\u9fff]/g, 'xx').length * CHARACTER_PIXELS;

const doLabelsOverlap = (first: MarkerCluster, second: MarkerCluster): boolean =>
  Math.abs(first.pixel.y - second.pixel.y) < LINE_PIXELS &&
  Math.abs(first.pixel.x - second.pixel.x) <
    (estimateLabelWidth(first) + estimateLabelWidth(second)) / 2;

/** Returns the markers whose label is drawn. Where labels overlap, the selected or the topmost marker keeps its own. */
export function selectLabelledClusters(clusters: MarkerCluster[]): MarkerCluster[] {
  const labelled = clusters.filter(({ marker }) => marker.isSelected);
  if (clusters.length > MAX_LABELLED_MARKERS) return labelled;
  for (const cluster of clusters
    .filter(({ marker, count }) => count === 1 && marker.label)
    .reverse())
    if (!labelled.some((other) => doLabelsOverlap(cluster, other))) labelled.push(cluster);
  return labelled;
}
