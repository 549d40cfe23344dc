import { admins } from '@watchround/core/roles';
import { GatewayScreen } from '@/components/cards/GatewayScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function GatewayRoute() {
  return (
    <RoleGate roles={admins}>
      <GatewayScreen />
    </RoleGate>
  );
}
