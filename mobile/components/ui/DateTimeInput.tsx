import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useLanguage, useText } from '@/lib/hooks/useText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { PickerButton } from './Input';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, with no time zone. */
  value: string | undefined;
  onChange(value: string | undefined): void;
}

function parseValue({ mode, value }: DateTimeInputProps): Date {
  if (!value) return new Date();
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

export function DateTimeInput(props: DateTimeInputProps) {
  const { label, mode, value, onChange } = props;
  const t = useText();
  const formats = useFormats();
  const language = useLanguage();
  const dialog = useDialog();
  const date = parseValue(props);
  const selectDate = (selected = date) =>
    onChange(format(selected, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  function openPicker(): void {
    if (Platform.OS === 'ios') return dialog.open();
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: true,
      onChange: (event, selected) => event.type === 'set' && selectDate(selected),
    });
  }

  function confirmDate(): void {
    selectDate();
    dialog.close();
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={mode === 'date' ? 'event' : 'schedule'}
        value={value && mode === 'date' ? formats.day(value) : value}
        placeholder={t('common.choose')}
        onPress={openPicker}
      />
      {dialog.isOpen && (
        <Dialog
          title={label}
          onClose={dialog.close}
          buttons={<Button grow kind="filled" label={t('common.done')} onPress={confirmDate} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={language}
            value={date}
            onChange={(_, selected) => selectDate(selected)}
          />
        </Dialog>
      )}
    </>
  );
}
