import type { Run } from '@watchround/core/routes/runs';
import { between } from '@watchround/core/time';
import { Row } from '@/components/ui/Layout';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill, StatePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

const runStates: Record<Run['state'], StateLook> = {
  running: { text: 'patrol.state.running', icon: 'directions-walk', tone: 'solid' },
  done: { text: 'patrol.state.done', icon: 'check', tone: 'quiet' },
  abandoned: { text: 'patrol.state.abandoned', icon: 'timer-off', tone: 'outline' },
};

export function RunCard({ run, ...selection }: SelectionProps & { run: Run }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      title={run.routeName}
      details={[
        run.memberName,
        formats.dateTime(run.startedAt),
        run.endedAt && formats.duration(between(run.startedAt, run.endedAt)),
      ]}
      accessory={<StatePill state={runStates[run.state]} />}
      {...selection}
    >
      <Row wrap>
        <Text>{t('patrol.progress', { done: run.hitCount, total: run.pointCount })}</Text>
        {run.isOnTime !== null && (
          <Pill
            icon="schedule"
            label={t(run.isOnTime ? 'rounds.state.on_time' : 'rounds.state.started_late')}
          />
        )}
        {run.flags.map((flag) => (
          <Pill key={flag} tone="outline" icon="flag" label={t(`patrol.flag.${flag}`)} />
        ))}
      </Row>
    </ListCard>
  );
}
