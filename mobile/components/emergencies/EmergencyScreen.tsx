import { overseers } from '@watchround/core/roles';
import { useHasRole } from '@/lib/hooks/useMe';
import { CommandScreen } from './CommandScreen';
import { ResponderScreen } from './ResponderScreen';

export function EmergencyScreen(props: { emergencyId: string }) {
  return useHasRole(overseers) ? <CommandScreen {...props} /> : <ResponderScreen {...props} />;
}
