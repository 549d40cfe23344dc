import type { Draw } from '@watchround/core/routes/draws';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

export function DrawCard({ draw, ...selection }: SelectionProps & { draw: Draw }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      icon="casino"
      title={formats.day(draw.plannedOn)}
      details={[
        t('draws.pairCount', { count: draw.pairs.length }),
        draw.creatorName,
        formats.dateTime(draw.createdAt),
      ]}
      accessory={
        !!draw.cancelReason && <Pill icon="block" label={t('inspections.state.cancelled')} />
      }
      {...selection}
    >
      {!!draw.cancelReason && <Text>{draw.cancelReason}</Text>}
    </ListCard>
  );
}
