import { admins } from '@watchround/core/roles';
import { GateUnitsScreen } from '@/components/gate/GateUnitsScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function GateUnitsRoute() {
  return (
    <RoleGate roles={admins}>
      <GateUnitsScreen />
    </RoleGate>
  );
}
