import { meetingRoomRoutes, meetingRoutes, type Meeting } from '@watchround/core/routes/meetings';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LocalTile } from '@/components/rooms/ParticipantTiles';
import { RoomClosedState, RoomControls, RoomWarnings } from '@/components/rooms/RoomControls';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useRoom } from '@/lib/hooks/useRoom';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { MeetingStage } from './MeetingStage';

function MeetingRoom({ meeting }: { meeting: Meeting }) {
  const t = useText();
  const requestAccess = useWrite(meetingRoomRoutes.requestAccess);
  const room = useRoom(() => requestAccess({ meetingId: meeting.id }), true);
  const phase = useStore(room.store, (state) => state.phase);
  const closeReason = useStore(room.store, (state) => state.closeReason);
  const hasJoined = useStore(room.store, (state) => state.roster !== null);

  if (closeReason === 'ended') return <ClosedMeeting meeting={meeting} state="ended" />;
  if (closeReason) {
    return (
      <Screen title={meeting.title}>
        <RoomClosedState reason={closeReason}>
          {(closeReason === 'full' || closeReason === 'replaced') && (
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => room.startPreview(true)}
            />
          )}
          <Button label={t('common.done')} onPress={() => router.dismissTo('/meetings')} />
        </RoomClosedState>
      </Screen>
    );
  }
  if (hasJoined)
    return (
      <Screen title={meeting.title} layout="fill">
        <MeetingStage meeting={meeting} room={room} />
      </Screen>
    );
  const isJoining = phase !== 'preview';
  return (
    <Screen
      title={meeting.title}
      footer={
        <Button
          kind="main"
          icon="videocam"
          label={t(isJoining ? 'room.link.connecting' : 'meetings.joinNow')}
          disabled={isJoining}
          onPress={() => room.join()}
        />
      }
    >
      <View style={styles.preview}>
        <LocalTile room={room} />
      </View>
      <RoomControls room={room} />
      <RoomWarnings room={room} />
    </Screen>
  );
}

function ClosedMeeting({ meeting, state }: { meeting: Meeting; state: 'ended' | 'cancelled' }) {
  const t = useText();
  return (
    <Screen title={meeting.title}>
      <EmptyState icon="call-end" title={t(`meetings.already.${state}`)}>
        <Button
          label={t('common.continue')}
          onPress={() => router.dismissTo(`/meetings/${meeting.id}`)}
        />
      </EmptyState>
    </Screen>
  );
}

export function MeetingRoomScreen({ meetingId }: { meetingId: string }) {
  const t = useText();
  return (
    <QueryScreen title={t('meetings.meeting')} query={useRead(meetingRoutes.get, { meetingId })}>
      {(meeting) =>
        meeting.state === 'scheduled' ? (
          <MeetingRoom key={meeting.id} meeting={meeting} />
        ) : (
          <ClosedMeeting meeting={meeting} state={meeting.state} />
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ preview: { aspectRatio: 4 / 3 } });
