import { callRoutes, type IncomingCall } from '@watchround/core/routes/calls';
import { useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { applyAudioMode, PLAYER_OPTIONS } from '@/lib/services/audioMode';
import { useAudioActivity } from '@/lib/stores/audioActivity';
import { setActiveCall } from '@/lib/stores/callStore';

const VIBRATION_PATTERN_MS = [0, 800, 1200];

function useRingtone(): void {
  // Unmounting releases the player, which stops the sound.
  const player = useAudioPlayer(require('@/assets/sounds/ringtone.wav'), PLAYER_OPTIONS);
  useAudioActivity(true);
  useEffect(() => {
    void applyAudioMode();
    player.loop = true;
    player.play();
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, [player]);
}

export function IncomingCallDialog({ call, onDecline }: { call: IncomingCall; onDecline(): void }) {
  const t = useText();
  const sendAnswer = useWrite(callRoutes.answer);
  useRingtone();

  async function answerCall(): Promise<void> {
    await sendAnswer({ callId: call.id });
    setActiveCall({ id: call.id, kind: call.kind, peerName: call.callerName, isOutgoing: false });
  }

  return (
    <Dialog
      title={t(`calls.incoming.${call.kind}`)}
      onClose={onDecline}
      buttons={
        <>
          <Button grow icon="call-end" label={t('calls.decline')} onPress={onDecline} />
          <Button grow kind="filled" icon="call" label={t('calls.answer')} onPress={answerCall} />
        </>
      }
    >
      {/* Takes the dialog's initial focus, so that a key typed as it opens presses no button. */}
      <View tabIndex={-1} style={styles.focusTarget}>
        <EmptyState
          icon={call.kind === 'video' ? 'videocam' : 'ring-volume'}
          title={call.callerName}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ focusTarget: { outlineStyle: 'solid', outlineWidth: 0 } });
