import { overseers } from '@watchround/core/roles';
import type { FullIssue } from '@watchround/core/routes/issues';
import { router } from 'expo-router';
import { StartMeetingButton } from '@/components/meetings/StartMeetingButton';
import { SourceButton } from '@/components/office/SourceButton';
import { Button } from '@/components/ui/Button';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

export function IssueLinks({ issue }: { issue: FullIssue }) {
  const t = useText();
  const isOverseer = useHasRole(overseers);
  const { id, title, ownerId, sourceLink } = issue;
  const rewardParams = { title, memberIds: ownerId, sourceId: id, sourceLink: `/issues/${id}` };
  return (
    <>
      <SourceButton link={sourceLink} />
      <StartMeetingButton
        title={title}
        memberIds={issue.members.map((member) => member.id)}
        sourceLink={`/issues/${id}`}
      />
      {isOverseer && (
        <Button
          icon="military-tech"
          label={t('credit.issue')}
          onPress={() => router.push({ pathname: '/rewards/new', params: rewardParams })}
        />
      )}
    </>
  );
}
