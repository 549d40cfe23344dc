import { MAX_CLIP_SECONDS } from '@watchround/core/routes/media';
import { SECOND } from '@watchround/core/time';
import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { setRecordingAllowed } from '@/lib/services/audioMode';
import { storeFile } from '@/lib/services/files';
import { announceFailure } from '@/lib/services/outcome';
import { delaySubmitUntil, registerUnfinishedInput } from '@/lib/stores/unfinishedInput';
import { serverTime } from '@/lib/utils/clock';

// The low-quality preset records AMR on Android, which browsers cannot play.
const SPEECH_OPTIONS = { ...RecordingPresets.HIGH_QUALITY!, numberOfChannels: 1, bitRate: 48_000 };

interface ClipRecorder {
  /** Null while not recording. */
  startedAt: string | null;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}

/** Recording also stops at the duration limit and when the form is submitted. */
export function useClipRecorder(onClip: (mediaId: string) => void): ClipRecorder {
  const recorder = useAudioRecorder(SPEECH_OPTIONS);
  const [startedAt, setStartedAt] = useState<string | null>(null);

  async function startRecording(): Promise<void> {
    await setRecordingAllowed(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    setStartedAt(serverTime());
  }

  async function storeRecording(): Promise<void> {
    setStartedAt(null);
    await recorder.stop();
    await setRecordingAllowed(false);
    if (recorder.uri) onClip(await storeFile(recorder.uri));
  }

  const stopRecording = () => delaySubmitUntil(storeRecording());

  const finishRecording = useEffectEvent(stopRecording);
  useEffect(() => {
    if (!startedAt) return;
    const timer = setTimeout(
      () => finishRecording().catch(announceFailure),
      MAX_CLIP_SECONDS * SECOND,
    );
    const unregisterInput = registerUnfinishedInput(() => finishRecording());
    return () => {
      clearTimeout(timer);
      unregisterInput();
    };
  }, [startedAt]);

  return { startedAt, startRecording, stopRecording };
}
