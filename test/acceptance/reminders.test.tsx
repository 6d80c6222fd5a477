import { screen, waitFor } from '@testing-library/react-native';
import { listFireTimes } from '../helpers/fireTimes';
import {
  NOTIFICATIONS_OFF_MESSAGE,
  openNewReminder,
  renderWithReminders,
} from '../helpers/reminderActions';
import { renderApp } from '../helpers/renderApp';
import { pickDate, pressButton, pressByRole, typeInto } from '../helpers/screenActions';

test('check 6: an expiry in 40 days schedules a reminder in 10 days at the default time', async () => {
  const { adapters } = await renderApp({ today: '2027-01-10' });

  await pressButton('Add appliance');
  await typeInto('Name', 'Fridge');
  await pickDate('Warranty ends', '2027-02-19');
  await pressButton('Save');

  expect(await screen.findByText('Expires in 40 days')).toBeOnTheScreen();
  await waitFor(() => expect(listFireTimes(adapters)).toEqual(['2027-01-20T09:00']));
});

test('check 7: a 3-month reminder done on 2025-01-31 is next due on 2025-04-30', async () => {
  const { adapters } = await renderWithReminders([], { today: '2025-01-31' });
  await openNewReminder();
  await typeInto('Title', 'Replace filter');
  await pickDate('Due date', '2025-01-31');
  await pressByRole('radio', 'Months');
  await typeInto('Every how many months?', '3');
  await pressButton('Save');

  await pressButton(/^Done: Replace filter/);

  expect(screen.getByText('Done. Next on Apr 30, 2025')).toBeOnTheScreen();
  expect(screen.getByText('Fridge · Apr 30')).toBeOnTheScreen();
  expect(listFireTimes(adapters)).toEqual(['2025-04-30T09:00']);
});

test('check 12: with notifications denied, a reminder saves and the banner appears', async () => {
  const { adapters } = await renderWithReminders([], { notificationPermission: 'undetermined' });
  adapters.reminderScheduler.state.promptAnswer = 'denied';

  await openNewReminder();
  await typeInto('Title', 'Replace filter');
  await pressButton('Save');

  expect(screen.getByText('Replace filter')).toBeOnTheScreen();
  expect(screen.getByText(NOTIFICATIONS_OFF_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
