import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { usePalette } from '@/constants/theme';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { Button } from './Button';
import type { OptionListProps } from './Chips';
import { Dialog } from './Dialog';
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
  const dialog = useDialog();
  const emptyLabel = placeholder ?? t('common.choose');
  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={label}
      selectedValue={value ?? ''}
      onValueChange={(selected) => onChange(selected || undefined)}
      dropdownIconColor={usePalette().muted}
      itemStyle={styles.text}
      style={[styles.text, Platform.OS === 'web' && styles.box]}
    >
      <Picker.Item label={emptyLabel} value="" />
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'web') return picker;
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
