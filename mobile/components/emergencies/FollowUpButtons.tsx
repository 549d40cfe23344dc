import type { Emergency } from '@watchround/core/routes/emergencies';
import { router } from 'expo-router';
import { OpenIssueButton } from '@/components/issues/OpenIssueButton';
import { StartMeetingButton } from '@/components/meetings/StartMeetingButton';
import { Button } from '@/components/ui/Button';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { getEmergencyName } from './EmergencyCard';

export function FollowUpButtons({ emergency }: { emergency: Emergency }) {
  const t = useText();
  const { id, postId, postName, commanderId, responders } = emergency;
  const isCommander = useMe().id === commanderId;
  const title = [getEmergencyName(t, emergency), postName].filter(Boolean).join(' · ');
  const source = { title, sourceId: id, sourceLink: `/emergencies/${id}` };
  const responderIds = responders
    .filter(({ answeredAt, state }) => answeredAt && state !== 'declined')
    .map((responder) => responder.id);
  return (
    <>
      {isCommander && responderIds.length > 0 && (
        <Button
          icon="military-tech"
          label={t('emergencies.commend')}
          onPress={() =>
            router.push({
              pathname: '/rewards/new',
              params: { ...source, memberIds: responderIds.join() },
            })
          }
        />
      )}
      <StartMeetingButton
        title={title}
        memberIds={[commanderId, ...responderIds]}
        sourceLink={source.sourceLink}
      />
      <OpenIssueButton postId={postId} {...source} />
    </>
  );
}
