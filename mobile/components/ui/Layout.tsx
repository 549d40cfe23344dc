import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the remaining space of its parent. */
  grow?: boolean;
  /** Adds the page padding. */
  padded?: boolean;
  centered?: boolean;
}

export function Column({ gap = 'gap', grow, padded, centered, style, ...props }: Props) {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : space[gap] },
        grow && styles.grow,
        padded && styles.padded,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = 'small', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Equal columns, as many as fit at `minColumnWidth`, which grows with the user's text size. */
export function Grid({
  minColumnWidth,
  maxColumnCount = Infinity,
  children,
}: {
  minColumnWidth: number;
  maxColumnCount?: number;
  children: ReactNode;
}) {
  const [width, setWidth] = useState(340);
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (minColumnWidth * Math.max(1, fontScale) + space.gap));
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  padded: { padding: space.page },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2 },
  cell: { padding: space.gap / 2 },
});
