import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { useTrackingMode } from '@/lib/services/tracking';

export function TrackingRow() {
  const t = useText();
  const mode = useTrackingMode();
  return (
    <StatusRow
      icon={mode === 'off' ? 'location-off' : 'timeline'}
      text={t(`tracking.mode.${mode}`)}
    />
  );
}
