import { overseers } from '@watchround/core/roles';
import { InspectionStatisticsScreen } from '@/components/inspections/InspectionStatisticsScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function InspectionStatisticsRoute() {
  return (
    <RoleGate roles={overseers}>
      <InspectionStatisticsScreen />
    </RoleGate>
  );
}
