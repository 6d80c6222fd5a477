import { Appearance, AppState, Linking } from 'react-native';

import NativeDevice from '../../specs/NativeDevice';
import { createDeviceAdapter } from '../../src/platform/native/deviceAdapter';

jest.mock('../../specs/NativeDevice', () => ({
  getCurrencyCode: jest.fn(),
  getRegionCode: jest.fn(),
  getAppVersion: jest.fn(),
  isCameraDenied: jest.fn(),
}));

const device = createDeviceAdapter();

function mockAppState() {
  const handlers = new Set();
  AppState.addEventListener.mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return { emitAppState: appState => handlers.forEach(handler => handler(appState)) };
}

test.each([
  ['NOK', 'NOK'],
  ['XXX', null],
  [null, null],
])('the native currency code %p is reported as %p', (currencyCode, expectedCurrency) => {
  NativeDevice.getCurrencyCode.mockReturnValue(currencyCode);

  expect(device.getCurrency()).toBe(expectedCurrency);
});

test.each([
  ['US', 'US'],
  ['419', null],
  ['', null],
  [null, null],
])('the native region code %p is reported as %p', (regionCode, expectedRegion) => {
  NativeDevice.getRegionCode.mockReturnValue(regionCode);

  expect(device.getRegion()).toBe(expectedRegion);
});

test("the app version is the installed build's", () => {
  NativeDevice.getAppVersion.mockReturnValue('2.3.4');

  expect(device.getAppVersion()).toBe('2.3.4');
});

test('the camera authorization is read again on each call', () => {
  NativeDevice.isCameraDenied.mockReturnValueOnce(false).mockReturnValueOnce(true);

  expect([device.isCameraDenied(), device.isCameraDenied()]).toEqual([false, true]);
});

test("openAppSettings opens the system's settings for the app", async () => {
  await device.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', (themePreference, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  device.setThemePreference(themePreference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

test('a foreground listener is called only when the app becomes active', () => {
  const { emitAppState } = mockAppState();
  const listener = jest.fn();
  device.subscribeToForeground(listener);

  ['inactive', 'background', 'active'].forEach(emitAppState);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an unsubscribed foreground listener is not called', () => {
  const { emitAppState } = mockAppState();
  const listener = jest.fn();
  const unsubscribe = device.subscribeToForeground(listener);

  unsubscribe();
  emitAppState('active');

  expect(listener).not.toHaveBeenCalled();
});
