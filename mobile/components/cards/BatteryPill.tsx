import { Pill } from '@/components/ui/Pill';

const LOW_BATTERY_PERCENT = 20;

export function BatteryPill({ battery }: { battery: number | null }) {
  if (battery === null) return null;
  const isLow = battery <= LOW_BATTERY_PERCENT;
  return (
    <Pill
      icon={isLow ? 'battery-alert' : 'battery-full'}
      tone={isLow ? 'solid' : 'quiet'}
      label={`${battery}%`}
    />
  );
}
