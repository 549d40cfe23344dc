import { SIGNATURE_SIZE, toSignaturePath, type Stroke } from '@watchround/core/rules/contract';
import { useRef, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, themed, usePalette } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;
const BASELINE_PATH = `M40,${0.78 * HEIGHT}H${WIDTH - 40}`;

const clampCoordinate = (value: number, max: number): number =>
  Math.round(Math.min(Math.max(value, 0), max));

export function SignaturePad({
  strokes,
  onChange,
}: {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}) {
  const t = useText();
  const styles = useStyles();
  const palette = usePalette();
  const scale = useRef(1);
  // On Android `locationX` is relative to the view under the finger, so moves use page coordinates.
  const origin = useRef({ x: 0, y: 0 });

  const toPoint = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Stroke[number] => [
    clampCoordinate((pageX - origin.current.x) * scale.current, WIDTH),
    clampCoordinate((pageY - origin.current.y) * scale.current, HEIGHT),
  ];

  function startStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    const point = toPoint(event);
    onChange((previous) => [...previous, [point]]);
  }

  function extendStroke(event: GestureResponderEvent): void {
    const point = toPoint(event);
    onChange((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), point]]);
  }

  return (
    <View
      role="img"
      aria-label={t('signing.signature')}
      style={styles.pad}
      onLayout={({ nativeEvent }) => (scale.current = WIDTH / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={BASELINE_PATH} stroke={palette.border} strokeWidth={2} strokeDasharray="8 8" />
          <Path
            d={toSignaturePath(strokes)}
            fill="none"
            stroke={palette.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  pad: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    touchAction: 'none',
    userSelect: 'none',
  },
  drawing: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
}));
