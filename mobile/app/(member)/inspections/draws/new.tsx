import { admins } from '@watchround/core/roles';
import { DrawFormScreen } from '@/components/inspections/DrawFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function DrawFormRoute() {
  return (
    <RoleGate roles={admins}>
      <DrawFormScreen />
    </RoleGate>
  );
}
