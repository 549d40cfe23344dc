import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, widths } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useText } from '@/lib/hooks/useText';
import { EmptyState } from './EmptyState';
import { List, type ListProps } from './List';
import type { SelectionProps } from './ListCard';
import { ActionBar, DetailPaneContext, Screen, type ScreenProps } from './Screen';

interface Props<Item>
  extends Omit<ListProps<Item>, 'renderItem'>, Omit<ScreenProps, 'layout' | 'children'> {
  /** An item's own route is `${basePath}/${id}`. */
  basePath: string;
  renderItem(item: Item, selection: SelectionProps): ReactNode;
  renderDetail(id: string): ReactNode;
}

/** A list that opens each item's route on a phone, and shows it in a second pane on desktop. */
export function ListDetailScreen<Item extends { id: string }>({
  basePath,
  query,
  empty,
  header,
  renderItem,
  renderDetail,
  footer,
  ...screen
}: Props<Item>) {
  const t = useText();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { selected } = useLocalSearchParams<{ selected?: string }>();

  const getSelectionProps = (id: string): SelectionProps => ({
    isSelected: isDesktop && id === selected,
    onPress: () =>
      isDesktop ? router.setParams({ selected: id }) : router.push(`${basePath}/${id}`),
  });

  return (
    <Screen layout="fill" {...screen}>
      <View style={styles.panes}>
        <View style={isDesktop ? styles.listPane : styles.fill}>
          <List
            query={query}
            empty={empty}
            header={header}
            renderItem={(item) => renderItem(item, getSelectionProps(item.id))}
          />
          <ActionBar>{footer}</ActionBar>
        </View>
        {isDesktop && (
          <View key={selected} style={styles.fill}>
            <DetailPaneContext value>
              {selected ? (
                renderDetail(selected)
              ) : (
                <EmptyState
                  icon={empty.icon}
                  title={t('common.nothingSelected')}
                  hint={t('common.selectHint')}
                />
              )}
            </DetailPaneContext>
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = themed((colours) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: widths.list, borderRightWidth: 1, borderRightColor: colours.border },
  fill: { flex: 1 },
}));
