import { meetingRoomRoutes, type Meeting } from '@watchround/core/routes/meetings';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CAMERA_POLL_MS, CameraTile } from '@/components/cameras/CameraTile';
import { RoomWarnings } from '@/components/rooms/RoomControls';
import { Column } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { themed } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { usePolling } from '@/lib/hooks/usePolling';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RoomClient } from '@/lib/services/rooms/roomClient';
import { ChatPanel } from './MeetingChat';
import { MeetingControls } from './MeetingControls';
import { ParticipantGrid } from './ParticipantGrid';

const CHAT_PANEL_WIDTH = 320;

/** Mount only after joining, since the server shows the site camera only to those in the room. */
export function MeetingStage({ meeting, room }: { meeting: Meeting; room: RoomClient }) {
  const t = useText();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const isAlone = useStore(room.store, ({ roster }) => roster?.participants.length === 1);
  const cameraQuery = useRead(meetingRoomRoutes.getCamera, { meetingId: meeting.id });
  usePolling(cameraQuery, CAMERA_POLL_MS);
  const camera = cameraQuery.data?.camera;
  return (
    <View style={styles.panes}>
      <Column grow padded>
        <RoomWarnings room={room} />
        {isAlone && <StatusRow icon="hourglass-empty" text={t('meetings.nobodyElse')} />}
        <ParticipantGrid room={room} siteCamera={camera && <CameraTile camera={camera} />} />
        <MeetingControls meeting={meeting} room={room} shownCameraId={camera?.id} />
      </Column>
      {isDesktop && (
        <View style={styles.chatPane}>
          <ChatPanel meetingId={meeting.id} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colours) => ({
  panes: { flex: 1, flexDirection: 'row' },
  chatPane: { width: CHAT_PANEL_WIDTH, borderLeftWidth: 1, borderLeftColor: colours.border },
}));
