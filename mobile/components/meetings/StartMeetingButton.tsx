import { meetingRoutes } from '@watchround/core/routes/meetings';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

/** Starts a meeting with `memberIds` at once, notifies them and opens its room. */
export function StartMeetingButton({ title, memberIds }: { title: string; memberIds: string[] }) {
  const t = useText();
  const startMeeting = useWrite(meetingRoutes.startNow);

  async function openNewMeeting(): Promise<void> {
    const { id } = await startMeeting({ title, memberIds });
    router.push(`/meetings/${id}/room`);
  }

  return <Button icon="video-call" label={t('meetings.startNow')} onPress={openNewMeeting} />;
}
