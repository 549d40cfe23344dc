import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SearchInput } from '@/components/ui/SearchInput';
import { useText } from '@/lib/hooks/useText';

interface Props {
  isOpen: boolean;
  onToggle(): void;
  onSearch(text: string): void;
}

/** A search field, and a button that shows further filters or clears them. */
export function FilterBar({ isOpen, onToggle, onSearch }: Props) {
  const t = useText();
  return (
    <Row>
      <Column grow>
        <SearchInput label={t('office.search')} onSearch={onSearch} />
      </Column>
      <IconButton
        icon={isOpen ? 'filter-list-off' : 'filter-list'}
        label={t(isOpen ? 'office.clearFilters' : 'common.filters')}
        onPress={onToggle}
      />
    </Row>
  );
}
