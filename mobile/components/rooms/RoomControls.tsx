import { ROOM_CAPACITY, type RoomCloseReason } from '@watchround/core/rooms';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/states';
import { radius, themed, touch } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { useText } from '@/lib/hooks/useText';
import { canSwitchSpeaker, setSpeakerphone, useIsSpeakerOn } from '@/lib/services/rooms/callAudio';
import { RoomClient } from '@/lib/services/rooms/roomClient';

interface ControlProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  disabled?: boolean;
  onPress(): unknown;
  badge?: ReactNode;
}

export function RoomControl({ icon, label, isActive, disabled, onPress, badge }: ControlProps) {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => runAction()}
      style={styles.control}
    >
      <View style={[styles.circle, isActive && styles.activeCircle]}>
        <Icon name={icon} size="action" colour={isActive ? 'onAction' : 'text'} />
      </View>
      <Caption centered maxFontSizeMultiplier={1.2}>
        {label}
      </Caption>
      <View style={styles.badge}>{badge}</View>
    </Touchable>
  );
}

function SpeakerControl() {
  const t = useText();
  const isSpeakerOn = useIsSpeakerOn();
  return (
    <RoomControl
      icon={isSpeakerOn ? 'volume-up' : 'phone-in-talk'}
      label={t(isSpeakerOn ? 'room.speakerOff' : 'room.speakerOn')}
      onPress={() => setSpeakerphone(!isSpeakerOn)}
    />
  );
}

/** The microphone, camera and speaker controls, followed by `children`. */
export function RoomControls({
  room: { media },
  children,
}: {
  room: RoomClient;
  children?: ReactNode;
}) {
  const t = useText();
  const styles = useStyles();
  const { isMicrophoneOn, videoTrack, isSharingScreen } = useStore(media.store);
  const isCameraOn = !!videoTrack && !isSharingScreen;
  return (
    <Row wrap gap="tight" style={styles.controls}>
      <RoomControl
        icon={isMicrophoneOn ? 'mic' : 'mic-off'}
        label={t(isMicrophoneOn ? 'room.mute' : 'room.unmute')}
        isActive={!isMicrophoneOn}
        onPress={() => media.setMicrophone(!isMicrophoneOn)}
      />
      <RoomControl
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={t(isCameraOn ? 'room.cameraOff' : 'room.cameraOn')}
        isActive={!isCameraOn}
        onPress={() => media.setCamera(!isCameraOn)}
      />
      <RoomControl
        icon="cameraswitch"
        label={t('room.switchCamera')}
        disabled={!isCameraOn}
        onPress={() => media.switchCamera()}
      />
      {canSwitchSpeaker && <SpeakerControl />}
      {children}
    </Row>
  );
}

export function RoomWarnings({ room }: { room: RoomClient }) {
  const t = useText();
  const { isCameraMissing, isMicrophoneMissing } = useStore(room.media.store);
  const phase = useStore(room.store, (state) => state.phase);
  return (
    <>
      {phase === 'reconnecting' && (
        <StatusRow isError icon="cloud-off" text={t('room.reconnecting')} />
      )}
      {isMicrophoneMissing && <StatusRow icon="mic-off" text={t('room.noMicrophone')} />}
      {isCameraMissing && <StatusRow icon="videocam-off" text={t('room.noCamera')} />}
    </>
  );
}

export function RoomClosedState({
  reason,
  children,
}: {
  reason: RoomCloseReason;
  children: ReactNode;
}) {
  const t = useText();
  return (
    <EmptyState icon="call-end" title={t(`room.closed.${reason}`, { limit: ROOM_CAPACITY })}>
      {children}
    </EmptyState>
  );
}

const useStyles = themed((colours) => ({
  controls: { alignItems: 'flex-start', justifyContent: 'center' },
  control: { width: 78, alignItems: 'center' },
  circle: {
    width: touch.button,
    height: touch.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  activeCircle: { borderColor: colours.action, backgroundColor: colours.action },
  badge: { position: 'absolute', top: 0, right: 0 },
}));
