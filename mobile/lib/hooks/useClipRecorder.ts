import { MAX_CLIP_SECONDS } from '@watchround/core/routes/media';
import { SECOND } from '@watchround/core/time';
import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { setRecordingAllowed } from '@/lib/services/audioMode';
import { keepFile } from '@/lib/services/files';
import { announceFailure } from '@/lib/services/outcome';
import { holdSubmit } from '@/lib/stores/unfinishedInput';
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

  async function stopRecording(): Promise<void> {
    setStartedAt(null);
    await recorder.stop();
    await setRecordingAllowed(false);
    if (recorder.uri) onClip(await keepFile(recorder.uri));
  }

  const finishRecording = useEffectEvent(() => stopRecording().catch(announceFailure));
  useEffect(() => {
    if (!startedAt) return;
    const timer = setTimeout(() => finishRecording(), MAX_CLIP_SECONDS * SECOND);
    const releaseSubmit = holdSubmit(() => finishRecording());
    return () => {
      clearTimeout(timer);
      releaseSubmit();
    };
  }, [startedAt]);

  return { startedAt, startRecording, stopRecording };
}
