import {
  approvalRoutes,
  type FullApproval,
  type RestWarning,
} from '@watchround/core/routes/approvals';
import { formatMoney, toMinorUnits } from '@watchround/core/rules/money';
import { HOUR } from '@watchround/core/time';
import { HistoryCard } from '@/components/history/HistoryCard';
import { AttachmentList } from '@/components/media/AttachmentList';
import { SelfReviewRow } from '@/components/office/SelfReviewRow';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useLanguage, useText } from '@/lib/hooks/useText';
import { DecisionButtons, RequesterButtons } from './ApprovalActions';
import { ApprovalSummaryCard } from './ApprovalSummaryCard';

function ExpenseLinesCard({ approval: { details, currency } }: { approval: FullApproval }) {
  const language = useLanguage();
  if (details.kind !== 'expense' || !currency) return null;
  return (
    <Card>
      {details.lines.map(({ description, amount }, index) => (
        <Row key={index}>
          <Text grow>{description}</Text>
          <Text variant="strong">
            {formatMoney(toMinorUnits(amount, currency)!, currency, language)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

function RestWarningRow({ warning }: { warning: RestWarning }) {
  const t = useText();
  const formats = useFormats();
  const text = t(
    warning.longestBreakMs > 0 ? 'approvals.rest.shortBreak' : 'approvals.rest.noBreak',
    {
      name: warning.memberName,
      hours: Number((warning.workedMs / HOUR).toFixed(1)),
      break: formats.duration(warning.longestBreakMs),
      period: formats.period(warning.startsAt, warning.endsAt),
    },
  );
  return <StatusRow icon="warning" text={text} />;
}

function AffectedShifts({ approval: { details, shifts } }: { approval: FullApproval }) {
  const t = useText();
  if (shifts.length === 0)
    return (
      details.kind === 'leave' && (
        <StatusRow icon="event-available" text={t('approvals.noShiftsAffected')} />
      )
    );
  return (
    <>
      <SectionTitle title={t('approvals.shifts')} />
      {shifts.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
    </>
  );
}

function StepsCard({ approval: { steps, stepIndex, approverName } }: { approval: FullApproval }) {
  const t = useText();
  return (
    <Card title={t('approvals.settings')}>
      <Timeline
        steps={steps.map(({ role, deciderName }, index) => {
          const isCurrent = index === stepIndex && approverName !== null;
          return {
            id: String(index),
            title: t(`approvals.role.${role}`),
            detail: isCurrent
              ? t('approvals.waitingFor', { name: approverName })
              : (deciderName ?? undefined),
            icon: deciderName ? 'check-circle' : 'radio-button-unchecked',
            isCurrent,
          };
        })}
      />
    </Card>
  );
}

export function ApprovalScreen({ approvalId }: { approvalId: string }) {
  const t = useText();
  const query = useRead(approvalRoutes.get, { approvalId });
  const { data } = query;
  return (
    <Screen
      title={t('approvals.request')}
      footer={
        (data?.canDecide || data?.canWithdraw) && (
          <>
            {data.canWithdraw && <RequesterButtons approval={data} />}
            {data.canDecide && <DecisionButtons key={data.version} approval={data} />}
          </>
        )
      }
    >
      <QueryView query={query}>
        {(approval) => (
          <>
            <ApprovalSummaryCard approval={approval} />
            {approval.isSelfReviewed && <SelfReviewRow />}
            {approval.restWarnings?.map((warning) => (
              <RestWarningRow key={warning.memberId} warning={warning} />
            ))}
            <ExpenseLinesCard approval={approval} />
            <AttachmentList attachments={approval.media} />
            <AffectedShifts approval={approval} />
            {approval.steps.length > 1 && <StepsCard approval={approval} />}
            <HistoryCard entries={approval.history} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
