import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import type { IncidentFilter } from '@watchround/core/routes/incidents';
import { getCategoryLabel, severities } from '@watchround/core/rules/incident';
import { useState } from 'react';
import { PostFilter } from '@/components/posts/PostFilter';
import { DayRangeInput } from '@/components/ui/DayRangeInput';
import { FilterBar } from '@/components/ui/FilterBar';
import { Select } from '@/components/ui/Select';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

interface Props {
  filter: IncidentFilter;
  onChange(changes: IncidentFilter): void;
}

const emptyFilter = {
  severity: undefined,
  categoryId: undefined,
  postId: undefined,
  from: undefined,
  to: undefined,
};

function FilterFields({ filter, onChange }: Props) {
  const t = useText();
  const { data: categories = [] } = useRead(incidentCategoryRoutes.list, {});
  return (
    <>
      <Select
        label={t('incidents.severity')}
        placeholder={t('incidents.allSeverities')}
        options={severities.map((value) => ({ value, label: t(`incidents.severity.${value}`) }))}
        value={filter.severity}
        onChange={(severity) => onChange({ severity })}
      />
      <Select
        label={t('incidents.category')}
        placeholder={t('incidents.allCategories')}
        options={categories.map((category) => ({
          value: category.id,
          label: getCategoryLabel(t, category),
        }))}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <PostFilter value={filter.postId} onChange={(postId) => onChange({ postId })} />
      <DayRangeInput range={filter} onChange={(bound, day) => onChange({ [bound]: day })} />
    </>
  );
}

/** Collapsing the fields clears them, so that no hidden filter applies. */
export function IncidentFilters({ filter, onChange }: Props) {
  const t = useText();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleFields(): void {
    onChange(emptyFilter);
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <FilterBar
        searchLabel={t('incidents.search')}
        isOpen={isExpanded}
        onToggle={toggleFields}
        onSearch={(search) => onChange({ search })}
      />
      {isExpanded && <FilterFields filter={filter} onChange={onChange} />}
    </>
  );
}
