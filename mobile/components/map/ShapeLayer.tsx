import { projectLocation, type Point } from '@watchround/core/rules/mercator';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Polyline, Text } from 'react-native-svg';
import { fonts, mapColours } from '@/constants/theme';
import { getMetresPerPixel, toPixel, type Viewport } from '@/lib/utils/viewport';
import type { MarkerCluster } from './clusterMarkers';
import { selectLabelledClusters, truncateLabel } from './selectLabels';
import type { MapFence, MapMarker, MapPath, MapShapes } from './shapes';

const MIN_FENCE_PIXELS = 4;
const MIN_LABELLED_FENCE_PIXELS = 20;

const markerStyles: Record<MapMarker['kind'], { radius: number; fill: string; ink: string }> = {
  person: { radius: 14, fill: mapColours.action, ink: mapColours.card },
  stale: { radius: 14, fill: mapColours.fill, ink: mapColours.muted },
  pending: { radius: 12, fill: mapColours.card, ink: mapColours.action },
  done: { radius: 12, fill: mapColours.action, ink: mapColours.card },
  alert: { radius: 12, fill: mapColours.danger, ink: mapColours.card },
  self: { radius: 7, fill: mapColours.action, ink: mapColours.card },
};
const font = { fontFamily: fonts.semibold, fontSize: 11, textAnchor: 'middle' } as const;

function MapLabel({ x, y, text }: Point & { text: string }) {
  const label = truncateLabel(text);
  return (
    <>
      <Text {...font} x={x} y={y} stroke={mapColours.card} strokeWidth={4} strokeLinejoin="round">
        {label}
      </Text>
      <Text {...font} x={x} y={y} fill={mapColours.text}>
        {label}
      </Text>
    </>
  );
}

const MarkerSymbol = memo(function MarkerSymbol({
  kind,
  symbol,
  label,
  isSelected,
}: Pick<MapMarker, 'kind' | 'symbol' | 'label' | 'isSelected'>) {
  const { radius, fill, ink } = markerStyles[kind];
  return (
    <>
      {(isSelected || kind === 'self') && (
        <Circle r={radius + 8} fill={mapColours.action} opacity={0.2} />
      )}
      <Circle r={radius} fill={fill} stroke={ink} strokeWidth={2} />
      {!!symbol && (
        <Text {...font} y={4} fill={ink}>
          {symbol}
        </Text>
      )}
      {!!label && <MapLabel x={0} y={radius + 14} text={label} />}
    </>
  );
});

function FenceShape({ viewport, fence }: { viewport: Viewport; fence: MapFence }) {
  const { x, y } = toPixel(viewport, projectLocation(fence));
  const radius = fence.radiusM / getMetresPerPixel(viewport);
  if (
    radius < MIN_FENCE_PIXELS ||
    Math.min(x, y, viewport.width - x, viewport.height - y) < -radius
  )
    return null;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={mapColours.action}
        fillOpacity={0.06}
        stroke={mapColours.action}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      {!!fence.name && radius >= MIN_LABELLED_FENCE_PIXELS && (
        <MapLabel x={x} y={y - radius - 6} text={fence.name} />
      )}
    </>
  );
}

function PathShape({ viewport, path }: { viewport: Viewport; path: MapPath }) {
  const pixels = path.points.map((location) => toPixel(viewport, projectLocation(location)));
  return (
    <Polyline
      points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={path.isDashed ? mapColours.muted : mapColours.action}
      strokeWidth={path.isDashed ? 2 : 3}
      strokeDasharray={path.isDashed ? '2 6' : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function ShapeLayer({
  viewport,
  clusters,
  fences = [],
  paths = [],
}: MapShapes & { viewport: Viewport; clusters: MarkerCluster[] }) {
  const labelledIds = selectLabelledClusters(clusters).map(({ marker }) => marker.id);
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      {fences.map((fence) => (
        <FenceShape key={fence.id} viewport={viewport} fence={fence} />
      ))}
      {paths.map((path, index) => (
        <PathShape key={index} viewport={viewport} path={path} />
      ))}
      {clusters.map(({ marker, pixel, count }) => (
        <G
          key={marker.id}
          testID={`marker-${marker.id}`}
          transform={`translate(${pixel.x} ${pixel.y})`}
        >
          {count > 1 ? (
            <MarkerSymbol kind="person" symbol={String(count)} isSelected />
          ) : (
            <MarkerSymbol
              kind={marker.kind}
              symbol={marker.symbol}
              isSelected={marker.isSelected}
              label={labelledIds.includes(marker.id) ? marker.label : undefined}
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
