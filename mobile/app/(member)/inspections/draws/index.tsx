import { admins } from '@watchround/core/roles';
import { DrawsScreen } from '@/components/inspections/DrawsScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function DrawsRoute() {
  return (
    <RoleGate roles={admins}>
      <DrawsScreen />
    </RoleGate>
  );
}
