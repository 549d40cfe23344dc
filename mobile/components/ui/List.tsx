import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
}

/** A virtualized list with pull to refresh, paging, and loading, empty and failed states. */
export function List<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: ListProps<Item>) {
  const refresh = useAction(() => query.refetch());
  return (
    <FlashList
      tabIndex={0}
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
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
      // New items are prepended and must be visible without scrolling.
      maintainVisibleContentPosition={{ disabled: true }}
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
});
