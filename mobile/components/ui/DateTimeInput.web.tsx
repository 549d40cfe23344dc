import { useColorScheme } from 'react-native';
import { radius, space, touch, type, usePalette } from '@/constants/theme';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const palette = usePalette();
  const style = {
    ...type.field,
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    height: touch.field,
    padding: `0 ${space.gap}px`,
    borderRadius: radius.field,
    border: `1px solid ${palette.border}`,
    background: palette.card,
    color: palette.text,
    colorScheme: useColorScheme(),
  } as const;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || undefined)}
      style={style}
    />
  );
}
