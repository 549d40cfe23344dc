import { MAX_CLIP_SECONDS } from '@watchround/core/routes/media';
import { between, SECOND } from '@watchround/core/time';
import { Button } from '@/components/ui/Button';
import type { PermissionState } from '@/lib/appServices';
import { useClipRecorder } from '@/lib/hooks/useClipRecorder';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';

interface Props {
  requestPermission(): Promise<PermissionState>;
  onClip(mediaId: string): void;
}

export function RecordButton({ requestPermission, onClip }: Props) {
  const t = useText();
  const now = useNow();
  const { startedAt, startRecording, stopRecording } = useClipRecorder(onClip);

  async function startIfPermitted(): Promise<void> {
    if ((await requestPermission()) === 'granted') await startRecording();
  }

  if (!startedAt) return <Button icon="mic" label={t('media.record')} onPress={startIfPermitted} />;
  const seconds = Math.max(0, Math.round(between(startedAt, now) / SECOND));
  return (
    <Button
      kind="filled"
      icon="stop"
      label={t('media.stopRecording', { seconds, limit: MAX_CLIP_SECONDS })}
      onPress={stopRecording}
    />
  );
}
