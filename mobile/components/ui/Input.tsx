import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { IconName } from '@/constants/states';
import { radius, space, themed, touch, type, usePalette } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Input({
  label,
  isInvalid,
  ...props
}: TextInputProps & { label: string; isInvalid?: boolean; ref?: Ref<TextInput> }) {
  const styles = useInputStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={usePalette().muted}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        isInvalid && styles.invalid,
      ]}
      {...props}
    />
  );
}

interface PickerButtonProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder,
  icon = 'arrow-drop-down',
  onPress,
}: PickerButtonProps) {
  const styles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value || placeholder}`}
      onPress={onPress}
      style={[styles.box, styles.row]}
    >
      <Text variant="field" colour={value ? 'text' : 'muted'} grow>
        {value || placeholder}
      </Text>
      <Icon name={icon} size="action" colour="muted" />
    </Touchable>
  );
}

export const useInputStyles = themed((colours) => ({
  box: {
    minHeight: touch.field,
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  text: { ...type.field, color: colours.text },
  multiline: { minHeight: 110, paddingVertical: space.gap, textAlignVertical: 'top' },
  invalid: { borderColor: colours.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
}));
