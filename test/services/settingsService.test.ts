import { createTestServices } from '../helpers/createTestServices';

test.each([
  ['NOK', 'NOK'],
  [null, 'USD'],
])('with the device currency %s the default currency is %s', async (deviceCurrency, expected) => {
  const { adapters, relaunch } = await createTestServices();
  adapters.device.state.currency = deviceCurrency;

  const { settingsService } = await relaunch();

  expect(settingsService.getSettings().currency).toBe(expected);
});

test('a changed setting persists across a relaunch', async () => {
  const testServices = await createTestServices();
  testServices.settingsService.updateSettings({ defaultReminderTime: '18:30' });

  const { settingsService } = await testServices.relaunch();

  expect(settingsService.getSettings().defaultReminderTime).toBe('18:30');
});

test('a setting that could not be stored keeps its previous value', async () => {
  const { settingsService, faults } = await createTestServices();
  faults.failAt('keyValueStore.setString');

  expect(() => settingsService.updateSettings({ currency: 'EUR' })).toThrow();

  expect(settingsService.getSettings().currency).toBe('USD');
});

test('unreadable stored settings give the defaults', async () => {
  const { adapters, relaunch } = await createTestServices();
  adapters.keyValueStore.setString('settings', '{"currency":');

  const { settingsService } = await relaunch();

  expect(settingsService.getSettings()).toMatchObject({
    currency: 'USD',
    defaultReminderTime: '09:00',
  });
});

test('an invalid stored setting does not discard the others', async () => {
  const { adapters, relaunch } = await createTestServices();
  adapters.keyValueStore.setString('settings', '{"currency":"NOK","themePreference":"sepia"}');

  const { settingsService } = await relaunch();

  expect(settingsService.getSettings()).toMatchObject({
    currency: 'NOK',
    themePreference: 'system',
  });
});
