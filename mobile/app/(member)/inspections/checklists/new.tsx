import { admins } from '@watchround/core/roles';
import { NewChecklistScreen } from '@/components/inspections/ChecklistFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function NewChecklistRoute() {
  return (
    <RoleGate roles={admins}>
      <NewChecklistScreen />
    </RoleGate>
  );
}
