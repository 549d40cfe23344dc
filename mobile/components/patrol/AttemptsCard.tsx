import type { Checkpoint } from '@watchround/core/routes/patrolRoutes';
import type { Scan, ScanVerdict } from '@watchround/core/rules/checkpoint';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useScanText } from '@/lib/hooks/useScanText';
import { useText } from '@/lib/hooks/useText';

type JudgedScan = ScanVerdict & Pick<Scan, 'id' | 'at' | 'checkpointId'>;

/** Lists the scans that did not count, with the reason for each. */
export function AttemptsCard<S extends JudgedScan>({
  points,
  scans,
  renderEvidence,
}: {
  points: Checkpoint[];
  scans: S[];
  renderEvidence?(scan: S, point: Checkpoint): ReactNode;
}) {
  const t = useText();
  const formats = useFormats();
  const describeScan = useScanText();
  const attempts = scans.filter(({ outcome }) => outcome !== 'hit' && outcome !== 'awaiting_face');
  if (attempts.length === 0) return null;

  function toStep(scan: S): TimelineStep {
    const point = points.find(({ id }) => id === scan.checkpointId);
    return {
      id: scan.id,
      icon: 'block',
      title: describeScan(scan, point?.name),
      detail: formats.exactTime(scan.at),
      content: point && renderEvidence?.(scan, point),
    };
  }

  return (
    <Card title={t('patrol.attempts')}>
      <Timeline steps={attempts.map(toStep)} />
    </Card>
  );
}
