import type { Participant, ParticipantState } from '@watchround/core/rooms';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/states';
import { radius, space, themed } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';
import { RoomClient } from '@/lib/services/rooms/roomClient';
import { AudioTrackPlayer, VideoTrackView } from './TrackPlayers';

interface TileProps {
  name: string;
  state: ParticipantState;
  isSpeaking: boolean;
  /** Replaces the placeholder icon. */
  children?: ReactNode;
}

function Indicator({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} colour="onBand" />
    </View>
  );
}

/** Fills its parent. */
function Tile({ name, state, isSpeaking, children }: TileProps) {
  const t = useText();
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={styles.tile}>
      {children || <Icon name="person" size="empty" colour="onBandMuted" />}
      <Row gap="tight" style={styles.caption}>
        {!state.isMicrophoneOn && <Indicator icon="mic-off" label={t('room.muted')} />}
        {state.isMicrophoneOn && isSpeaking && (
          <Indicator icon="graphic-eq" label={t('room.speaking')} />
        )}
        {state.isHandRaised && <Indicator icon="front-hand" label={t('room.handRaised')} />}
        <Text variant="label" colour="onBand" numberOfLines={1}>
          {name}
        </Text>
      </Row>
      {state.isMicrophoneOn && isSpeaking && <View style={styles.speakerOutline} />}
    </View>
  );
}

export function LocalTile({ room }: { room: RoomClient }) {
  const t = useText();
  const { videoTrack, facingMode, isSharingScreen } = useStore(room.media.store);
  const { roster, speakerIds } = useStore(room.store);
  return (
    <Tile
      name={t('room.you')}
      state={room.getOwnState()}
      isSpeaking={!!roster && speakerIds.includes(roster.ownConnectionId)}
    >
      {videoTrack && (
        <VideoTrackView
          track={videoTrack}
          isMirrored={facingMode === 'user' && !isSharingScreen}
          fit={isSharingScreen ? 'contain' : 'cover'}
        />
      )}
    </Tile>
  );
}

export function RemoteTile({
  room,
  peer: { connectionId, name, state },
}: {
  room: RoomClient;
  peer: Participant;
}) {
  const t = useText();
  const { links, speakerIds } = useStore(room.store);
  const { status = 'connecting', audioTrack, videoTrack } = links[connectionId] ?? {};
  const hasVideo = state.isCameraOn || state.isSharingScreen;
  return (
    <>
      <Tile name={name} state={state} isSpeaking={speakerIds.includes(connectionId)}>
        {status === 'connected' ? (
          hasVideo &&
          videoTrack && (
            <VideoTrackView
              track={videoTrack}
              isMirrored={false}
              fit={state.isSharingScreen ? 'contain' : 'cover'}
            />
          )
        ) : (
          <Column padded>
            <Text role="status" variant="detail" colour="onBand" centered>
              {t(`room.link.${status}`)}
            </Text>
          </Column>
        )}
      </Tile>
      {audioTrack && <AudioTrackPlayer track={audioTrack} />}
    </>
  );
}

export function usePeers(room: RoomClient): Participant[] {
  const roster = useStore(room.store, (state) => state.roster);
  return (
    roster?.participants.filter(({ connectionId }) => connectionId !== roster.ownConnectionId) ?? []
  );
}

const useStyles = themed((colours) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colours.bandFill,
  },
  caption: {
    position: 'absolute',
    left: space.small,
    bottom: space.small,
    maxWidth: '90%',
    minHeight: 24,
    paddingHorizontal: space.small,
    borderRadius: radius.round,
    backgroundColor: colours.band,
  },
  speakerOutline: {
    position: 'absolute',
    inset: 2,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: colours.onBand,
  },
}));
