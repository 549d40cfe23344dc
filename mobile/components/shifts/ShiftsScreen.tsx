import { shiftRoutes, type Shift } from '@watchround/core/routes/shifts';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DayStepper } from '@/components/ui/DayStepper';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/lib/hooks/useNow';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';
import { ShiftCard } from './ShiftCard';

function CancellableShiftCard({ shift }: { shift: Shift }) {
  const t = useText();
  const cancelShift = useWrite(shiftRoutes.cancel, 'shifts.cancelled');

  async function confirmCancellation(): Promise<void> {
    if (
      await ask({
        title: t('shifts.remove'),
        text: t('shifts.removeText', { name: shift.memberName }),
        yes: t('common.remove'),
      })
    )
      await cancelShift({ shiftId: shift.id });
  }

  return (
    <ShiftCard
      shift={shift}
      accessory={
        <IconButton icon="event-busy" label={t('shifts.remove')} onPress={confirmCancellation} />
      }
    />
  );
}

export function ShiftsScreen() {
  const t = useText();
  const [day, setDay] = useState(useToday());
  return (
    <Screen
      title={t('shifts.title')}
      layout="fill"
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('shifts.new')}
          onPress={() => router.push(`/shifts/new?day=${day}`)}
        />
      }
    >
      <List
        query={usePages(shiftRoutes.list, { day })}
        header={<DayStepper day={day} onChange={setDay} />}
        empty={{ icon: 'calendar-month', title: t('shifts.empty'), hint: t('shifts.emptyHint') }}
        renderItem={(shift) => <CancellableShiftCard shift={shift} />}
      />
    </Screen>
  );
}
