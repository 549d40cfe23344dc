import type { Issue } from '@watchround/core/routes/issues';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill, StatePill } from '@/components/ui/Pill';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useToday } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';

const priorityStyles: Record<Issue['priority'], StateLook> = {
  low: { text: 'issues.priority.low', icon: 'arrow-downward', tone: 'quiet' },
  normal: { text: 'issues.priority.normal', icon: 'remove', tone: 'quiet' },
  high: { text: 'issues.priority.high', icon: 'arrow-upward', tone: 'outline' },
  urgent: { text: 'issues.priority.urgent', icon: 'priority-high', tone: 'solid' },
};

const stateIcons = {
  open: 'radio-button-unchecked',
  in_progress: 'timelapse',
  resolved: 'check',
} as const;

export function IssueCard({ issue, onPress }: { issue: Issue; onPress?(): void }) {
  const t = useText();
  const formats = useFormats();
  const { state, progress, unreadCount } = issue;
  const isOverdue = issue.dueOn < useToday() && state !== 'resolved';
  return (
    <ListCard
      title={issue.title}
      details={[
        issue.ownerName,
        issue.postName,
        t('tasks.dueAt', { time: formats.shortDay(issue.dueOn) }),
      ]}
      onPress={onPress}
    >
      <Row wrap>
        <Pill
          icon={stateIcons[state]}
          label={
            state === 'in_progress'
              ? t('issues.step.progress', { progress })
              : t(`issues.state.${state}`)
          }
        />
        <StatePill state={priorityStyles[issue.priority]} />
        {isOverdue && <Pill tone="solid" icon="alarm" label={t('issues.overdue')} />}
        {unreadCount > 0 && (
          <Pill tone="solid" icon="chat" label={t('issues.unread', { count: unreadCount })} />
        )}
      </Row>
    </ListCard>
  );
}
