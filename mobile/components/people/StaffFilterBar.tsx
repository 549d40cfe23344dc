import { serviceBands, staffFilters } from '@watchround/core/routes/members';
import { licenceStatuses } from '@watchround/core/rules/licence';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { FilterBar } from '@/components/ui/FilterBar';
import { Select } from '@/components/ui/Select';
import { useText } from '@/lib/hooks/useText';
import { useRoleOptions } from './useRoleOptions';

const filterParams = staffFilters.pick({ role: true, licence: true, service: true });

/** The filters are route parameters, so that each count in the statistics can link to its list. */
export const useStaffFilters = (): z.infer<typeof filterParams> =>
  filterParams.safeParse(useLocalSearchParams()).data ?? {};

export function StaffFilterBar({ onSearch }: { onSearch(text: string): void }) {
  const t = useText();
  const roleOptions = useRoleOptions();
  const filters = useStaffFilters();
  const [isOpen, setIsOpen] = useState(Object.values(filters).some(Boolean));

  function toggleFilters(): void {
    router.setParams({ role: undefined, licence: undefined, service: undefined });
    setIsOpen(!isOpen);
  }

  return (
    <>
      <FilterBar isOpen={isOpen} onToggle={toggleFilters} onSearch={onSearch} />
      {isOpen && (
        <>
          <Select
            label={t('people.role')}
            placeholder={t('archive.allRoles')}
            options={roleOptions}
            value={filters.role}
            onChange={(role) => router.setParams({ role })}
          />
          <Select
            label={t('archive.byLicence')}
            placeholder={t('archive.allLicences')}
            options={licenceStatuses.map((value) => ({
              value,
              label: t(`licence.status.${value}`),
            }))}
            value={filters.licence}
            onChange={(licence) => router.setParams({ licence })}
          />
          <Select
            label={t('archive.byService')}
            placeholder={t('archive.allService')}
            options={serviceBands.map((value) => ({ value, label: t(`archive.service.${value}`) }))}
            value={filters.service}
            onChange={(service) => router.setParams({ service })}
          />
        </>
      )}
    </>
  );
}
