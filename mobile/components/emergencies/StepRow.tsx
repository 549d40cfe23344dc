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

export function StepRow({
  step,
  isActive,
  children,
}: {
  step: EmergencyStep;
  isActive: boolean;
  children?: ReactNode;
}) {
  const t = useText();
  const formats = useFormats();
  const isDone = useRecentItems().some(({ id }) => id === step.id) || step.doneAt !== null;
  const isOverdue = step.dueAt < useNow() && isActive && !isDone;
  const hintParts = [
    step.assigneeName ?? (step.role && t(`people.role.${step.role}`)),
    t('tasks.dueAt', { time: formats.time(step.dueAt) }),
  ];
  return (
    <Row>
      <Column gap="tight" grow>
        <CheckboxRow
          label={step.text}
          hint={hintParts.filter(Boolean).join(' · ')}
          isChecked={isDone}
          disabled={!isActive}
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
