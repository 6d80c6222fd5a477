import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { flushUpdates, pressButton } from './screenActions';

export const NOTIFICATIONS_OFF_MESSAGE =
  'Notifications are off; reminders will only show in the app';

/** Launches the app over one appliance, with a reminder for each entry of `fieldSets`. */
export async function renderWithReminders(fieldSets, { appliance = {}, ...options } = {}) {
  const testServices = await createTestServices(options);
  const { id: applianceId } = await testServices.createAppliance(appliance);
  for (const fields of fieldSets) {
    await testServices.createReminder({ applianceId, ...fields });
  }
  await renderApp(testServices);
  return { ...testServices, applianceId };
}

export async function openRemindersTab() {
  fireEvent.press(await screen.findByLabelText('Reminders'));
  await flushUpdates();
}

export async function openNewReminder() {
  await openRemindersTab();
  await pressButton('Add reminder');
}
