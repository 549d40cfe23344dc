import { countDays } from '@watchround/core/calendar';
import type { Approval } from '@watchround/core/routes/approvals';
import { formatMoney } from '@watchround/core/rules/money';
import { between } from '@watchround/core/time';
import { Column } from '@/components/ui/Layout';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Caption, Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useLanguage, useText } from '@/lib/hooks/useText';

const approvalStateStyles: Record<Approval['state'], StateLook> = {
  pending: { text: 'approvals.state.pending', icon: 'hourglass-empty', tone: 'outline' },
  returned: { text: 'approvals.state.returned', icon: 'undo', tone: 'outline' },
  approved: { text: 'approvals.state.approved', icon: 'check', tone: 'solid' },
  rejected: { text: 'approvals.state.rejected', icon: 'close', tone: 'quiet' },
  withdrawn: { text: 'approvals.state.withdrawn', icon: 'block', tone: 'quiet' },
};

function useSummary({ details, amountMinor, currency, colleagueName }: Approval): string {
  const t = useText();
  const formats = useFormats();
  const language = useLanguage();
  switch (details.kind) {
    case 'leave': {
      const days = [...new Set([details.from, details.to])].map((day) => formats.day(day));
      return `${days.join(' – ')} · ${t('approvals.dayCount', { count: countDays(details) })}`;
    }
    case 'expense':
      return formatMoney(amountMinor!, currency!, language);
    case 'overtime':
      return `${formats.period(details.startsAt, details.endsAt)} · ${formats.duration(between(details.startsAt, details.endsAt))}`;
    case 'correction':
      return `${t(`attendance.type.${details.type}`)} ${formats.dateTime(details.at)}`;
    case 'other':
      return details.title;
    case 'swap':
      return t('approvals.swapWith', { name: colleagueName! });
  }
}

export function ApprovalSummaryCard({
  approval,
  ...selection
}: SelectionProps & { approval: Approval }) {
  const t = useText();
  const formats = useFormats();
  const summary = useSummary(approval);
  const { details, approverName, reason } = approval;
  return (
    <ListCard
      title={t(
        details.kind === 'leave'
          ? `approvals.leave.${details.leaveType}`
          : `approvals.kind.${details.kind}`,
      )}
      details={[approval.requesterName, formats.dateTime(approval.createdAt)]}
      accessory={<StatePill state={approvalStateStyles[approval.state]} />}
      {...selection}
    >
      <Column gap="tight">
        {!!summary && <Text variant="strong">{summary}</Text>}
        {!!reason && <Text numberOfLines={selection.onPress && 2}>{reason}</Text>}
        {!!approverName && <Caption>{t('approvals.waitingFor', { name: approverName })}</Caption>}
      </Column>
    </ListCard>
  );
}
