import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatCalendarDate, formatTimeOfDay } from '../../domain/dates/dateFormat';
import { useAppStore } from '../../hooks/appContext';
import { ThemedDateTimePicker } from '../ThemedDateTimePicker';
import type { FieldProps } from './fieldProps';
import { PickerField } from './PickerField';

const MODES = {
  date: { icon: 'calendar-outline', placeholder: 'Add date', formatValue: formatCalendarDate },
  time: { icon: 'time-outline', placeholder: 'Add time', formatValue: formatTimeOfDay },
} as const;

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output,
  string | null
> {
  mode?: keyof typeof MODES;
  /** An optional field can be cleared to `null`. */
  isOptional?: boolean;
  warning?: string;
}

export function DateTimeField<Values extends FieldValues, Output>(
  props: DateTimeFieldProps<Values, Output>,
) {
  const { form, name, label, mode = 'date', isOptional = false, warning } = props;
  const { icon, placeholder, formatValue } = MODES[mode];
  const { field, fieldState } = useController({ control: form.control, name });
  const currentValue = useAppStore(state => state.now[mode]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const value: string | null = field.value;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function handleConfirm(pickedValue: string) {
    setIsPickerVisible(false);
    field.onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatValue(value)}
        placeholder={placeholder}
        icon={icon}
        error={fieldState.error?.message}
        warning={warning}
        onPress={openPicker}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      <ThemedDateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        value={value ?? currentValue}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
