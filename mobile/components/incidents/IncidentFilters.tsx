import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import type { IncidentFilter } from '@watchround/core/routes/incidents';
import { getCategoryLabel, severities } from '@watchround/core/rules/incident';
import { useState } from 'react';
import { PostFilter } from '@/components/posts/PostFilter';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SearchInput } from '@/components/ui/SearchInput';
import { Select } from '@/components/ui/Select';
import { Caption } from '@/components/ui/Text';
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
      <Row>
        {(['from', 'to'] as const).map((bound) => (
          <Column key={bound} gap="tight" grow>
            <Caption>{t(`common.${bound}`)}</Caption>
            <DateTimeInput
              mode="date"
              label={t(`common.${bound}`)}
              value={filter[bound]}
              onChange={(day) => onChange({ [bound]: day })}
            />
          </Column>
        ))}
      </Row>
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
      <Row>
        <Column grow>
          <SearchInput label={t('incidents.search')} onSearch={(search) => onChange({ search })} />
        </Column>
        <IconButton
          icon={isExpanded ? 'filter-list-off' : 'filter-list'}
          label={t(isExpanded ? 'incidents.clearFilters' : 'common.filters')}
          onPress={toggleFields}
        />
      </Row>
      {isExpanded && <FilterFields filter={filter} onChange={onChange} />}
    </>
  );
}
