import { overseers } from '@watchround/core/roles';
import { shiftRoutes, type Shift } from '@watchround/core/routes/shifts';
import type { ReactNode } from 'react';
import { MemberPickerDialog } from '@/components/forms/MemberField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { announceFailure } from '@/lib/services/outcome';

function CoverRow({ shiftId }: { shiftId: string }) {
  const t = useText();
  const dialog = useDialog();
  const coverShift = useWrite(shiftRoutes.cover, 'shifts.planned');
  return (
    <Row wrap>
      <Pill tone="solid" icon="person-off" label={t('shifts.uncovered')} />
      {useHasRole(overseers) && (
        <Button kind="plain" icon="person-add" label={t('shifts.cover')} onPress={dialog.open} />
      )}
      {dialog.isOpen && (
        <MemberPickerDialog
          title={t('shifts.who')}
          onSelect={({ id }) => coverShift({ shiftId, memberId: id }).catch(announceFailure)}
          onClose={dialog.close}
        />
      )}
    </Row>
  );
}

interface Props {
  shift: Shift;
  /** Defaults to the post and the period. */
  details?: string[];
  pills?: ReactNode[];
  accessory?: ReactNode;
}

export function ShiftCard({ shift, details, pills = [], accessory }: Props) {
  const formats = useFormats();
  return (
    <ListCard
      title={shift.memberName}
      details={details ?? [shift.postName, formats.period(shift.startsAt, shift.endsAt)]}
      accessory={accessory}
    >
      {pills.length > 0 && <Row wrap>{pills}</Row>}
      {shift.isUncovered && <CoverRow shiftId={shift.id} />}
    </ListCard>
  );
}
