import { useEffect, useRef } from 'react';
import type { ModalProps } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../nativeViews';

type PickerMode = DateTimePickerProps['mode'];

// The native picker runs in UTC, and so do both conversions. The result therefore depends neither
// on the device's zone and clock changes, nor on the stale offset that Hermes keeps in `Date`.
const PICKER_TIME_ZONE = 'UTC';

/** An iOS modal is portrait-only by default. */
const IOS_MODAL_PROPS: ModalProps = { supportedOrientations: ['portrait', 'landscape'] };

function toUtcDate(value: string, mode: PickerMode): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toPickerValue(utcDate: Date, mode: PickerMode): string {
  const isoString = utcDate.toISOString();
  return mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16);
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { isVisible, mode, value, isDarkTheme } = props;

  // On Android the library keeps the callbacks from the render that opened the picker.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={toUtcDate(value, mode)}
      timeZoneName={PICKER_TIME_ZONE}
      isDarkModeEnabled={isDarkTheme}
      themeVariant={isDarkTheme ? 'dark' : 'light'}
      modalPropsIOS={IOS_MODAL_PROPS}
      onConfirm={utcDate => latestProps.current.onConfirm(toPickerValue(utcDate, mode))}
      onCancel={() => latestProps.current.onCancel()}
    />
  );
}
