import type { Input } from '@watchround/core/route';
import { meetingRoutes } from '@watchround/core/routes/meetings';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

/** Starts a meeting with `memberIds` at once, notifies them and opens its room. */
export function StartMeetingButton(details: Input<typeof meetingRoutes.startNow>) {
  const t = useText();
  const startMeeting = useWrite(meetingRoutes.startNow);

  async function openNewMeeting(): Promise<void> {
    const { id } = await startMeeting(details);
    router.push(`/meetings/${id}/room`);
  }

  return <Button icon="video-call" label={t('meetings.startNow')} onPress={openNewMeeting} />;
}
