import { useTheme } from '@rneui/themed';
import { useAdapters } from '../hooks/appContext';
import type { DateTimePickerProps } from '../platform/nativeViews';

export function ThemedDateTimePicker(props: Omit<DateTimePickerProps, 'isDarkTheme'>) {
  const { DateTimePicker } = useAdapters().views;
  return <DateTimePicker {...props} isDarkTheme={useTheme().theme.mode === 'dark'} />;
}
