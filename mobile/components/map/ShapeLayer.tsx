import { projectLocation, type Point } from '@watchround/core/rules/mercator';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Polyline, Text } from 'react-native-svg';
import { fonts, mapColours } from '@/constants/theme';
import { getMetresPerPixel, toPixel, type Viewport } from '@/lib/utils/viewport';
import type { MarkerCluster } from './clusterMarkers';
import { layOutLabels, truncateLabel, type FenceCircle } from './labelLayout';
import { markerRadii, type MapFence, type MapMarker, type MapPath, type MapShapes } from './shapes';

const MIN_FENCE_PIXELS = 4;

const markerStyles: Record<MapMarker['kind'], { fill: string; ink: string }> = {
  person: { fill: mapColours.action, ink: mapColours.card },
  stale: { fill: mapColours.fill, ink: mapColours.muted },
  pending: { fill: mapColours.card, ink: mapColours.action },
  done: { fill: mapColours.action, ink: mapColours.card },
  alert: { fill: mapColours.danger, ink: mapColours.card },
  self: { fill: mapColours.action, ink: mapColours.card },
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
  labelOffset,
  isSelected,
}: Pick<MapMarker, 'kind' | 'symbol' | 'label' | 'isSelected'> & { labelOffset?: number }) {
  const { fill, ink } = markerStyles[kind];
  const radius = markerRadii[kind];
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
      {!!label && labelOffset !== undefined && <MapLabel x={0} y={labelOffset} text={label} />}
    </>
  );
});

/** Drops the fences that are off screen or too small to see. */
const projectFences = (viewport: Viewport, fences: MapFence[]): FenceCircle[] =>
  fences
    .map((fence) => ({
      fence,
      pixel: toPixel(viewport, projectLocation(fence)),
      radius: fence.radiusM / getMetresPerPixel(viewport),
    }))
    .filter(
      ({ pixel: { x, y }, radius }) =>
        radius >= MIN_FENCE_PIXELS &&
        Math.min(x, y, viewport.width - x, viewport.height - y) >= -radius,
    );

function FenceShape({
  fence,
  pixel: { x, y },
  radius,
  labelOffset,
}: FenceCircle & { labelOffset?: number }) {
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
      {!!fence.name && labelOffset !== undefined && (
        <MapLabel x={x} y={y + labelOffset} text={fence.name} />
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
  const circles = projectFences(viewport, fences);
  const labelOffsets = layOutLabels(clusters, circles);
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      {circles.map((circle) => (
        <FenceShape
          key={circle.fence.id}
          {...circle}
          labelOffset={labelOffsets.get(circle.fence)}
        />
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
              label={marker.label}
              labelOffset={labelOffsets.get(marker)}
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
