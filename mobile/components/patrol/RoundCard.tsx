import type { Round } from '@watchround/core/routes/rounds';
import { getRoundState, type RoundState } from '@watchround/core/rules/schedule';
import type { ReactNode } from 'react';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import type { IconName, StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';

const roundStateStyles: Record<RoundState, StateLook> = {
  planned: { text: 'rounds.state.planned', icon: 'schedule', tone: 'quiet' },
  due: { text: 'rounds.state.due', icon: 'notifications-active', tone: 'solid' },
  late: { text: 'rounds.state.late', icon: 'alarm', tone: 'danger' },
  missed: { text: 'rounds.state.missed', icon: 'close', tone: 'danger' },
  excused: { text: 'rounds.state.excused', icon: 'undo', tone: 'quiet' },
  on_time: { text: 'rounds.state.on_time', icon: 'check', tone: 'quiet' },
  started_late: { text: 'rounds.state.started_late', icon: 'history', tone: 'outline' },
};

export function RoundCard({
  round,
  now,
  ...card
}: SelectionProps & { round: Round; now: string; icon?: IconName; children?: ReactNode }) {
  const formats = useFormats();
  return (
    <ListCard
      title={formats.dateTime(round.dueAt)}
      details={[round.routeName, round.memberName ?? round.postName]}
      accessory={<StatePill state={roundStateStyles[getRoundState(round, now)]} />}
      {...card}
    />
  );
}
