import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { LocalTile, RemoteTile, usePeers } from '@/components/rooms/ParticipantTiles';
import { space } from '@/constants/theme';
import { RoomClient } from '@/lib/services/rooms/roomClient';

const MIN_TILE_WIDTH = 160;
const MIN_TILE_HEIGHT = 104;
const MAX_ASPECT_RATIO = 16 / 9;

interface Size {
  width: number;
  height: number;
}

/** Divides the area into the number of columns that gives the largest tiles. */
function getCellSize(tileCount: number, { width, height }: Size): ViewStyle {
  const maxColumnCount = Math.max(1, Math.min(tileCount, Math.floor(width / MIN_TILE_WIDTH)));
  const candidates = Array.from({ length: maxColumnCount }, (_, index) => ({
    width: Math.floor(width / (index + 1)),
    height: Math.floor(height / Math.ceil(tileCount / (index + 1))),
  }));
  const getShorterSide = (cell: Size) => Math.min(cell.width, cell.height);
  const bestCell = candidates.reduce((best, cell) =>
    getShorterSide(cell) > getShorterSide(best) ? cell : best,
  );
  const cellHeight = Math.max(MIN_TILE_HEIGHT, getShorterSide(bestCell));
  return { width: Math.min(bestCell.width, cellHeight * MAX_ASPECT_RATIO), height: cellHeight };
}

/** Fills its parent. A `siteCamera` or a shared screen takes a whole row, and shrinks the other tiles. */
export function ParticipantGrid({ room, siteCamera }: { room: RoomClient; siteCamera: ReactNode }) {
  const [area, setArea] = useState<Size>({ width: 320, height: 400 });
  const peers = usePeers(room);
  const presenters = peers.filter(({ state }) => state.isSharingScreen);
  const viewers = peers.filter(({ state }) => !state.isSharingScreen);
  const cellSize =
    siteCamera || presenters.length > 0 ? styles.thumbnail : getCellSize(peers.length + 1, area);
  return (
    <ScrollView
      tabIndex={0}
      style={styles.viewport}
      contentContainerStyle={styles.grid}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {siteCamera && (
        <View style={styles.cameraRow}>
          <View style={styles.camera}>{siteCamera}</View>
        </View>
      )}
      {[...presenters, ...viewers].map((peer) => (
        <View
          key={peer.connectionId}
          style={[styles.cell, peer.state.isSharingScreen ? styles.sharedScreen : cellSize]}
        >
          <RemoteTile room={room} peer={peer} />
        </View>
      ))}
      <View style={[styles.cell, cellSize]}>
        <LocalTile room={room} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, margin: -space.tight },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { padding: space.tight },
  thumbnail: { width: MIN_TILE_WIDTH, height: MIN_TILE_HEIGHT },
  sharedScreen: { width: '100%', aspectRatio: 16 / 9 },
  cameraRow: { width: '100%', alignItems: 'center', padding: space.tight },
  camera: { width: '100%', maxWidth: 720 },
});
