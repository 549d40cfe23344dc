import { ScrollView } from 'react-native';
import { space, themed } from '@/constants/theme';
import type { OptionListProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** For the `tabs` of a `Screen`. Scrolls horizontally, so that no label is clipped. */
export function TopTabs<Value>({ label, options, value, onChange }: OptionListProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.selected]}
        >
          <Text variant="strong" colour={option.value === value ? 'onBand' : 'onBandMuted'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themed((colours) => ({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    maxWidth: 220,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    borderBottomWidth: 3,
    borderBottomColor: colours.band,
  },
  selected: { borderBottomColor: colours.onBand },
}));
