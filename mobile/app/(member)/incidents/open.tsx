import { overseers } from '@watchround/core/roles';
import { OpenIncidentsScreen } from '@/components/dispatch/OpenIncidentsScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function OpenIncidentsRoute() {
  return (
    <RoleGate roles={overseers}>
      <OpenIncidentsScreen />
    </RoleGate>
  );
}
