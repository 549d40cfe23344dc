import type { Role } from '@watchround/core/roles';
import type { ReactNode } from 'react';
import { getSectionRoles } from '@/constants/sections';
import { useHasRole } from '@/lib/hooks/useMe';
import { NotFoundScreen } from './NotFoundScreen';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** For a screen that only some of its section's roles may open. */
export function RoleGate({ roles, children }: { roles: readonly Role[]; children: ReactNode }) {
  return useHasRole(roles) ? children : <NotFoundScreen />;
}

/** Wraps every member screen. */
export function SectionGate({ routeName, children }: { routeName: string; children: ReactNode }) {
  return (
    <RoleGate roles={getSectionRoles(routeName.split('/')[0]!)}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </RoleGate>
  );
}
