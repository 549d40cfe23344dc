import { admins } from '@watchround/core/roles';
import { InspectionFormScreen } from '@/components/inspections/InspectionFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function InspectionFormRoute() {
  return (
    <RoleGate roles={admins}>
      <InspectionFormScreen />
    </RoleGate>
  );
}
