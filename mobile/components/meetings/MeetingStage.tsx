import { meetingRoomRoutes, type Meeting } from '@watchround/core/routes/meetings';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CAMERA_POLL_MS, CameraTile } from '@/components/cameras/CameraTile';
import { LocalTile, RemoteTile, usePeers } from '@/components/rooms/ParticipantTiles';
import { RoomWarnings } from '@/components/rooms/RoomControls';
import { Column } from '@/components/ui/Layout';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { space, themed } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { usePolling } from '@/lib/hooks/usePolling';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RoomClient } from '@/lib/services/rooms/roomClient';
import { ChatPanel } from './MeetingChat';
import { MeetingControls } from './MeetingControls';

const CHAT_PANEL_WIDTH = 320;
const MAX_CAMERA_WIDTH = 640;

function getColumnCount(tileCount: number, hasPresentation: boolean, isDesktop: boolean): number {
  if (!isDesktop) return tileCount > 1 || hasPresentation ? 2 : 1;
  if (hasPresentation) return 4;
  return tileCount > 4 ? 3 : 2;
}

/** A shared screen comes first and takes a whole row. */
function ParticipantGrid({ room, hasSiteCamera }: { room: RoomClient; hasSiteCamera: boolean }) {
  const styles = useStyles();
  const peers = usePeers(room);
  const presenters = peers.filter(({ state }) => state.isSharingScreen);
  const viewers = peers.filter(({ state }) => !state.isSharingScreen);
  const columnCount = getColumnCount(
    peers.length + 1,
    hasSiteCamera || presenters.length > 0,
    useIsDesktop(),
  );
  const cellStyle = [styles.cell, { width: `${Math.floor(100 / columnCount)}%` as const }];
  return (
    <View style={styles.grid}>
      {[...presenters, ...viewers].map((peer) => (
        <View
          key={peer.connectionId}
          style={[cellStyle, peer.state.isSharingScreen && styles.presenterCell]}
        >
          <RemoteTile room={room} peer={peer} />
        </View>
      ))}
      <View style={cellStyle}>
        <LocalTile room={room} />
      </View>
    </View>
  );
}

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
      <Column gap="none" grow>
        <ScrollPage wide>
          <RoomWarnings room={room} />
          {isAlone && <StatusRow icon="hourglass-empty" text={t('meetings.nobodyElse')} />}
          {camera && (
            <View style={styles.siteCamera}>
              <CameraTile camera={camera} />
            </View>
          )}
          <ParticipantGrid room={room} hasSiteCamera={!!camera} />
        </ScrollPage>
        <ActionBar>
          <MeetingControls meeting={meeting} room={room} shownCameraId={camera?.id} />
        </ActionBar>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -space.tight },
  cell: { aspectRatio: 5 / 4, padding: space.tight },
  presenterCell: { width: '100%', aspectRatio: 16 / 9 },
  siteCamera: { width: '100%', maxWidth: MAX_CAMERA_WIDTH, alignSelf: 'center' },
}));
