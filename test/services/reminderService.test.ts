import { buildReminder } from '../../dev/datasets/records';
import { createTestServices } from '../helpers/createTestServices';

const DEFROST = { kind: 'maintenance', title: 'Defrost', monthCount: 6 };

test.each([
  { title: ' ' },
  { repeatUnit: 'days', repeatEvery: 0 },
  { repeatUnit: 'days', repeatEvery: 366 },
  { repeatUnit: 'months', repeatEvery: 61 },
  { leadDays: 181 },
])('createReminder rejects %j', async fields => {
  const { reminderService, createAppliance } = await createTestServices();
  const { id } = await createAppliance();

  await expect(reminderService.createReminder(id, buildReminder(fields))).rejects.toThrow();
});

test('deleting a reminder keeps its events', async () => {
  const { reminderService, createReminder, createEvent, readHousehold } =
    await createTestServices();
  const { id, applianceId } = await createReminder();
  const event = await createEvent({ applianceId, reminderId: id });

  await reminderService.deleteReminder(id);

  expect(await readHousehold()).toMatchObject({
    reminders: [],
    events: [{ ...event, reminderId: null }],
  });
});

test('the most urgent reminder is the active one with the earliest due date', async () => {
  const { reminderService, createReminder } = await createTestServices();
  await createReminder({ dueDate: '2027-03-01' });
  await createReminder({ dueDate: '2026-01-01', state: 'off' });
  const expected = await createReminder({ dueDate: '2027-01-05' });

  expect((await reminderService.findMostUrgentReminder()).reminder).toEqual(expected);
});

describe('a suggested reminder', () => {
  test('is first due one interval from today, at the default time', async () => {
    const { reminderService, settingsService, createAppliance } = await createTestServices();
    settingsService.updateSettings({ defaultReminderTime: '18:30' });
    const { id } = await createAppliance();

    expect(await reminderService.addSuggestedReminder(id, DEFROST)).toMatchObject({
      dueDate: '2027-07-10',
      timeOfDay: '18:30',
      repeatUnit: 'months',
      repeatEvery: 6,
    });
  });

  test('is added only once', async () => {
    const { reminderService, createAppliance, readHousehold } = await createTestServices();
    const { id } = await createAppliance();

    await reminderService.addSuggestedReminder(id, DEFROST);
    await reminderService.addSuggestedReminder(id, DEFROST);

    expect((await readHousehold()).reminders).toHaveLength(1);
  });
});
