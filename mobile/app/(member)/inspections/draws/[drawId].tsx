import { admins } from '@watchround/core/roles';
import { useLocalSearchParams } from 'expo-router';
import { DrawScreen } from '@/components/inspections/DrawScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function DrawRoute() {
  return (
    <RoleGate roles={admins}>
      <DrawScreen {...useLocalSearchParams<{ drawId: string }>()} />
    </RoleGate>
  );
}
