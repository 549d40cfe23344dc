import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { radius, themed, touch } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';

const STEP_SECONDS = 5;

interface Props {
  currentSeconds: number;
  totalSeconds: number;
  onSeek(seconds: number): void;
}

export function SeekBar({ currentSeconds, totalSeconds, onSeek }: Props) {
  const t = useText();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const seekClamped = (seconds: number) => onSeek(Math.min(totalSeconds, Math.max(0, seconds)));
  const seekToTouch = ({ nativeEvent }: GestureResponderEvent) =>
    seekClamped((totalSeconds * nativeEvent.locationX) / width);
  const playedShare = totalSeconds > 0 ? Math.min(1, currentSeconds / totalSeconds) : 0;
  return (
    <View
      accessible
      role="slider"
      aria-label={t('media.seek')}
      aria-valuemin={0}
      aria-valuemax={Math.round(totalSeconds)}
      aria-valuenow={Math.round(currentSeconds)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekClamped(
          currentSeconds + (nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS),
        )
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={seekToTouch}
      onResponderRelease={seekToTouch}
      style={styles.touchArea}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: `${100 * playedShare}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  touchArea: { flex: 1, minHeight: touch.field, justifyContent: 'center' },
  // Without pointer events, so that `locationX` is relative to the touch area.
  track: { pointerEvents: 'none', borderRadius: radius.round, backgroundColor: colours.border },
  played: { height: 6, minWidth: 6, borderRadius: radius.round, backgroundColor: colours.action },
}));
