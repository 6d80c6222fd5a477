import { screen } from '@testing-library/react-native';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { flushUpdates, pressButton } from '../helpers/screenActions';

async function renderWithFault(callName) {
  const testServices = await createTestServices();
  await testServices.createAppliance({ name: 'Fridge' });
  testServices.faults.failAt(callName);
  await renderApp(testServices);
}

test('after the database fails to open, Retry shows the existing records', async () => {
  await renderWithFault('sqlite.openConnection');
  await screen.findByText('Couldn’t open your records');

  await pressButton('Retry');

  expect(await screen.findByText('Fridge')).toBeVisible();
});

test('after the list fails to load, Retry shows the existing records', async () => {
  const queryCountOfOpening = 3;
  await renderWithFault({ name: 'sqlite.queryRows', occurrence: queryCountOfOpening + 1 });
  await screen.findByText('Couldn’t load your appliances');

  await pressButton('Retry');

  expect(await screen.findByText('Fridge')).toBeVisible();
});

test('a database from a newer version asks for an update', async () => {
  const testServices = await createTestServices();
  const connection = await testServices.adapters.sqlite.openConnection();
  await connection.queryRows(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  await renderApp(testServices);

  expect(await screen.findByText(/saved by a newer version of Nameplate/)).toBeVisible();
});

test('the list appears while the store has not answered', async () => {
  const testServices = await createTestServices();
  jest.spyOn(testServices.adapters.billing, 'isUnlocked').mockReturnValue(new Promise(() => {}));

  await renderApp(testServices);

  expect(await screen.findByText('Add your first appliance')).toBeVisible();
});

describe('a rendering error', () => {
  async function renderWithUnreadableSettings() {
    const testServices = await createTestServices();
    await testServices.createAppliance({ name: 'Fridge' });
    const getString = jest.spyOn(testServices.adapters.keyValueStore, 'getString');
    getString.mockImplementation(() => {
      throw new Error('The key-value store is unavailable');
    });
    await renderApp(testServices);
    return getString;
  }

  // React reports each error that a boundary catches to the console.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('shows the crash screen', async () => {
    await renderWithUnreadableSettings();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('is recovered from by Retry', async () => {
    const getString = await renderWithUnreadableSettings();
    getString.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('Fridge')).toBeVisible();
  });
});

test('a time zone change while the app stays open reschedules the notifications', async () => {
  const testServices = await createTestServices();
  await testServices.createReminder({ dueDate: '2027-01-20', timeOfDay: '09:00' });
  const { adapters } = await renderApp(testServices);
  await flushUpdates();

  adapters.clock.setTimeZone('Europe/Berlin');
  await flushUpdates(() => jest.advanceTimersByTime(60_000));

  expect(adapters.reminderScheduler.listScheduled()).toMatchObject([
    { fireAt: Date.parse('2027-01-20T08:00:00Z') },
  ]);
});
