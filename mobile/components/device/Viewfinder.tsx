import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space, themed } from '@/constants/theme';

interface Props {
  shape: 'square' | 'oval';
  hint: string;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({ shape, hint, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {children}
      <Column centered padded style={styles.overlay}>
        <View style={[styles.frame, styles[shape]]} />
        <Text variant="strong" colour="onBand" centered style={styles.hint}>
          {hint}
        </Text>
      </Column>
    </View>
  );
}

const useStyles = themed((colours) => ({
  container: { flex: 1, backgroundColor: colours.band },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  frame: { width: 240, borderWidth: 3, borderColor: colours.onBand },
  square: { height: 240, borderRadius: radius.hero },
  oval: { height: 310, borderRadius: radius.round },
  hint: {
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.field,
    backgroundColor: colours.band,
  },
}));
