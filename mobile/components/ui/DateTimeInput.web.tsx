import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { radius, space, touch, type, usePalette } from '@/constants/theme';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const palette = usePalette();
  // While a year is typed, the browser reports dates such as 0002-01-01, which are not passed on.
  const [partialValue, setPartialValue] = useState<string | null>(null);
  const style = {
    ...type.field,
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    height: touch.field,
    padding: `0 ${space.small}px`,
    borderRadius: radius.field,
    border: `1px solid ${palette.border}`,
    background: palette.card,
    color: palette.text,
    colorScheme: useColorScheme(),
  } as const;

  function handleChange(input: HTMLInputElement): void {
    const isInRange = !input.validity.rangeUnderflow && !input.validity.rangeOverflow;
    setPartialValue(input.value && isInRange ? null : input.value);
    if (isInRange) onChange(input.value || undefined);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      {...(mode === 'date' && { min: '1900-01-01', max: '2199-12-31' })}
      value={partialValue ?? value ?? ''}
      onChange={(event) => handleChange(event.target)}
      onBlur={() => setPartialValue(null)}
      style={style}
    />
  );
}
