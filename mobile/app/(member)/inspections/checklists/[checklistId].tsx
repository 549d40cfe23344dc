import { admins } from '@watchround/core/roles';
import { useLocalSearchParams } from 'expo-router';
import { EditChecklistScreen } from '@/components/inspections/ChecklistFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function EditChecklistRoute() {
  return (
    <RoleGate roles={admins}>
      <EditChecklistScreen {...useLocalSearchParams<{ checklistId: string }>()} />
    </RoleGate>
  );
}
