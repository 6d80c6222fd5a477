import { screen } from '@testing-library/react-native';
import { chooseMenuAction, openAppliance, renderWithAppliances } from '../helpers/applianceActions';
import { createTestServices } from '../helpers/createTestServices';
import { listFireTimes } from '../helpers/fireTimes';
import { openNewReminder, openRemindersTab, renderWithReminders } from '../helpers/reminderActions';
import { renderApp } from '../helpers/renderApp';
import {
  answerConfirmation,
  pickDate,
  pickTime,
  pressButton,
  pressByRole,
  pressField,
  typeInto,
} from '../helpers/screenActions';

const UNDER_WARRANTY = { appliance: { warrantyExpiry: '2027-02-19' } };

async function openStoredReminder(fields = {}, options = {}) {
  const services = await renderWithReminders([{ title: 'Descale', ...fields }], options);
  await openRemindersTab();
  await pressButton(/^Descale, /);
  return services;
}

async function chooseAppliance(name) {
  await pressField('Appliance');
  await pressButton(name);
}

describe('a new reminder', () => {
  test('every field is saved', async () => {
    const { readHousehold, applianceId } = await renderWithReminders([]);
    await openAppliance('Fridge');
    await chooseMenuAction('Reminders');
    await pressButton('Add reminder');

    await pressByRole('radio', 'Maintenance');
    await typeInto('Title', 'Descale');
    await pickDate('Due date', '2027-03-05');
    await pickTime('Time', '18:30');
    await pressByRole('radio', 'Days');
    await typeInto('Every how many days?', '45');
    await pressButton('Save');

    expect((await readHousehold()).reminders).toMatchObject([
      {
        applianceId,
        kind: 'maintenance',
        title: 'Descale',
        dueDate: '2027-03-05',
        timeOfDay: '18:30',
        repeatUnit: 'days',
        repeatEvery: 45,
      },
    ]);
  });

  test('its time starts as the default reminder time', async () => {
    const services = await createTestServices();
    services.settingsService.updateSettings({ defaultReminderTime: '18:30' });
    await services.createAppliance();
    await renderApp(services);

    await openNewReminder();

    expect(screen.getByRole('button', { name: /^Time, 6:30\sPM$/ })).toBeOnTheScreen();
  });

  test('an empty form asks for the appliance and the title', async () => {
    await renderWithAppliances([{ name: 'Fridge' }, { name: 'Oven' }]);
    await openNewReminder();

    await pressButton('Save');

    expect(screen.getByText('Choose an appliance')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  test('it is saved for the chosen appliance', async () => {
    await renderWithAppliances([{ name: 'Fridge' }, { name: 'Oven' }]);
    await openNewReminder();

    await chooseAppliance('Oven');
    await typeInto('Title', 'Descale');
    await pressButton('Save');

    expect(screen.getByText('Oven · tomorrow')).toBeOnTheScreen();
  });

  test.each([
    ['Days', '366', 'Enter a number from 1 to 365'],
    ['Months', '0', 'Enter a number from 1 to 60'],
    ['Months', '1.5', 'Enter a whole number'],
    ['Months', '', 'Enter a whole number'],
  ])('repeating by %s with "%s" shows "%s"', async (unit, text, message) => {
    await renderWithReminders([]);
    await openNewReminder();

    await pressByRole('radio', unit);
    await typeInto(/^Every how many/, text);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a past date shows a warning', async () => {
    await renderWithReminders([]);
    await openNewReminder();

    await pickDate('Due date', '2027-01-09');

    expect(screen.getByText(/This time has passed/)).toBeOnTheScreen();
  });
});

describe('the warranty kind', () => {
  test.each([null, '2027-01-09'])('it is not offered with expiry %s', async warrantyExpiry => {
    await renderWithReminders([], { appliance: { warrantyExpiry } });

    await openNewReminder();

    expect(screen.queryByRole('radio', { name: 'Warranty' })).toBeNull();
  });

  test('lead days set the notification date', async () => {
    const { adapters } = await renderWithReminders([], UNDER_WARRANTY);
    await openNewReminder();

    await pressByRole('radio', 'Warranty');
    await typeInto('Days before it ends', '7');
    expect(screen.getByText(/set for Feb 12, 2027/)).toBeOnTheScreen();
    await pressButton('Save');

    expect(listFireTimes(adapters)).toEqual(['2027-02-12T09:00']);
  });

  test('181 lead days show an inline error', async () => {
    await openStoredReminder({ kind: 'warranty' }, UNDER_WARRANTY);

    await typeInto('Days before it ends', '181');
    await pressButton('Save');

    expect(screen.getByText('Enter a number from 0 to 180')).toBeOnTheScreen();
  });

  test('choosing an appliance without a warranty changes the kind', async () => {
    await renderWithAppliances([UNDER_WARRANTY.appliance, { name: 'Oven' }]);
    await openNewReminder();
    await chooseAppliance('Fridge');
    await pressByRole('radio', 'Warranty');

    await chooseAppliance('Oven');

    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
  });
});

describe('a stored reminder', () => {
  test('switching it off cancels its notification', async () => {
    const { adapters } = await openStoredReminder();

    await pressByRole('switch', 'Remind me');
    await pressButton('Save');

    expect(screen.getByText('Fridge · Off')).toBeOnTheScreen();
    expect(listFireTimes(adapters)).toEqual([]);
  });

  test('a done reminder stays done after an edit', async () => {
    await openStoredReminder({ state: 'done' });

    await typeInto('Title', 'Descale twice');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Descale twice, Fridge, Done' })).toBeOnTheScreen();
  });

  test('a confirmed delete removes it', async () => {
    const { adapters } = await openStoredReminder();

    await pressButton('Delete reminder');
    await answerConfirmation(adapters, 'Delete');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  test('a cancelled delete keeps it', async () => {
    const { adapters, readHousehold } = await openStoredReminder();

    await pressButton('Delete reminder');
    await answerConfirmation(adapters, 'Cancel');

    expect((await readHousehold()).reminders).toHaveLength(1);
  });
});
