import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useAction } from '@/lib/hooks/useAction';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange(isChecked: boolean): unknown;
}

export function CheckboxRow({ label, hint, isChecked, disabled, onChange }: Props) {
  const { runAction } = useAction(onChange);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => runAction(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'check-box' : 'check-box-outline-blank'} size="statistic" />
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {!!hint && <Caption>{hint}</Caption>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
