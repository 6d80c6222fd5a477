import { screen } from '@testing-library/react-native';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/screenActions';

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
