import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Text } from 'react-native';
import { toLocalDateTime, toTimestamp } from '../../src/domain/dates/localDateTime';
import { DateTimePicker } from '../../src/platform/native/DateTimePicker';

// The library's real wrapper for each platform runs over a mock of the native picker.
let mockPlatform;

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('react-native-modal-datetime-picker', () => {
  const wrappers = {
    ios: require('react-native-modal-datetime-picker/src/DateTimePickerModal.ios')
      .DateTimePickerModal,
    android: require('react-native-modal-datetime-picker/src/DateTimePickerModal.android')
      .DateTimePickerModal,
  };
  return props => require('react').createElement(wrappers[mockPlatform], props);
});

/** The zone of the native picker, which can differ from the zone that `Date` uses. */
let deviceTimeZone;

function PickerField({ mode, initialValue }) {
  const [value, setValue] = useState(initialValue);
  const [isVisible, setIsVisible] = useState(false);

  function confirmValue(nextValue) {
    setIsVisible(false);
    setValue(nextValue);
  }

  return (
    <>
      <Text>Value: {value}</Text>
      <Button title="Open" onPress={() => setIsVisible(true)} />
      <DateTimePicker
        isVisible={isVisible}
        mode={mode}
        value={value}
        isDarkTheme={false}
        onConfirm={confirmValue}
        onCancel={() => setIsVisible(false)}
      />
    </>
  );
}

function getNativePickerProps() {
  return screen.UNSAFE_getByType('NativePicker').props;
}

function getDisplayedDateTime() {
  const { value, timeZoneName = deviceTimeZone } = getNativePickerProps();
  return toLocalDateTime(value.getTime(), timeZoneName);
}

/** Changes the displayed `date` or `time` as given in `changes`, and confirms. */
function confirmPicker(changes = {}) {
  const { onChange, timeZoneName = deviceTimeZone } = getNativePickerProps();
  const timestamp = toTimestamp({ ...getDisplayedDateTime(), ...changes }, timeZoneName);
  act(() => onChange({ type: 'set' }, new Date(timestamp)));
  if (mockPlatform === 'ios') {
    fireEvent.press(screen.getByText('Confirm'));
  }
  act(() => jest.runAllTimers());
}

function openPicker() {
  fireEvent.press(screen.getByText('Open'));
  act(() => jest.runAllTimers());
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.useFakeTimers();
    mockPlatform = platform;
    deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  });

  test('picking 2024-03-23, then confirming three more times, gives 2024-03-23 each time', () => {
    render(<PickerField mode="date" initialValue="2025-01-01" />);

    for (const changes of [{ date: '2024-03-23' }, {}, {}, {}]) {
      openPicker();
      confirmPicker(changes);

      expect(screen.getByText('Value: 2024-03-23')).toBeOnTheScreen();
    }
  });

  describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('after a move to %s', timeZone => {
    beforeEach(() => {
      deviceTimeZone = timeZone;
    });

    test.each([
      ['date', '2024-03-23'],
      ['time', '00:05'],
    ])('the %s picker opens at %s', (mode, value) => {
      render(<PickerField mode={mode} initialValue={value} />);

      openPicker();

      expect(getDisplayedDateTime()[mode]).toBe(value);
    });

    test.each([
      ['date', '2025-01-01', '2024-02-29'],
      ['time', '09:00', '23:45'],
    ])('the %s picker changes %s to %s', (mode, initialValue, pickedValue) => {
      render(<PickerField mode={mode} initialValue={initialValue} />);

      openPicker();
      confirmPicker({ [mode]: pickedValue });

      expect(screen.getByText(`Value: ${pickedValue}`)).toBeOnTheScreen();
    });
  });

  test('confirming calls the onConfirm of the latest render', () => {
    const props = { isVisible: true, mode: 'date', value: '2024-03-23', onCancel: jest.fn() };
    const onConfirm = jest.fn();
    render(<DateTimePicker {...props} onConfirm={jest.fn()} />);
    screen.rerender(<DateTimePicker {...props} onConfirm={onConfirm} />);

    confirmPicker();

    expect(onConfirm).toHaveBeenCalledWith('2024-03-23');
  });
});
