import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { radius, space, themed, usePalette } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface Bar {
  label: string;
  value: number;
  /** Defaults to the value. */
  valueLabel?: string;
  onPress?(): void;
}

/** Horizontal bars. `maxValue` defaults to the largest value. */
export function BarChart({ bars, maxValue }: { bars: Bar[]; maxValue?: number }) {
  const styles = useStyles();
  const scale = 100 / (maxValue ?? Math.max(1, ...bars.map((bar) => bar.value)));
  return (
    <View>
      {bars.map(({ label, value, valueLabel, onPress }, index) => {
        const content = (
          <>
            <Row>
              <Text grow>{label}</Text>
              <Text variant="strong">{valueLabel ?? value}</Text>
            </Row>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${value * scale}%` }]} />
            </View>
          </>
        );
        return onPress ? (
          <Touchable key={index} onPress={onPress} style={styles.barRow}>
            {content}
          </Touchable>
        ) : (
          <View key={index} style={styles.barRow}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const CHART_HEIGHT = 140;
const CHART_INSET = 8;

interface LineChartProps {
  /** One label per value; the first and last are shown. */
  labels: string[];
  /** One or two series. The second is dashed. */
  series: { name: string; values: number[] }[];
  /** The value axis includes these as well as the data. */
  includeValues?: number[];
}

export function LineChart({ labels, series, includeValues = [0] }: LineChartProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const allValues = [...includeValues, ...series.flatMap(({ values }) => values)];
  const minValue = Math.floor(Math.min(...allValues));
  const maxValue = Math.ceil(Math.max(minValue + 1, ...allValues));
  const toX = (index: number) =>
    CHART_INSET + (index * (width - 2 * CHART_INSET)) / Math.max(1, labels.length - 1);
  const toY = (value: number) =>
    CHART_INSET + ((maxValue - value) * (CHART_HEIGHT - 2 * CHART_INSET)) / (maxValue - minValue);
  const getStrokeProps = (seriesIndex: number) => ({
    stroke: seriesIndex ? palette.muted : palette.action,
    strokeWidth: 2.5,
    strokeDasharray: seriesIndex ? '5 4' : undefined,
  });
  return (
    <Column
      gap="tight"
      accessible
      role="img"
      aria-label={series.map(({ name, values }) => `${name}: ${values.join(', ')}`).join('; ')}
    >
      <Row>
        <View style={styles.valueAxis}>
          <Caption>{maxValue}</Caption>
          <Caption>{minValue}</Caption>
        </View>
        <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={CHART_HEIGHT}>
            {[minValue, (minValue + maxValue) / 2, maxValue].map((value) => (
              <Line
                key={value}
                x2={width}
                y1={toY(value)}
                y2={toY(value)}
                stroke={palette.divider}
              />
            ))}
            {series.map(({ name, values }, seriesIndex) => (
              <Polyline
                key={name}
                points={values.map((value, index) => `${toX(index)},${toY(value)}`).join(' ')}
                fill="none"
                strokeLinejoin="round"
                {...getStrokeProps(seriesIndex)}
              />
            ))}
            {series[0]?.values.slice(-1).map((value) => (
              <Circle
                key="last"
                cx={toX(labels.length - 1)}
                cy={toY(value)}
                r={4}
                fill={palette.action}
              />
            ))}
          </Svg>
        </Column>
      </Row>
      <Row>
        <Caption grow>{labels[0]}</Caption>
        <Caption>{labels.at(-1)}</Caption>
      </Row>
      {series[1] && (
        <Row gap="page" wrap centered>
          {series.map(({ name }, seriesIndex) => (
            <Row key={name}>
              <Svg width={24} height={4}>
                <Line x2={24} y1={2} y2={2} {...getStrokeProps(seriesIndex)} />
              </Svg>
              <Caption>{name}</Caption>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themed((colours) => ({
  barRow: { gap: space.tight, paddingVertical: space.small },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colours.fill,
  },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colours.action },
  valueAxis: { height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
}));
