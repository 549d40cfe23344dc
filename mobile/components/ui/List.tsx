import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space, widths } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import type { ReadResult } from '@/lib/hooks/useRead';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { QueryView, StaleDataRow } from './QueryView';

export interface ListProps<Item> {
  query: ReadResult<Item[]>;
  renderItem(item: Item): ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the items: search, filters or a summary. */
  header?: ReactNode;
  /** Rows fill the width, past that of a page. */
  wide?: boolean;
  /** Recycled rows are faster, but screen readers and the Tab key visit them out of visual order. */
  recyclesRows?: boolean;
}

function RecyclingList<Item>(props: Omit<FlashListProps<Item>, 'maintainVisibleContentPosition'>) {
  // New items are prepended and must be visible without scrolling.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}

/** A virtualized list with pull to refresh, paging, and loading, empty and failed states. */
export function List<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  wide,
  recyclesRows = true,
}: ListProps<Item>) {
  const refresh = useAction(() => query.refetch());
  const ListView = recyclesRows ? RecyclingList<Item> : FlatList<Item>;
  return (
    <ListView
      tabIndex={0}
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={[styles.row, wide && styles.wideRow]}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <Column style={Boolean(header || query.error) && styles.row}>
          {header}
          <StaleDataRow query={query} />
        </Column>
      }
      ListEmptyComponent={
        <View style={[styles.row, styles.emptyRow]}>
          {query.data ? (
            <EmptyState {...empty} />
          ) : (
            <QueryView query={query}>{() => null}</QueryView>
          )}
        </View>
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.page - space.gap / 2 },
  emptyRow: { marginVertical: space.wide },
  row: {
    width: '100%',
    maxWidth: widths.page,
    alignSelf: 'center',
    paddingHorizontal: space.page,
    paddingVertical: space.gap / 2,
  },
  wideRow: { maxWidth: '100%' },
});
