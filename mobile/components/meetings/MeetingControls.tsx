import { overseers } from '@watchround/core/roles';
import { meetingRoomRoutes, type Meeting } from '@watchround/core/routes/meetings';
import { useState } from 'react';
import { useStore } from 'zustand';
import { usePeers } from '@/components/rooms/ParticipantTiles';
import { RoomControl, RoomControls } from '@/components/rooms/RoomControls';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { CountBadge } from '@/components/ui/Pill';
import { useDialog } from '@/lib/hooks/useDialog';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useHasRole, useMe } from '@/lib/hooks/useMe';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { RoomClient } from '@/lib/services/rooms/roomClient';
import { canShareScreen } from '@/lib/services/rooms/webrtc';
import { goBack } from '@/lib/utils/navigation';
import { ChatPanel } from './MeetingChat';
import { HostControlsDialog, SiteCameraDialog } from './RoomDialogs';

function ChatControl({ meetingId }: { meetingId: string }) {
  const t = useText();
  const dialog = useDialog();
  const messages = usePages(meetingRoomRoutes.listMessages, { meetingId }).data ?? [];
  const [lastReadAt, setLastReadAt] = useState('');

  function closeChat(): void {
    setLastReadAt(messages[0]?.at ?? '');
    dialog.close();
  }

  return (
    <>
      <RoomControl
        icon="chat"
        label={t('meetings.chat')}
        badge={<CountBadge count={messages.filter(({ at }) => at > lastReadAt).length} />}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <FullScreenDialog title={t('meetings.chat')} onClose={closeChat}>
          <ChatPanel meetingId={meetingId} />
        </FullScreenDialog>
      )}
    </>
  );
}

function ScreenShareControl({ room: { media } }: { room: RoomClient }) {
  const t = useText();
  const { isSharingScreen } = useStore(media.store);
  return (
    <RoomControl
      icon="screen-share"
      label={t(isSharingScreen ? 'room.stopSharing' : 'room.shareScreen')}
      isActive={isSharingScreen}
      onPress={() => (isSharingScreen ? media.setCamera(false) : media.shareScreen())}
    />
  );
}

function EndMeetingButton({ meetingId }: { meetingId: string }) {
  const t = useText();
  const endMeeting = useWrite(meetingRoomRoutes.end);
  const label = t('meetings.end');

  return (
    <ConfirmButton
      grow
      label={label}
      question={{ text: t('meetings.endWarning') }}
      onConfirm={() => endMeeting({ meetingId })}
    />
  );
}

interface Props {
  meeting: Meeting;
  room: RoomClient;
  shownCameraId: string | undefined;
}

export function MeetingControls({
  meeting: { id: meetingId, hostId },
  room,
  shownCameraId,
}: Props) {
  const t = useText();
  const isHost = useMe().id === hostId;
  const canShowCamera = useHasRole(overseers);
  const isDesktop = useIsDesktop();
  const isHandRaised = useStore(room.store, (state) => state.isHandRaised);
  const peers = usePeers(room);
  const hostDialog = useDialog();
  const cameraDialog = useDialog();
  return (
    <>
      <RoomControls room={room}>
        <RoomControl
          icon="front-hand"
          label={t(isHandRaised ? 'room.lowerHand' : 'room.raiseHand')}
          isActive={isHandRaised}
          onPress={() => room.setHandRaised(!isHandRaised)}
        />
        {!isDesktop && <ChatControl meetingId={meetingId} />}
        {canShareScreen && <ScreenShareControl room={room} />}
        {canShowCamera && (
          <RoomControl
            icon="camera-outdoor"
            label={t('meetings.siteCamera')}
            isActive={!!shownCameraId}
            onPress={cameraDialog.open}
          />
        )}
        {isHost && (
          <RoomControl icon="groups" label={t('meetings.participants')} onPress={hostDialog.open} />
        )}
      </RoomControls>
      <Row>
        {isHost && <EndMeetingButton meetingId={meetingId} />}
        <Button grow kind="filled" icon="call-end" label={t('meetings.leave')} onPress={goBack} />
      </Row>
      {hostDialog.isOpen && (
        <HostControlsDialog meetingId={meetingId} peers={peers} onClose={hostDialog.close} />
      )}
      {cameraDialog.isOpen && (
        <SiteCameraDialog
          meetingId={meetingId}
          shownCameraId={shownCameraId}
          onClose={cameraDialog.close}
        />
      )}
    </>
  );
}
