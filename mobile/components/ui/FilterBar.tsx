import { useText } from '@/lib/hooks/useText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { SearchInput } from './SearchInput';

interface Props {
  /** Defaults to "Search". */
  searchLabel?: string;
  isOpen: boolean;
  onToggle(): void;
  onSearch(text: string): void;
}

/** A search field, and a button that shows further filters or clears them. */
export function FilterBar({ searchLabel, isOpen, onToggle, onSearch }: Props) {
  const t = useText();
  return (
    <Row>
      <Column grow>
        <SearchInput label={searchLabel ?? t('common.search')} onSearch={onSearch} />
      </Column>
      <IconButton
        icon={isOpen ? 'filter-list-off' : 'filter-list'}
        label={t(isOpen ? 'common.clearFilters' : 'common.filters')}
        onPress={onToggle}
      />
    </Row>
  );
}
