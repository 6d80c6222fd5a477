import { screen } from '@testing-library/react-native';
import { chooseMenuAction, openAppliance } from '../helpers/applianceActions';
import { listFireTimes } from '../helpers/fireTimes';
import { renderWithReminders } from '../helpers/reminderActions';
import { renderApp } from '../helpers/renderApp';
import { pickDate, pressButton, pressByRole, typeInto } from '../helpers/screenActions';

const SWITCH_LABEL = 'Remind me 30 days before';
const WARRANTY_EXPIRY = '2027-02-19';
const WARRANTY_REMINDER = { kind: 'warranty', dueDate: '2027-01-20', leadDays: 30 };

async function fillNewAppliance(warrantyExpiry, options = {}) {
  const testServices = await renderApp(options);
  await pressButton('Add appliance');
  await typeInto('Name', 'Washer');
  await pickDate('Warranty ends', warrantyExpiry);
  return testServices;
}

async function openStoredAppliance(reminders) {
  const appliance = { warrantyExpiry: WARRANTY_EXPIRY };
  const testServices = await renderWithReminders(reminders, { appliance });
  await openAppliance('Fridge');
  await chooseMenuAction('Edit');
  return testServices;
}

describe('for a new appliance', () => {
  test('saving with the switch off adds no reminder', async () => {
    const { readHousehold } = await fillNewAppliance(WARRANTY_EXPIRY);

    await pressByRole('switch', SWITCH_LABEL);
    await pressButton('Save');

    expect(await readHousehold()).toMatchObject({ appliances: [{}], reminders: [] });
  });

  test('saving with the switch off requests no notification permission', async () => {
    const { adapters } = await fillNewAppliance(WARRANTY_EXPIRY, {
      notificationPermission: 'undetermined',
    });

    await pressByRole('switch', SWITCH_LABEL);
    await pressButton('Save');

    expect(adapters.reminderScheduler.state.promptCount).toBe(0);
  });

  test('an expiry within 30 days offers the last day', async () => {
    await fillNewAppliance('2027-01-20');

    expect(screen.getByRole('switch', { name: 'Remind me on the last day' })).toBeChecked();
  });

  test('an expired warranty has no switch', async () => {
    await fillNewAppliance('2027-01-09');

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('for a stored appliance', () => {
  test('the switch starts off when the reminder is off', async () => {
    await openStoredAppliance([{ ...WARRANTY_REMINDER, state: 'off' }]);

    expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
  });

  test('switching it off cancels the notification', async () => {
    const { adapters } = await openStoredAppliance([WARRANTY_REMINDER]);
    expect(listFireTimes(adapters)).toEqual(['2027-01-20T09:00']);

    await pressByRole('switch', SWITCH_LABEL);
    await pressButton('Save');

    expect(listFireTimes(adapters)).toEqual([]);
  });
});
