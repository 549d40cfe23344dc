import type { StaffRecord } from '@watchround/core/routes/members';
import type { StaffSubmission } from '@watchround/core/routes/staff';
import { getLicenceStatus, type LicenceStatus } from '@watchround/core/rules/licence';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StatePill } from '@/components/ui/Pill';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useToday } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';

const licenceStyles: Record<LicenceStatus, StateLook> = {
  valid: { text: 'licence.status.valid', icon: 'verified', tone: 'quiet' },
  expiring: { text: 'licence.status.expiring', icon: 'schedule', tone: 'outline' },
  expired: { text: 'licence.status.expired', icon: 'event-busy', tone: 'solid' },
  none: { text: 'licence.status.none', icon: 'remove', tone: 'quiet' },
};

export function useLicenceStatus(
  record: Pick<StaffRecord, 'licenceNo' | 'licenceExpiresOn'>,
): LicenceStatus {
  return getLicenceStatus(record, useToday());
}

export function LicencePill({ status }: { status: LicenceStatus }) {
  return <StatePill state={licenceStyles[status]} />;
}

export function PersonalDetailRows({ details }: { details: StaffRecord | StaffSubmission }) {
  const t = useText();
  const formats = useFormats();
  return (
    <>
      <DetailRow label={t('people.licenceNo')} value={details.licenceNo} />
      <DetailRow
        label={t('people.licenceExpiresOn')}
        value={details.licenceExpiresOn && formats.day(details.licenceExpiresOn)}
      />
      <DetailRow label={t('people.idLastFour')} value={details.idLastFour} />
      <DetailRow label={t('people.address')} value={details.address} />
      <DetailRow label={t('people.emergencyContact')} value={details.emergencyContact} />
    </>
  );
}

export function EmploymentCard({ record }: { record: StaffRecord }) {
  const t = useText();
  const formats = useFormats();
  return (
    <Card
      title={t('archive.employment')}
      accessory={<LicencePill status={useLicenceStatus(record)} />}
    >
      <DetailRow label={t('people.employeeNo')} value={record.employeeNo} />
      <DetailRow label={t('people.jobTitle')} value={record.jobTitle} />
      <DetailRow label={t('people.hiredOn')} value={formats.day(record.hiredOn)} />
      <PersonalDetailRows details={record} />
    </Card>
  );
}
