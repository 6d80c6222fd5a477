import { screen } from '@testing-library/react-native';
import { chooseMenuAction, openAppliance } from '../helpers/applianceActions';
import { listFireTimes } from '../helpers/fireTimes';
import {
  NOTIFICATIONS_OFF_MESSAGE,
  openRemindersTab,
  renderWithReminders,
} from '../helpers/reminderActions';
import { renderApp } from '../helpers/renderApp';
import { flushUpdates, pressButton } from '../helpers/screenActions';

const OVERDUE = {
  title: 'Replace filter',
  dueDate: '2027-01-07',
  repeatUnit: 'months',
  repeatEvery: 3,
};

describe('the Reminders tab', () => {
  test('reminders are grouped as Overdue, Upcoming and Off, by due date', async () => {
    await renderWithReminders([
      { title: 'Task D', dueDate: '2026-01-01', state: 'off' },
      { title: 'Task C', dueDate: '2027-03-01' },
      { title: 'Task B', dueDate: '2027-01-10' },
      { title: 'Task A', dueDate: '2027-01-07' },
    ]);

    await openRemindersTab();

    const elements = screen.getAllByText(/^(Overdue|Upcoming|Task .)$/);
    expect(elements.map(({ props }) => props.children)).toEqual([
      'Overdue',
      'Task A',
      'Upcoming',
      'Task B',
      'Task C',
      'Task D',
    ]);
    expect(screen.getByRole('heading', { name: 'Off' })).toBeOnTheScreen();
  });

  test('a warranty reminder names the expiry', async () => {
    await renderWithReminders(
      [{ kind: 'warranty', title: 'Warranty ends', dueDate: '2027-01-20' }],
      {
        appliance: { warrantyExpiry: '2027-02-19' },
      },
    );

    await openRemindersTab();

    expect(
      screen.getByRole('button', { name: 'Warranty ends Feb 19, Fridge, in 10 days' }),
    ).toBeOnTheScreen();
  });

  test('without appliances it offers to add one', async () => {
    await renderApp();

    await openRemindersTab();
    await pressButton('Add appliance');

    expect(screen.getByText('New appliance')).toBeOnTheScreen();
  });

  test('a failed load offers Retry', async () => {
    const { faults } = await renderWithReminders([OVERDUE]);
    faults.failAt('sqlite.queryRows');

    await openRemindersTab();
    await pressButton('Retry');

    expect(screen.getByText('Replace filter')).toBeOnTheScreen();
  });

  test('a reminder shows as unscheduled until a retry succeeds', async () => {
    const { adapters, faults } = await renderWithReminders([OVERDUE]);
    await openRemindersTab();
    faults.failAt('reminderScheduler.schedule');

    await pressButton(/^Done: /);
    expect(screen.getByText(/^Unscheduled/)).toBeOnTheScreen();

    await flushUpdates(() => adapters.device.emitForeground());
    expect(screen.queryByText(/^Unscheduled/)).toBeNull();
  });
});

describe('Done', () => {
  test('a completed one-time reminder moves to Off, labelled Done', async () => {
    await renderWithReminders([{}]);
    await openRemindersTab();

    await pressButton(/^Done: /);

    expect(screen.getByRole('heading', { name: 'Off' })).toBeOnTheScreen();
    expect(screen.getByText('Fridge · Done')).toBeOnTheScreen();
  });

  test('a double tap gives one event and one step, and keeps Undo', async () => {
    const { readHousehold } = await renderWithReminders([OVERDUE]);
    await openRemindersTab();

    await pressButton(/^Done: /);
    await pressButton(/^Done: /);

    expect(await readHousehold()).toMatchObject({
      events: [{}],
      reminders: [{ dueDate: '2027-04-10' }],
    });
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('the second tap of a double tap does not complete the row that moved under it', async () => {
    const { readHousehold } = await renderWithReminders([
      OVERDUE,
      { ...OVERDUE, title: 'Defrost' },
    ]);
    await openRemindersTab();

    await pressButton(/^Done: Replace filter/);
    await pressButton(/^Done: Defrost/);

    expect((await readHousehold()).events).toMatchObject([{ title: 'Replace filter' }]);
  });

  test('a later tap on the same day says that it is already done', async () => {
    const { adapters } = await renderWithReminders([OVERDUE]);
    await openRemindersTab();
    await pressButton(/^Done: /);
    adapters.clock.setDateTime('2027-01-10', '08:01');

    await pressButton(/^Done: /);

    expect(screen.getByText('Already done today')).toBeOnTheScreen();
  });

  test('Undo reverts the date, the event and the notification', async () => {
    const { readHousehold, adapters } = await renderWithReminders([OVERDUE]);
    await openRemindersTab();
    await pressButton(/^Done: /);

    await pressButton('Undo');

    expect(screen.getByText('Fridge · 3 days overdue')).toBeOnTheScreen();
    expect((await readHousehold()).events).toEqual([]);
    expect(listFireTimes(adapters)).toEqual([]);
  });

  test('a failed write shows a message', async () => {
    const { faults } = await renderWithReminders([OVERDUE]);
    await openRemindersTab();
    faults.failAt('sqlite.executeBatch');

    await pressButton(/^Done: /);

    expect(screen.getByText('Couldn’t mark it as done. Try again.')).toBeOnTheScreen();
  });
});

describe('the notification banner', () => {
  const DENIED = { notificationPermission: 'denied' };

  test('"Open Settings" opens the system settings', async () => {
    const { adapters } = await renderWithReminders([{}], DENIED);
    await openRemindersTab();

    await pressButton('Open Settings');

    expect(adapters.device.state.settingsOpenCount).toBe(1);
  });

  test('it clears on return with the permission granted', async () => {
    const { adapters } = await renderWithReminders([{}], DENIED);
    await openRemindersTab();

    adapters.reminderScheduler.state.permission = 'granted';
    await flushUpdates(() => adapters.device.emitForeground());

    expect(screen.queryByText(NOTIFICATIONS_OFF_MESSAGE)).toBeNull();
  });

  test('it offers the prompt when reminders exist and the system has not asked', async () => {
    await renderWithReminders([{}], { notificationPermission: 'undetermined' });
    await openRemindersTab();

    await pressButton('Allow notifications');

    expect(screen.queryByText(NOTIFICATIONS_OFF_MESSAGE)).toBeNull();
  });

  test('it shows on Info after a reminder is added there', async () => {
    await renderWithReminders([], DENIED);
    await openAppliance('Fridge');

    await pressButton('Add: Clean coils');

    expect(screen.getByText(NOTIFICATIONS_OFF_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the appliance list and Info', () => {
  test('the most urgent reminder opens its appliance', async () => {
    await renderWithReminders([{}, OVERDUE]);

    await pressButton('Replace filter, Fridge · 3 days overdue');

    expect(screen.getByRole('button', { name: 'Done: Replace filter' })).toBeOnTheScreen();
  });

  test('Info shows the next reminder without Done until it is due', async () => {
    await renderWithReminders([{ ...OVERDUE, dueDate: '2027-01-22' }]);

    await openAppliance('Fridge');

    expect(screen.getByText('In 12 days · every 3 months')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Done/ })).toBeNull();
  });

  test('a warranty reminder’s date is labelled as the reminder’s, not the expiry', async () => {
    await renderWithReminders(
      [{ kind: 'warranty', title: 'Warranty ends', dueDate: '2027-01-20' }],
      { appliance: { warrantyExpiry: '2027-02-19' } },
    );

    await pressButton('Warranty ends Feb 19, Fridge · reminder in 10 days');

    expect(screen.getByText('Reminder in 10 days')).toBeOnTheScreen();
  });

  test('Info offers Done for each due reminder', async () => {
    await renderWithReminders([OVERDUE, { dueDate: '2027-01-10' }, { dueDate: '2027-01-11' }]);

    await openAppliance('Fridge');

    expect(screen.getAllByRole('button', { name: /^Done: / })).toHaveLength(2);
  });
});

describe('suggested care', () => {
  test('Info offers typical intervals and adds nothing unasked', async () => {
    const { readHousehold } = await renderWithReminders([]);

    await openAppliance('Fridge');

    expect(screen.getByText(/typical intervals.*manual/)).toBeOnTheScreen();
    expect((await readHousehold()).reminders).toEqual([]);
  });

  test('one tap adds and schedules a suggestion', async () => {
    const { adapters } = await renderWithReminders([]);
    await openAppliance('Fridge');

    await pressButton('Add: Replace water filter');

    expect(listFireTimes(adapters)).toEqual(['2027-07-10T09:00']);
  });

  test('Info keeps the other suggestion after one is added there', async () => {
    await renderWithReminders([]);
    await openAppliance('Fridge');

    await pressButton('Add: Replace water filter');

    expect(screen.getByRole('button', { name: /^Add: / })).toHaveAccessibleName('Add: Clean coils');
  });

  test('the second tap of a double tap does not add the next suggestion', async () => {
    const { readHousehold } = await renderWithReminders([]);
    await openAppliance('Fridge');

    await pressButton('Add: Replace water filter');
    await pressButton('Add: Clean coils');

    expect((await readHousehold()).reminders).toMatchObject([{ title: 'Replace water filter' }]);
  });

  test('Info offers none when the appliance has a care reminder', async () => {
    await renderWithReminders([{}]);

    await openAppliance('Fridge');

    expect(screen.queryByText('Suggested care')).toBeNull();
  });

  test('the reminder list offers what the chosen category still lacks', async () => {
    await renderWithReminders([{ title: 'Flush tank' }], {
      appliance: { category: 'waterHeater' },
    });
    await openAppliance('Fridge');

    await chooseMenuAction('Reminders');

    expect(screen.getByRole('button', { name: /^Add: / })).toHaveAccessibleName('Add: Check anode');
  });
});
