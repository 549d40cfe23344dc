import type { RoomAccess } from '@watchround/core/rooms';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LocalTile, RemoteTile, usePeers } from '@/components/rooms/ParticipantTiles';
import { RoomClosedState, RoomControls, RoomWarnings } from '@/components/rooms/RoomControls';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useRoom } from '@/lib/hooks/useRoom';
import { useText } from '@/lib/hooks/useText';
import type { ActiveCall } from '@/lib/stores/callStore';

/** How long the outcome of a finished call stays on screen. */
const OUTCOME_DISPLAY_MS = 8000;

interface Props {
  call: ActiveCall;
  requestAccess(): Promise<RoomAccess>;
  onHangUp(): void;
  /** Must keep its identity between renders. */
  onDismiss(): void;
}

/** A two-party call, from ringing to its outcome. */
export function CallView({ call, requestAccess, onHangUp, onDismiss }: Props) {
  const t = useText();
  const room = useRoom(requestAccess, call.kind === 'video');
  const { closeReason, hasHadPeer } = useStore(room.store);
  const [peer] = usePeers(room);
  useEffect(() => room.join(), [room]);
  useEffect(() => {
    if (!closeReason) return;
    const timer = setTimeout(onDismiss, OUTCOME_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [closeReason, onDismiss]);

  if (closeReason)
    return (
      <RoomClosedState reason={closeReason}>
        <Button label={t('common.done')} onPress={onDismiss} />
      </RoomClosedState>
    );
  const setupText = call.isOutgoing ? 'calls.ringing' : 'room.link.connecting';
  return (
    <Column grow padded>
      <RoomWarnings room={room} />
      <Column grow>
        {peer ? (
          <RemoteTile room={room} peer={peer} />
        ) : (
          <EmptyState
            icon="ring-volume"
            title={t(hasHadPeer ? 'calls.peerLost' : setupText, { name: call.peerName })}
          />
        )}
      </Column>
      <View style={styles.localTile}>
        <LocalTile room={room} />
      </View>
      <RoomControls room={room} />
      <Button kind="main" icon="call-end" label={t('calls.hangUp')} onPress={onHangUp} />
    </Column>
  );
}

const styles = StyleSheet.create({ localTile: { width: 128, height: 96, alignSelf: 'center' } });
