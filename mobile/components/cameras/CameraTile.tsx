import { useIsFocused } from '@react-navigation/native';
import type { Camera } from '@watchround/core/routes/cameras';
import { SECOND } from '@watchround/core/time';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Caption, Text } from '@/components/ui/Text';
import { radius, themed } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';
import { LivePlayer } from './LivePlayer';

/** How often camera reads are repeated, for the status and for new tickets. */
export const CAMERA_POLL_MS = 10 * SECOND;
const PLAYBACK_RETRY_MS = 3 * SECOND;

function StatusMessage({ status }: Pick<Camera, 'status'>) {
  const t = useText();
  return (
    <Column grow centered padded gap="tight">
      <Icon
        name={status === 'live' ? 'videocam' : 'videocam-off'}
        size="statistic"
        colour="onBandMuted"
      />
      <Text variant="detail" colour="onBand" centered>
        {t(`cameras.hint.${status}`)}
      </Text>
    </Column>
  );
}

function RetryingPlayer({ url }: { url: string }) {
  const [playback, setPlayback] = useState<'loading' | 'playing' | 'failed'>('loading');
  useEffect(() => {
    if (playback !== 'failed') return;
    const timer = setTimeout(() => setPlayback('loading'), PLAYBACK_RETRY_MS);
    return () => clearTimeout(timer);
  }, [playback]);
  return (
    <>
      {playback !== 'failed' && (
        <LivePlayer
          url={url}
          onPlaying={() => setPlayback('playing')}
          onError={() => setPlayback('failed')}
        />
      )}
      {playback !== 'playing' && <StatusMessage status="live" />}
    </>
  );
}

export function CameraTile({ camera, children }: { camera: Camera; children?: ReactNode }) {
  const t = useText();
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <Card>
      <View role="group" aria-label={camera.name} style={styles.viewport}>
        {camera.streamUrl && isFocused ? (
          <RetryingPlayer url={camera.streamUrl} />
        ) : (
          <StatusMessage status={camera.status} />
        )}
      </View>
      <Row>
        <Column gap="none" grow>
          <Text variant="button">{camera.name}</Text>
          <Caption>{camera.postName}</Caption>
        </Column>
        <Pill
          tone={camera.status === 'live' ? 'solid' : 'quiet'}
          label={t(`cameras.status.${camera.status}`)}
        />
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themed((colours) => ({
  viewport: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colours.bandFill,
  },
}));
