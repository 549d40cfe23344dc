import type { Inspection } from '@watchround/core/routes/inspections';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { useIsResultQueued } from '@/lib/services/inspections';

const inspectionStateStyles: Record<Inspection['state'], StateLook> = {
  planned: { text: 'inspections.state.planned', icon: 'event', tone: 'outline' },
  passed: { text: 'inspections.state.passed', icon: 'check', tone: 'quiet' },
  failed: { text: 'inspections.state.failed', icon: 'close', tone: 'solid' },
  cancelled: { text: 'inspections.state.cancelled', icon: 'block', tone: 'quiet' },
};
const queuedStyle: StateLook = { text: 'media.onItsWay', icon: 'cloud-upload', tone: 'quiet' };

export function InspectionCard({
  inspection,
  ...selection
}: SelectionProps & { inspection: Inspection }) {
  const t = useText();
  const formats = useFormats();
  const { inspectedAt, plannedOn, score, drawId, parentId, cancelReason } = inspection;
  return (
    <ListCard
      title={inspection.postName}
      details={[
        inspection.inspectorName,
        inspectedAt ? formats.dateTime(inspectedAt) : formats.day(plannedOn),
        drawId && t('inspections.random'),
        parentId && t('inspections.recheck'),
        score !== null && `${score}%`,
      ]}
      accessory={
        <StatePill
          state={
            useIsResultQueued(inspection.id) ? queuedStyle : inspectionStateStyles[inspection.state]
          }
        />
      }
      {...selection}
    >
      {!!cancelReason && <Text>{cancelReason}</Text>}
    </ListCard>
  );
}
