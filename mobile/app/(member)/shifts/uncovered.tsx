import { ShiftsScreen } from '@/components/shifts/ShiftsScreen';

export default function UncoveredShiftsRoute() {
  return <ShiftsScreen tab="uncovered" />;
}
