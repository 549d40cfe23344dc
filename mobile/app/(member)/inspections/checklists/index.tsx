import { admins } from '@watchround/core/roles';
import { ChecklistsScreen } from '@/components/inspections/ChecklistsScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function ChecklistsRoute() {
  return (
    <RoleGate roles={admins}>
      <ChecklistsScreen />
    </RoleGate>
  );
}
