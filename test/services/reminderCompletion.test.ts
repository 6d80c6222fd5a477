import { createTestServices } from '../helpers/createTestServices';

async function setUpReminder(fields = {}) {
  const services = await createTestServices({ today: '2025-01-31' });
  const reminder = await services.createReminder({
    dueDate: '2025-01-20',
    repeatUnit: 'months',
    repeatEvery: 3,
    ...fields,
  });
  return { ...services, reminder };
}

describe('completeReminder', () => {
  test('the next due date counts from today', async () => {
    const { reminderService, reminder, readHousehold } = await setUpReminder();

    await reminderService.completeReminder(reminder.id);

    expect((await readHousehold()).reminders).toEqual([{ ...reminder, dueDate: '2025-04-30' }]);
  });

  test.each(['filter', 'maintenance'])(
    'a %s reminder logs a linked event for today',
    async kind => {
      const { reminderService, reminder, readHousehold } = await setUpReminder({ kind });

      await reminderService.completeReminder(reminder.id);

      expect((await readHousehold()).events).toMatchObject([
        { type: 'maintenance', date: '2025-01-31', title: reminder.title, reminderId: reminder.id },
      ]);
    },
  );

  test.each(['warranty', 'custom'])('a %s reminder logs no event', async kind => {
    const { reminderService, reminder, readHousehold } = await setUpReminder({ kind });

    await reminderService.completeReminder(reminder.id);

    expect((await readHousehold()).events).toEqual([]);
  });

  test('a one-time reminder becomes done', async () => {
    const { reminderService, reminder, readHousehold } = await setUpReminder({
      repeatUnit: 'none',
    });

    await reminderService.completeReminder(reminder.id);

    expect((await readHousehold()).reminders).toEqual([{ ...reminder, state: 'done' }]);
  });

  test.each(['months', 'none'])(
    'a second call on the same day changes nothing for repeatUnit %s',
    async repeatUnit => {
      const { reminderService, reminder, readHousehold } = await setUpReminder({ repeatUnit });
      await reminderService.completeReminder(reminder.id);
      const household = await readHousehold();

      expect(await reminderService.completeReminder(reminder.id)).toBeNull();
      expect(await readHousehold()).toEqual(household);
    },
  );

  test.each(['off', 'done'])('a reminder with state %s is not completed', async state => {
    const { reminderService, reminder, readHousehold } = await setUpReminder({ state });

    await reminderService.completeReminder(reminder.id);

    expect(await readHousehold()).toMatchObject({ reminders: [reminder], events: [] });
  });

  test('concurrent calls log one event', async () => {
    const { reminderService, reminder, readHousehold } = await setUpReminder();

    await Promise.all([reminder.id, reminder.id].map(reminderService.completeReminder));

    expect((await readHousehold()).events).toHaveLength(1);
  });

  test('a call on the next day logs another event', async () => {
    const { reminderService, reminder, readHousehold, adapters } = await setUpReminder();
    await reminderService.completeReminder(reminder.id);
    adapters.clock.setDateTime('2025-02-01');

    await reminderService.completeReminder(reminder.id);

    expect((await readHousehold()).events).toHaveLength(2);
  });
});

describe('undoCompletion', () => {
  test.each(['months', 'none'])(
    'it reverts the reminder and the event for repeatUnit %s',
    async repeatUnit => {
      const { reminderService, reminder, readHousehold } = await setUpReminder({ repeatUnit });
      const household = await readHousehold();

      await reminderService.undoCompletion(await reminderService.completeReminder(reminder.id));

      expect(await readHousehold()).toEqual(household);
    },
  );

  test.each([
    [{ title: 'Renamed' }, { title: 'Renamed', dueDate: '2025-01-20' }],
    [{ dueDate: '2025-06-01' }, { dueDate: '2025-06-01' }],
    [{ state: 'off' }, { state: 'off' }],
  ])('it keeps the later reminder edit %j', async (changes, expected) => {
    const { reminderService, reminder, readHousehold } = await setUpReminder();
    const completion = await reminderService.completeReminder(reminder.id);
    await reminderService.updateReminder(reminder.id, { ...completion.reminder, ...changes });

    await reminderService.undoCompletion(completion);

    expect((await readHousehold()).reminders).toMatchObject([expected]);
  });

  test('it keeps an event that was edited', async () => {
    const { reminderService, reminder, readHousehold, replaceHousehold } = await setUpReminder();
    const completion = await reminderService.completeReminder(reminder.id);
    const events = [{ ...completion.event, costMinor: 4900 }];
    await replaceHousehold({ ...(await readHousehold()), events });

    await reminderService.undoCompletion(completion);

    expect((await readHousehold()).events).toEqual(events);
  });
});

test('advanceReminder counts from completionDate and logs no event', async () => {
  const { reminderService, reminder, readHousehold } = await setUpReminder();

  await reminderService.advanceReminder(reminder.id, '2025-01-15');

  expect(await readHousehold()).toMatchObject({
    reminders: [{ dueDate: '2025-04-15' }],
    events: [],
  });
});
