import { View } from 'react-native';
import { radius, space, themed } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Chip({
  label,
  isSelected,
  role,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  role: 'radio' | 'checkbox';
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="strong" colour={isSelected ? 'onAction' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Chips<Value>({ label, options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.card,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.action,
    backgroundColor: colours.card,
  },
  selected: { backgroundColor: colours.action },
}));
