import { callRoutes, type IncomingCall } from '@watchround/core/routes/calls';
import { useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { Vibration } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { useAudioActivity } from '@/lib/stores/audioActivity';
import { setActiveCall } from '@/lib/stores/callStore';

const VIBRATION_PATTERN_MS = [0, 800, 1200];

function useRingtone(): void {
  // Unmounting releases the player, which stops the sound.
  const player = useAudioPlayer(require('@/assets/sounds/ringtone.wav'));
  useAudioActivity(true);
  useEffect(() => {
    player.loop = true;
    player.play();
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, [player]);
}

export function IncomingCallView({ call, onDecline }: { call: IncomingCall; onDecline(): void }) {
  const t = useText();
  const sendAnswer = useWrite(callRoutes.answer);
  useRingtone();

  async function answerCall(): Promise<void> {
    await sendAnswer({ callId: call.id });
    setActiveCall({ id: call.id, kind: call.kind, peerName: call.callerName, isOutgoing: false });
  }

  return (
    <Column grow padded>
      <EmptyState
        icon={call.kind === 'video' ? 'videocam' : 'ring-volume'}
        title={t(`calls.incoming.${call.kind}`)}
        hint={call.callerName}
      />
      <Button icon="call-end" label={t('calls.decline')} onPress={onDecline} />
      <Button kind="main" icon="call" label={t('calls.answer')} onPress={answerCall} />
    </Column>
  );
}
