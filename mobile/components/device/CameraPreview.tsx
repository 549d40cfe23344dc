import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space, themed } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';

interface Props extends CameraViewProps {
  frameShape: 'square' | 'oval';
  hint: string;
  ref?: Ref<CameraView>;
}

/** The camera's picture under a frame and a hint. Requires the camera permission. */
export function CameraPreview({ frameShape, hint, ...cameraProps }: Props) {
  const t = useText();
  const styles = useStyles();
  const [hasMountError, setHasMountError] = useState(false);
  if (hasMountError)
    return (
      <EmptyState
        icon="no-photography"
        title={t('device.cameraFailed')}
        hint={t('device.cameraFailedHint')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => setHasMountError(false)} />
      </EmptyState>
    );
  return (
    <View style={styles.container}>
      <CameraView
        style={StyleSheet.absoluteFill}
        onMountError={() => setHasMountError(true)}
        {...cameraProps}
      />
      <Column centered padded style={styles.overlay}>
        <View style={[styles.frame, styles[frameShape]]} />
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
