import { createClockAdapter } from '../../src/platform/native/clockAdapter';

function mockDeviceTimeZone(timeZone) {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ resolvedOptions: () => ({ timeZone }) });
}

test('the time zone follows a change while the app runs', () => {
  mockDeviceTimeZone('America/New_York');
  const clock = createClockAdapter();
  clock.getTimeZone();

  mockDeviceTimeZone('Europe/Berlin');

  expect(clock.getTimeZone()).toBe('Europe/Berlin');
});
