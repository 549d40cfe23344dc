import { attendanceRoutes, type Attendance } from '@watchround/core/routes/attendance';
import { canVouch } from '@watchround/core/rules/attendance';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Row } from '@/components/ui/Layout';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function ReviewButtons({ record }: { record: Attendance }) {
  const t = useText();
  const reviewRecord = useWrite(attendanceRoutes.review, 'common.saved');
  const { id: attendanceId, memberName: name } = record;
  const approval = canVouch(record.flags) ? 'vouched' : 'accepted';
  return (
    <Row>
      <ReasonButton
        grow
        label={t('attendance.decide.rejected')}
        hint={t('attendance.hint.rejected', { name })}
        onSubmit={(reason) => reviewRecord({ attendanceId, decision: 'rejected', reason })}
      />
      <ReasonButton
        grow
        kind="filled"
        label={t(`attendance.decide.${approval}`)}
        hint={t(`attendance.hint.${approval}`, { name })}
        isOptional={record.memberId !== useMe().id}
        onSubmit={(reason) => reviewRecord({ attendanceId, decision: approval, reason })}
      />
    </Row>
  );
}
