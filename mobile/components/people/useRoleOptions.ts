import { roles, type Role } from '@watchround/core/roles';
import type { Option } from '@/components/ui/Chips';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

export function useRoleOptions(): Option<Role>[] {
  const t = useText();
  const { isAssociation } = useMe().company;
  return roles
    .filter((role) => role !== 'editor' || isAssociation)
    .map((value) => ({ value, label: t(`people.role.${value}`) }));
}
