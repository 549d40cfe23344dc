import { ShiftsScreen } from '@/components/shifts/ShiftsScreen';
import { useToday } from '@/lib/hooks/useNow';

export default function LateShiftsRoute() {
  return <ShiftsScreen tab="late" day={useToday()} />;
}
