import type { EvaluatedPoint } from '@watchround/core/rules/run';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

export function RunPointsCard({
  points,
  renderEvidence,
}: {
  points: EvaluatedPoint[];
  renderEvidence?(point: EvaluatedPoint): ReactNode;
}) {
  const t = useText();
  const formats = useFormats();
  const nextPoint = points.find(({ state }) => state === 'pending');

  function getAppearance(point: EvaluatedPoint): Partial<TimelineStep> {
    if (point.hitAt) return { detail: formats.exactTime(point.hitAt) };
    if (point.state === 'awaiting_face')
      return { icon: 'hourglass-empty', detail: t('patrol.awaitingFace') };
    if (point.state === 'missed')
      return { icon: 'cancel', colour: 'danger', detail: t('patrol.missed'), isCurrent: true };
    return {
      icon: 'radio-button-unchecked',
      detail: point.instructions,
      isCurrent: point === nextPoint,
    };
  }

  return (
    <Card title={t('routes.checkpoints')}>
      <Timeline
        steps={points.map((point, index) => ({
          id: point.id,
          title: `${index + 1}. ${point.name}`,
          content: renderEvidence?.(point),
          ...getAppearance(point),
        }))}
      />
    </Card>
  );
}
