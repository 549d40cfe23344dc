import { fieldStaff } from '@watchround/core/roles';
import { SECOND } from '@watchround/core/time';
import { useEffect } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/ui/Button';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { Text } from '@/components/ui/Text';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { announceFailure } from '@/lib/services/outcome';
import { prepareSosPosition, raiseSos } from '@/lib/services/sos';
import { watchVolumeKeys } from '@/lib/services/volumeKeys';

const COUNTDOWN_SECONDS = 3;

const useSecondsLeft = create<number>(() => 0);
let countdownTimer: ReturnType<typeof setInterval> | undefined;

function stopCountdown(): void {
  clearInterval(countdownTimer);
  useSecondsLeft.setState(0);
}

function startCountdown(): void {
  if (useSecondsLeft.getState() > 0) return;
  Vibration.vibrate();
  void prepareSosPosition();
  useSecondsLeft.setState(COUNTDOWN_SECONDS);
  countdownTimer = setInterval(() => {
    useSecondsLeft.setState((seconds) => seconds - 1);
    if (useSecondsLeft.getState() > 0) return;
    stopCountdown();
    raiseSos().catch(announceFailure);
  }, SECOND);
}

export function useVolumeKeySos(): void {
  const isFieldStaff = useHasRole(fieldStaff);
  useEffect(() => (isFieldStaff ? watchVolumeKeys(startCountdown) : undefined), [isFieldStaff]);
}

/** Not a modal: the shell and the top dialog each render it, so that no later dialog covers it. */
export function SosCountdown() {
  const t = useText();
  const secondsLeft = useSecondsLeft();
  if (secondsLeft === 0) return null;
  return (
    <View role="alert" style={StyleSheet.absoluteFill}>
      <DialogFrame
        title={t('sos.countdown')}
        buttons={<Button grow kind="main" label={t('common.cancel')} onPress={stopCountdown} />}
      >
        <Text variant="timer" colour="danger" centered>
          {secondsLeft}
        </Text>
      </DialogFrame>
    </View>
  );
}
