import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { mapColours, space } from '@/constants/theme';
import { useFormats } from '@/lib/hooks/useFormats';
import { listVisibleTiles } from '@/lib/utils/tiles';
import { getScaleStep, toPixel, type Viewport } from '@/lib/utils/viewport';

// Grid lines are offset from a fixed origin nearby, so that they move with the ground while panning.
const GRID_ORIGIN_COUNT = 1024;

function buildGridPath(viewport: Viewport): string {
  const { width, height, centre } = viewport;
  const snapToOrigin = (value: number) => Math.round(value * GRID_ORIGIN_COUNT) / GRID_ORIGIN_COUNT;
  const origin = { x: snapToOrigin(centre.x), y: snapToOrigin(centre.y) };
  const step = getScaleStep({ centre: origin, zoom: viewport.zoom }).pixels;
  const offset = toPixel(viewport, origin);
  let path = '';
  for (let x = offset.x % step; x < width; x += step) path += `M${x} 0V${height}`;
  for (let y = offset.y % step; y < height; y += step) path += `M0 ${y}H${width}`;
  return path;
}

/** A metre grid, covered by the bundled tiles wherever they exist. */
export function BaseLayer({ viewport }: { viewport: Viewport }) {
  return (
    <>
      <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
        <Path d={buildGridPath(viewport)} stroke={mapColours.grid} />
      </Svg>
      {listVisibleTiles(viewport).map(({ key, source, frame }) => (
        <Image key={key} source={source} fadeDuration={0} style={[styles.tile, frame]} />
      ))}
    </>
  );
}

/** The scale bar, and the credit of the most detailed visible tiles. */
export function MapLegend({ viewport }: { viewport: Viewport }) {
  const formats = useFormats();
  const { metres, pixels } = getScaleStep(viewport);
  const credit = listVisibleTiles(viewport).at(-1)?.credit;
  return (
    <View style={styles.legend}>
      <View>
        <Text variant="label" style={styles.scaleText}>
          {formats.distance(metres)}
        </Text>
        <View style={[styles.scaleBar, { width: pixels }]} />
      </View>
      {!!credit && (
        <Text variant="detail" style={styles.credit}>
          {credit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  legend: {
    position: 'absolute',
    left: space.small,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  scaleText: { color: mapColours.text },
  scaleBar: {
    height: 6,
    marginBottom: space.small,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: mapColours.text,
  },
  credit: {
    paddingHorizontal: space.small,
    fontSize: 10,
    color: mapColours.muted,
    backgroundColor: mapColours.card,
  },
});
