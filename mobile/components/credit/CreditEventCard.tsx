import type { CreditEvent } from '@watchround/core/routes/credit';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

interface Props extends SelectionProps {
  event: CreditEvent;
  showsMember?: boolean;
}

export function CreditEventCard({ event, showsMember, ...selection }: Props) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      title={t(event.text, event.params)}
      details={[
        showsMember && event.memberName,
        formats.dateTime(event.at),
        event.response && t(`credit.response.${event.response}`),
      ]}
      accessory={
        <Pill tone={event.delta > 0 ? 'solid' : 'outline'} label={formats.signed(event.delta)} />
      }
      {...selection}
    />
  );
}
