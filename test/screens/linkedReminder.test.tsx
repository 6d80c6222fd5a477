import { screen } from '@testing-library/react-native';
import { openFridgeTab } from '../helpers/attachmentActions';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { answerConfirmation, pickDate, pressButton, pressField } from '../helpers/screenActions';

/** A 3-month reminder that is due today, 2025-01-31, and was last done on 2024-10-31. */
async function saveLinkedEvent() {
  const testServices = await createTestServices({ today: '2025-01-31' });
  const { id, applianceId } = await testServices.createReminder({
    title: 'Change the filter',
    dueDate: '2025-01-31',
    repeatUnit: 'months',
    repeatEvery: 3,
  });
  await testServices.createEvent({ applianceId, reminderId: id, date: '2024-10-31' });
  await renderApp(testServices);
  await openFridgeTab('Timeline');
  await pressButton('Log service');
  await pressField('Linked reminder');
  await pressButton(/^Change the filter, Due/);
  await pressButton('Save');
  return testServices;
}

async function correctEventDate(shownDate: RegExp, date: string) {
  await pressButton(shownDate);
  await pickDate('Date', date);
  await pressButton('Save');
}

async function readDueDate({ readHousehold }: TestServices) {
  return (await readHousehold()).reminders[0]?.dueDate;
}

test('the offer names the resulting date', async () => {
  const { adapters } = await saveLinkedEvent();

  expect(adapters.dialogs.getOpenRequest()?.message).toContain('next be due Apr 30, 2025');
});

test('accepting sets the next due date and logs no second event', async () => {
  const testServices = await saveLinkedEvent();

  await answerConfirmation(testServices.adapters, 'Mark reminder done');

  expect(await readDueDate(testServices)).toBe('2025-04-30');
  expect(screen.getByText('2 events')).toBeOnTheScreen();
});

test('declining keeps the due date and the event', async () => {
  const testServices = await saveLinkedEvent();

  await answerConfirmation(testServices.adapters, 'Leave as is');

  expect(await readDueDate(testServices)).toBe('2025-01-31');
  expect(screen.getByText('2 events')).toBeOnTheScreen();
});

test('correcting the date of the event offers again', async () => {
  const testServices = await saveLinkedEvent();
  await answerConfirmation(testServices.adapters, 'Mark reminder done');

  await correctEventDate(/Maintenance · Jan 31, 2025/, '2025-01-20');
  await answerConfirmation(testServices.adapters, 'Mark reminder done');

  expect(await readDueDate(testServices)).toBe('2025-04-20');
});

test('correcting the date of an older event does not change the reminder', async () => {
  const testServices = await saveLinkedEvent();
  await answerConfirmation(testServices.adapters, 'Mark reminder done');

  await correctEventDate(/Maintenance · Oct 31, 2024/, '2024-11-15');

  expect(testServices.adapters.dialogs.getOpenRequest()).toBeNull();
  expect(await readDueDate(testServices)).toBe('2025-04-30');
});

test('a failed reminder update is reported, and the editor closes with the event saved', async () => {
  const { adapters, faults } = await saveLinkedEvent();
  faults.failAt('sqlite.executeBatch');

  await answerConfirmation(adapters, 'Mark reminder done');

  expect(screen.getByText(/^The event is saved, but/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
