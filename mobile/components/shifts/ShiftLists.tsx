import { rosterRoutes } from '@watchround/core/routes/roster';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { MINUTE } from '@watchround/core/time';
import { DayStepper } from '@/components/ui/DayStepper';
import { List } from '@/components/ui/List';
import { usePolling } from '@/lib/hooks/usePolling';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { CancelShiftButton } from './CancelShiftButton';
import { RosterShiftCard } from './RosterShiftCard';
import { ShiftCard } from './ShiftCard';

interface DayProps {
  day: string;
  onChange(day: string): void;
}

export function DayShiftList({ day, onChange }: DayProps) {
  const t = useText();
  return (
    <List
      query={usePages(shiftRoutes.list, { day })}
      header={<DayStepper day={day} onChange={onChange} />}
      empty={{ icon: 'calendar-month', title: t('shifts.empty'), hint: t('shifts.emptyHint') }}
      renderItem={(shift) => (
        <ShiftCard shift={shift} accessory={<CancelShiftButton shift={shift} />} />
      )}
    />
  );
}

export function LateAndAbsentList({ day, onChange }: DayProps) {
  const t = useText();
  const query = usePages(rosterRoutes.listLateAndAbsent, { day });
  usePolling(query, MINUTE);
  return (
    <List
      query={query}
      header={<DayStepper day={day} onChange={onChange} />}
      empty={{ icon: 'how-to-reg', title: t('roster.noneLate') }}
      renderItem={(shift) => <RosterShiftCard shift={shift} />}
    />
  );
}

export function UncoveredShiftList() {
  const t = useText();
  return (
    <List
      query={usePages(rosterRoutes.listUncovered, {})}
      empty={{ icon: 'event-available', title: t('roster.noneUncovered') }}
      renderItem={(shift) => <RosterShiftCard shift={shift} />}
    />
  );
}
