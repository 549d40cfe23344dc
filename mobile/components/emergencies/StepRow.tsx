import type { EmergencyStep } from '@watchround/core/routes/emergencies';
import type { ReactNode } from 'react';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';
import { completeStep } from '@/lib/services/emergencyResponse';
import { useRecentItems } from '@/lib/services/outbox/queue';
import { OutcomeRow } from './OutcomeRow';

function useStepDetails({ assigneeName, role, dueAt, doneAt }: EmergencyStep): string {
  const t = useText();
  const formats = useFormats();
  const parts = [
    assigneeName ?? (role && t(`people.role.${role}`)),
    doneAt
      ? t('emergencies.doneAt', { time: formats.time(doneAt) })
      : t('tasks.dueAt', { time: formats.time(dueAt) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function ResolvedStepRow({ step }: { step: EmergencyStep }) {
  const t = useText();
  const details = useStepDetails(step);
  const isDone = step.doneAt !== null;
  return (
    <OutcomeRow
      label={step.text}
      hint={isDone ? details : t('emergencies.notDone')}
      isSuccess={isDone}
    />
  );
}

export function StepRow({ step, children }: { step: EmergencyStep; children?: ReactNode }) {
  const t = useText();
  const details = useStepDetails(step);
  const isDone = useRecentItems().some(({ id }) => id === step.id) || step.doneAt !== null;
  const isOverdue = step.dueAt < useNow() && !isDone;
  return (
    <Row>
      <Column gap="tight" grow>
        <CheckboxRow
          label={step.text}
          hint={details}
          isChecked={isDone}
          onChange={() => !isDone && completeStep(step)}
        />
        {isOverdue && (
          <Row>
            <Pill tone="danger" icon="timer-off" label={t('emergencies.overdue')} />
          </Row>
        )}
      </Column>
      {!isDone && children}
    </Row>
  );
}
