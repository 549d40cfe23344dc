import { hasRole, type Role } from '@watchround/core/roles';
import type { Profile } from '@watchround/core/routes/members';
import { createContext, useContext } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

export function useMe(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useMe was called outside ProfileContext');
  return profile;
}

export const useHasRole = (allowedRoles: readonly Role[]): boolean =>
  hasRole(useMe(), allowedRoles);
