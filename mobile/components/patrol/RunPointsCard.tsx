import type { RunPoint } from '@watchround/core/routes/runs';
import { Card } from '@/components/ui/Card';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

export function RunPointsCard({ points, hasEnded }: { points: RunPoint[]; hasEnded: boolean }) {
  const t = useText();
  const formats = useFormats();
  const nextIndex = points.findIndex((point) => !point.hitAt);

  function toStep({ id, name, hitAt }: RunPoint, index: number): TimelineStep {
    const title = `${index + 1}. ${name}`;
    if (hitAt) return { id, title, detail: formats.exactTime(hitAt) };
    if (hasEnded)
      return {
        id,
        title,
        icon: 'cancel',
        colour: 'danger',
        detail: t('patrol.missed'),
        isCurrent: true,
      };
    return { id, title, icon: 'radio-button-unchecked', isCurrent: index === nextIndex };
  }

  return (
    <Card title={t('routes.checkpoints')}>
      <Timeline steps={points.map(toStep)} />
    </Card>
  );
}
