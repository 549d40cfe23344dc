import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { space, touch, usePalette } from '@/constants/theme';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { Button } from './Button';
import type { OptionListProps } from './Chips';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { PickerButton, useInputStyles } from './Input';

interface Props<Value> extends Omit<OptionListProps<Value>, 'onChange'> {
  /** The label of the first entry, which clears the value. */
  placeholder?: string;
  onChange(value: Value | undefined): void;
}

/** The platform's own drop-down. On iOS that is a wheel, so it opens in a dialog. */
export function Select<Value extends string>({
  label,
  options,
  value,
  placeholder,
  onChange,
}: Props<Value>) {
  const t = useText();
  const styles = useInputStyles();
  const palette = usePalette();
  const dialog = useDialog();
  const emptyLabel = placeholder ?? t('common.choose');
  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={label}
      selectedValue={value ?? ''}
      onValueChange={(selected) => onChange(selected || undefined)}
      dropdownIconColor={palette.muted}
      itemStyle={styles.text}
      style={[
        styles.text,
        !value && { color: palette.muted },
        Platform.OS === 'web' && [styles.box, webStyles.select],
      ]}
    >
      <Picker.Item label={emptyLabel} value="" />
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'web')
    return (
      <View style={webStyles.container}>
        {picker}
        <View style={webStyles.arrow}>
          <Icon name="arrow-drop-down" size="action" colour="muted" />
        </View>
      </View>
    );
  if (Platform.OS === 'android') return <View style={styles.box}>{picker}</View>;
  return (
    <>
      <PickerButton
        label={label}
        value={options.find((option) => option.value === value)?.label}
        placeholder={emptyLabel}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <Dialog
          title={label}
          onClose={dialog.close}
          buttons={<Button grow kind="filled" label={t('common.done')} onPress={dialog.close} />}
        >
          {picker}
        </Dialog>
      )}
    </>
  );
}

// A browser's own arrow cannot be positioned, so it is replaced by that of `PickerButton`.
const webStyles = StyleSheet.create({
  container: { justifyContent: 'center' },
  select: { appearance: 'none', width: '100%', paddingRight: touch.field } as TextStyle,
  arrow: { position: 'absolute', right: space.gap, pointerEvents: 'none' },
});
