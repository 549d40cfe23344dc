import { issueRoutes, type FullIssue } from '@watchround/core/routes/issues';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/lib/hooks/useAction';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { IssueCard } from './IssueCard';
import { IssueLinks } from './IssueLinks';

const progressOptions = [0, 25, 50, 75].map((value) => ({ value, label: `${value}%` }));

function ProgressCard({ issue }: { issue: FullIssue }) {
  const t = useText();
  const { runAction: setProgress } = useAction(useWrite(issueRoutes.setProgress));
  return (
    <Card title={t('issues.progress')}>
      <Chips
        label={t('issues.progress')}
        options={progressOptions}
        value={issue.progress}
        onChange={(progress) => setProgress({ issueId: issue.id, progress })}
      />
    </Card>
  );
}

function StateButtons({ issue: { id: issueId, state } }: { issue: FullIssue }) {
  const t = useText();
  const setProgress = useWrite(issueRoutes.setProgress);
  const resolveIssue = useWrite(issueRoutes.resolve, 'issues.state.resolved');
  const reopenIssue = useWrite(issueRoutes.reopen, 'issues.step.reopened');
  if (state === 'resolved')
    return (
      <ReasonButton
        icon="replay"
        label={t('issues.reopen')}
        onSubmit={(reason) => reopenIssue({ issueId, reason })}
      />
    );
  return (
    <>
      <ReasonButton
        kind={state === 'open' ? 'outlined' : 'main'}
        icon="check"
        label={t('issues.resolve')}
        question={t('issues.resultQuestion')}
        onSubmit={(result) => resolveIssue({ issueId, result })}
      />
      {state === 'open' && (
        <Button
          kind="main"
          icon="play-arrow"
          label={t('issues.start')}
          onPress={() => setProgress({ issueId, progress: 0 })}
        />
      )}
    </>
  );
}

export function IssueDetailsPane({ issue }: { issue: FullIssue }) {
  const t = useText();
  const { description, canManage } = issue;
  return (
    <Column gap="none" grow>
      <ScrollPage>
        <IssueCard issue={issue} />
        <Card>
          {!!description && <Text selectable>{description}</Text>}
          <DetailRow label={t('issues.result')} value={issue.result} />
          <DetailRow label={t('issues.owner')} value={issue.ownerName} />
          <DetailRow
            label={t('issues.group')}
            value={issue.members.map(({ name }) => name).join(', ')}
          />
          <IssueLinks issue={issue} />
        </Card>
        {canManage && issue.state === 'in_progress' && <ProgressCard issue={issue} />}
        <HistoryCard entries={issue.history} />
      </ScrollPage>
      <ActionBar>{canManage && <StateButtons issue={issue} />}</ActionBar>
    </Column>
  );
}
