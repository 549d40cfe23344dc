import type { Place } from '@watchround/core/fields';
import { projectLocation, unprojectPoint, type Point } from '@watchround/core/rules/mercator';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { mapColours, radius, space, themed } from '@/constants/theme';
import { useMapGestures } from '@/lib/hooks/useMapGestures';
import { useText } from '@/lib/hooks/useText';
import { useWheel } from '@/lib/hooks/useWheel';
import {
  fitCamera,
  fromPixel,
  transformCamera,
  type Camera,
  type Size,
} from '@/lib/utils/viewport';
import { BaseLayer, MapLegend } from './BaseLayer';
import { clusterMarkers } from './clusterMarkers';
import { ShapeLayer } from './ShapeLayer';
import { listShapeLocations, type MapShapes } from './shapes';

const HIT_RADIUS_PIXELS = 22;
const WHEEL_PIXELS_PER_ZOOM = 300;

interface Props extends MapShapes {
  /** Fills its parent if absent. */
  height?: number;
  /** The camera fits these until the user moves it. Defaults to all the shapes. */
  fitLocations?: Place[];
  /** A new value resets the camera to fit. */
  fitKey?: unknown;
  onPress?(location: Place): void;
}

export function MapView({ height, fitLocations, fitKey, onPress, ...shapes }: Props) {
  const t = useText();
  const styles = useStyles();
  const surface = useRef<View>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [userCamera, setUserCamera] = useState<(Camera & { fitKey: unknown }) | null>(null);
  const camera =
    userCamera && userCamera.fitKey === fitKey
      ? userCamera
      : fitCamera(fitLocations ?? listShapeLocations(shapes), size);
  const viewport = { ...camera, ...size };
  const centre = { x: size.width / 2, y: size.height / 2 };
  const projectedMarkers = useMemo(
    () =>
      shapes.markers?.map((marker) => ({ marker, point: projectLocation(marker.location) })) ?? [],
    [shapes.markers],
  );
  const clusters = clusterMarkers(viewport, projectedMarkers);

  function moveCamera(from: Point, to: Point, zoomDelta: number): void {
    setUserCamera((latest) => ({
      ...transformCamera(
        { ...viewport, ...(latest?.fitKey === fitKey && latest) },
        from,
        to,
        zoomDelta,
      ),
      fitKey,
    }));
  }

  function handleTap(tap: Point): void {
    const hit = clusters.findLast(
      ({ marker, pixel, count }) =>
        (marker.onPress || count > 1) &&
        Math.hypot(pixel.x - tap.x, pixel.y - tap.y) <= HIT_RADIUS_PIXELS,
    );
    if (hit) return hit.count > 1 ? moveCamera(hit.pixel, centre, 2) : hit.marker.onPress?.();
    // Pins the camera, so that a shape added by this tap does not refit the map.
    moveCamera(tap, tap, 0);
    onPress?.(unprojectPoint(fromPixel(viewport, tap)));
  }

  const gestures = useMapGestures({ onTransform: moveCamera, onTap: handleTap });
  useWheel(surface, (deltaY, offset) =>
    moveCamera(offset, offset, -deltaY / WHEEL_PIXELS_PER_ZOOM),
  );

  return (
    <View style={[styles.map, height ? [styles.inset, { height }] : styles.fill]}>
      <View
        ref={surface}
        role="img"
        aria-label={t('map.title')}
        style={styles.surface}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        {...gestures}
      >
        {size.width > 0 && (
          <View style={styles.layers}>
            <BaseLayer viewport={viewport} />
            <ShapeLayer viewport={viewport} clusters={clusters} {...shapes} />
            <MapLegend viewport={viewport} />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="add"
          label={t('map.zoomIn')}
          onPress={() => moveCamera(centre, centre, 1)}
        />
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          onPress={() => moveCamera(centre, centre, -1)}
        />
        <IconButton
          icon="center-focus-strong"
          label={t('map.fit')}
          onPress={() => setUserCamera(null)}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  map: { overflow: 'hidden', backgroundColor: mapColours.ground },
  fill: { flex: 1 },
  inset: { borderRadius: radius.panel, borderWidth: 1, borderColor: colours.border },
  // The last two stop a browser from scrolling the page or selecting labels during a drag.
  surface: { flex: 1, touchAction: 'none', userSelect: 'none' },
  layers: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    top: space.small,
    right: space.small,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
