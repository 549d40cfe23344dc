import type { Attendance } from '@watchround/core/routes/attendance';
import { describeFlag, getValidity } from '@watchround/core/rules/attendance';
import { Row } from '@/components/ui/Layout';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill, StatePill } from '@/components/ui/Pill';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

const validityStates: Record<ReturnType<typeof getValidity>, StateLook> = {
  valid: { text: 'attendance.validity.valid', icon: 'check', tone: 'solid' },
  invalid: { text: 'attendance.validity.invalid', icon: 'close', tone: 'danger' },
  checking: { text: 'attendance.validity.checking', icon: 'hourglass-empty', tone: 'quiet' },
};

export function AttendanceCard({ record, ...selection }: SelectionProps & { record: Attendance }) {
  const t = useText();
  const formats = useFormats();
  const isOwn = record.memberId === useMe().id;
  const type = t(`attendance.type.${record.type}`);
  return (
    <ListCard
      title={isOwn ? type : record.memberName}
      details={[
        !isOwn && type,
        formats.dateTime(record.at),
        record.postName,
        record.source === 'card' && t('attendance.byFingerprint'),
        record.workedMs !== null && formats.duration(record.workedMs),
      ]}
      accessory={<StatePill state={validityStates[getValidity(record)]} />}
      {...selection}
    >
      {record.correction && (
        <Row>
          <Pill
            tone="outline"
            icon="edit"
            label={t('approvals.correctedTo', { time: formats.dateTime(record.correction.at) })}
          />
        </Row>
      )}
      {record.flags.length > 0 && (
        <Row wrap>
          {record.flags.map((flag) => (
            <Pill
              key={flag}
              tone="outline"
              icon={flag === 'no_clock_out' && record.clockOutCorrection ? 'edit' : 'flag'}
              label={describeFlag(t, formats.dateTime, record, flag)}
            />
          ))}
          {record.review && (
            <Pill icon="how-to-reg" label={t(`attendance.review.${record.review}`)} />
          )}
        </Row>
      )}
    </ListCard>
  );
}
