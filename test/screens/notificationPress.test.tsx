import { screen } from '@testing-library/react-native';
import { openAppliance, renderWithAppliances } from '../helpers/applianceActions';
import { createTestServices } from '../helpers/createTestServices';
import { openNewReminder, openRemindersTab, renderWithReminders } from '../helpers/reminderActions';
import { renderApp } from '../helpers/renderApp';
import { flushUpdates, pressButton, pressByRole, typeInto } from '../helpers/screenActions';

const APPLIANCES = [
  { id: 'fridge', name: 'Fridge', serial: 'FRIDGE-1' },
  { id: 'oven', name: 'Oven', serial: 'OVEN-1' },
];

function pressNotification({ reminderScheduler }, applianceId) {
  return flushUpdates(() => reminderScheduler.emitPress({ applianceId }));
}

test('a notification leads to the next date with one tap on Done', async () => {
  const { adapters } = await renderWithReminders([{ repeatUnit: 'months', repeatEvery: 6 }]);
  adapters.clock.setDateTime('2027-02-01', '09:05');
  const [{ data }] = adapters.reminderScheduler.deliverDueNotifications();
  await flushUpdates(() => adapters.device.emitForeground());

  await pressNotification(adapters, data.applianceId);
  await pressButton('Done: Change the filter');

  expect(screen.getByText('Aug 1 · every 6 months')).toBeOnTheScreen();
});

test('a press before a cold start opens the appliance', async () => {
  const services = await createTestServices();
  await services.createAppliance(APPLIANCES[0]);
  services.adapters.reminderScheduler.emitPress({ applianceId: 'fridge' });

  await renderApp(services);

  expect(await screen.findByText('FRIDGE-1')).toBeOnTheScreen();
});

test('a press for a deleted appliance opens the list', async () => {
  const { adapters } = await renderWithAppliances(APPLIANCES);
  await openRemindersTab();

  await pressNotification(adapters, 'deleted');

  expect(screen.getByRole('heading', { name: 'Appliances' })).toBeOnTheScreen();
});

test('a press closes the menu of another appliance', async () => {
  const { adapters } = await renderWithAppliances(APPLIANCES);
  await openAppliance('Oven');
  await pressButton('More actions');

  await pressNotification(adapters, 'fridge');

  expect(screen.getByText('FRIDGE-1')).toBeOnTheScreen();
  expect(screen.queryByText('Duplicate', { includeHiddenElements: true })).toBeNull();
});

test('each press for the open appliance selects its Info tab', async () => {
  const { adapters } = await renderWithAppliances(APPLIANCES);
  await pressNotification(adapters, 'fridge');
  await pressByRole('tab', 'Parts');

  await pressNotification(adapters, 'fridge');

  expect(screen.getByRole('tab', { name: 'Info' })).toBeSelected();
});

test('a press for the open appliance adds no screen', async () => {
  const { adapters } = await renderWithAppliances(APPLIANCES);
  await openAppliance('Fridge');

  await pressNotification(adapters, 'fridge');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Appliances' })).toBeOnTheScreen();
});

test('a press waits until an open editor is closed', async () => {
  const { adapters } = await renderWithAppliances([APPLIANCES[0]]);
  await openNewReminder();
  await typeInto('Title', 'Descale');

  await pressNotification(adapters, 'fridge');
  expect(screen.getByDisplayValue('Descale')).toBeOnTheScreen();

  await pressButton('Save');
  expect(screen.getByText('FRIDGE-1')).toBeOnTheScreen();
});

test('a press is discarded when the editor stays open for several minutes', async () => {
  const { adapters } = await renderWithAppliances([APPLIANCES[0]]);
  await openNewReminder();
  await typeInto('Title', 'Descale');
  await pressNotification(adapters, 'fridge');

  adapters.clock.setDateTime('2027-01-10', '08:05');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

test('a press does not interrupt the restore sheet', async () => {
  const { adapters } = await renderApp();
  await pressButton('Restore a backup');

  await pressNotification(adapters, 'fridge');

  expect(screen.queryByRole('heading', { name: 'Appliances' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
