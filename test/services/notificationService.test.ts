import { addCalendarDays } from '../../src/domain/dates/calendarDate';
import { createTestServices } from '../helpers/createTestServices';
import { listFireTimes } from '../helpers/fireTimes';

/** Seeds one reminder, by default due 2027-02-01 09:00, and reconciles. */
async function setUpScheduled(fields = {}, options = {}) {
  const services = await createTestServices(options);
  const reminder = await services.createReminder(fields);
  const reconcile = services.notificationService.reconcileNotifications;
  await reconcile();

  async function editReminder(changes) {
    await services.reminderService.updateReminder(reminder.id, { ...reminder, ...changes });
    await reconcile();
  }
  return { ...services, ...services.adapters, reminder, reconcile, editReminder };
}

describe('scheduling', () => {
  test('a notification has the title as typed, the appliance name and its id', async () => {
    const { reminderScheduler, reminder } = await setUpScheduled({ title: 'Filter <A> & B' });

    expect(reminderScheduler.listScheduled()).toMatchObject([
      { title: 'Filter <A> & B', body: 'Fridge', data: { applianceId: reminder.applianceId } },
    ]);
  });

  test('a new title overwrites the notification by its id', async () => {
    const { reminderScheduler, editReminder } = await setUpScheduled();
    const [id] = await reminderScheduler.getScheduledIds();

    await editReminder({ title: 'Renamed' });

    expect(reminderScheduler.listScheduled()).toMatchObject([{ id, title: 'Renamed' }]);
  });

  test('a moved reminder has one notification, at its new time', async () => {
    const { adapters, editReminder } = await setUpScheduled();

    await editReminder({ timeOfDay: '18:00' });

    expect(listFireTimes(adapters)).toEqual(['2027-02-01T18:00']);
  });

  test('an unchanged notification is not scheduled again within a launch', async () => {
    const { reminderScheduler, reconcile } = await setUpScheduled();
    const schedule = jest.spyOn(reminderScheduler, 'schedule');

    await reconcile();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('a launch schedules pending notifications again', async () => {
    const { reminderScheduler, relaunch } = await setUpScheduled();
    const schedule = jest.spyOn(reminderScheduler, 'schedule');

    await (await relaunch()).notificationService.reconcileNotifications();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('a launch keeps the notification id', async () => {
    const { reminderScheduler, relaunch } = await setUpScheduled();
    const expectedIds = await reminderScheduler.getScheduledIds();

    await (await relaunch()).notificationService.reconcileNotifications();

    expect(await reminderScheduler.getScheduledIds()).toEqual(expectedIds);
  });

  test('a notification that the system does not list yet is not duplicated', async () => {
    const { adapters, reminderScheduler, reconcile } = await setUpScheduled();
    jest.spyOn(reminderScheduler, 'getScheduledIds').mockResolvedValueOnce([]);

    await reconcile();

    expect(listFireTimes(adapters)).toEqual(['2027-02-01T09:00']);
  });

  test('a launch without getScheduledIds schedules each reminder once', async () => {
    const { adapters, createReminder, relaunch } = await setUpScheduled();
    await createReminder({ dueDate: '2027-03-01' });
    const { faults, notificationService } = await relaunch();
    faults.failAt('reminderScheduler.getScheduledIds');

    await notificationService.reconcileNotifications();

    expect(listFireTimes(adapters)).toEqual(['2027-02-01T09:00', '2027-03-01T09:00']);
  });

  test('an overdue reminder never fires again over five launches', async () => {
    let services = await setUpScheduled();
    const { clock, reminderScheduler } = services;
    clock.setDateTime('2027-02-01', '09:00');
    reminderScheduler.deliverDueNotifications();
    const schedule = jest.spyOn(reminderScheduler, 'schedule');

    for (let launchIndex = 0; launchIndex < 5; launchIndex++) {
      services = await services.relaunch();
      await services.notificationService.reconcileNotifications();
    }

    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('cancelling', () => {
  test('a notification that is merely past its time stays', async () => {
    const { adapters, clock, relaunch } = await setUpScheduled();
    clock.setDateTime('2027-02-01', '09:30');

    await (await relaunch()).notificationService.reconcileNotifications();

    expect(listFireTimes(adapters)).toEqual(['2027-02-01T09:00']);
  });

  test.each([{ dueDate: '2027-01-01' }, { state: 'off' }, { state: 'done' }])(
    'the edit %j cancels the notification',
    async changes => {
      const { adapters, editReminder } = await setUpScheduled();

      await editReminder(changes);

      expect(listFireTimes(adapters)).toEqual([]);
    },
  );

  test('deleting the reminder cancels its notification', async () => {
    const { adapters, reminderService, reminder, reconcile } = await setUpScheduled();

    await reminderService.deleteReminder(reminder.id);
    await reconcile();

    expect(listFireTimes(adapters)).toEqual([]);
  });

  test('deleting the appliance cancels its notification', async () => {
    const { adapters, applianceService, reminder, reconcile } = await setUpScheduled();

    await applianceService.deleteAppliance(reminder.applianceId);
    await reconcile();

    expect(listFireTimes(adapters)).toEqual([]);
  });

  test('replacing the records leaves only the notifications of the new ones', async () => {
    const { adapters, reminder, readHousehold, replaceHousehold, reconcile } =
      await setUpScheduled();
    const reminders = [{ ...reminder, id: 'restored', dueDate: '2027-05-05' }];

    await replaceHousehold({ ...(await readHousehold()), reminders });
    await reconcile();

    expect(listFireTimes(adapters)).toEqual(['2027-05-05T09:00']);
  });

  test('a cancelled id is not scheduled again, even while the system still lists it', async () => {
    const { reminderScheduler, editReminder } = await setUpScheduled();
    const cancelledIds = await reminderScheduler.getScheduledIds();
    await editReminder({ state: 'off' });
    jest.spyOn(reminderScheduler, 'getScheduledIds').mockResolvedValueOnce(cancelledIds);

    await editReminder({ state: 'active' });

    expect(await reminderScheduler.getScheduledIds()).toEqual([
      expect.not.stringContaining(cancelledIds[0]),
    ]);
  });

  test('a failed cancellation is retried', async () => {
    const { adapters, faults, editReminder, reconcile } = await setUpScheduled();
    faults.failAt('reminderScheduler.cancel');
    await editReminder({ dueDate: '2027-03-01' });

    await reconcile();

    expect(listFireTimes(adapters)).toEqual(['2027-03-01T09:00']);
  });
});

describe('a delivered notification', () => {
  async function setUpDelivered(options = {}) {
    const { clock, reminderScheduler, reminder, relaunch } = await setUpScheduled({}, options);
    clock.setDateTime('2027-02-01', '09:00');
    reminderScheduler.deliverDueNotifications();
    const services = await relaunch();
    const reconcile = services.notificationService.reconcileNotifications;
    return { ...services, clock, reminderScheduler, reminder, reconcile };
  }

  test('stays while its reminder is overdue', async () => {
    const { reminderScheduler, reconcile } = await setUpDelivered();

    await reconcile();

    expect(reminderScheduler.listDelivered()).toHaveLength(1);
  });

  test.each(['completeReminder', 'deleteReminder'])('is removed after %s', async methodName => {
    const { reminderService, reminderScheduler, reminder, reconcile } = await setUpDelivered();

    await reminderService[methodName](reminder.id);
    await reconcile();

    expect(reminderScheduler.listDelivered()).toEqual([]);
  });

  test('does not fire again in a time zone where its time is still ahead', async () => {
    const { adapters, clock, reconcile } = await setUpDelivered({ timeZone: 'Europe/Berlin' });

    clock.setTimeZone('America/New_York');
    await reconcile();
    await reconcile();

    expect(listFireTimes(adapters)).toEqual([]);
  });
});

describe('time zones', () => {
  const NEW_YORK = { timeZone: 'America/New_York' };

  test('a 09:00 reminder after a clock change fires at 09:00 local time', async () => {
    const { adapters } = await setUpScheduled({ dueDate: '2027-03-15' }, NEW_YORK);

    expect(listFireTimes(adapters)).toEqual(['2027-03-15T13:00']);
  });

  test('a 09:00 reminder fires at 09:00 Berlin time after a move from New York', async () => {
    const { adapters, clock, reconcile } = await setUpScheduled({}, NEW_YORK);

    clock.setTimeZone('Europe/Berlin');
    await reconcile();

    expect(listFireTimes(adapters)).toEqual(['2027-02-01T08:00']);
  });

  test('a 02:30 reminder fires once on the morning that skips that time', async () => {
    const { clock, reminderScheduler, reconcile } = await setUpScheduled(
      { dueDate: '2027-03-14', timeOfDay: '02:30' },
      NEW_YORK,
    );
    const deliveries = [];

    for (const time of ['01:59', '03:10', '03:30', '06:00']) {
      clock.setDateTime('2027-03-14', time);
      await reconcile();
      deliveries.push(...reminderScheduler.deliverDueNotifications());
    }

    expect(deliveries).toHaveLength(1);
  });
});

describe('120 active reminders', () => {
  const dueDates = Array.from({ length: 120 }, (_, index) => addCalendarDays('2027-02-01', index));
  const fireTimes = dueDates.map(dueDate => `${dueDate}T09:00`);

  async function setUpMany() {
    const services = await setUpScheduled({ dueDate: dueDates.at(-1) });
    for (const dueDate of dueDates.slice(0, -1)) {
      await services.createReminder({ applianceId: services.reminder.applianceId, dueDate });
    }
    await services.reconcile();
    return services;
  }

  test('only the nearest 50 are scheduled', async () => {
    const { adapters } = await setUpMany();

    expect(listFireTimes(adapters)).toEqual(fireTimes.slice(0, 50));
  });

  test('the rest follow as the first pass', async () => {
    const { adapters, clock, reminderScheduler, reconcile } = await setUpMany();

    clock.setDateTime(dueDates[9], '10:00');
    reminderScheduler.deliverDueNotifications();
    await reconcile();

    expect(listFireTimes(adapters)).toEqual(fireTimes.slice(10, 60));
  });

  test('notifications that Android may deliver late count toward the 50', async () => {
    const { adapters, clock, reconcile } = await setUpMany();

    clock.setDateTime(dueDates[0], '09:30');
    await reconcile();

    expect(listFireTimes(adapters)).toEqual(fireTimes.slice(0, 50));
  });

  test('notifications that a force-stop left undelivered do not block the rest', async () => {
    const { adapters, clock, reconcile } = await setUpMany();

    clock.setDateTime(dueDates[59], '10:00');
    await reconcile();

    expect(listFireTimes(adapters)).toEqual(expect.arrayContaining(fireTimes.slice(60, 110)));
  });

  test('one beyond the nearest 50 is not reported as unscheduled', async () => {
    const { notificationService, reminder } = await setUpMany();

    expect(notificationService.isUnscheduled(reminder.id)).toBe(false);
  });
});

describe('a scheduling failure', () => {
  test('is reported for its reminder until a retry succeeds', async () => {
    const { notificationService, faults, reminder, editReminder, reconcile } =
      await setUpScheduled();
    faults.failAt('reminderScheduler.schedule');

    await editReminder({ dueDate: '2027-03-01' });
    expect(notificationService.isUnscheduled(reminder.id)).toBe(true);

    await reconcile();
    expect(notificationService.isUnscheduled(reminder.id)).toBe(false);
  });

  test('does not stop the other reminders', async () => {
    const { adapters, faults, createReminder, reconcile } = await setUpScheduled({ state: 'off' });
    await createReminder({ dueDate: '2027-03-01' });
    await createReminder({ dueDate: '2027-04-01' });
    faults.failAt('reminderScheduler.schedule');

    await reconcile();

    expect(listFireTimes(adapters)).toEqual(['2027-04-01T09:00']);
  });
});

test('the fire time of a moved reminder is stored for the next launch', async () => {
  const { reminderScheduler, editReminder, relaunch } = await setUpScheduled();
  await editReminder({ dueDate: '2027-03-01' });
  const expectedIds = await reminderScheduler.getScheduledIds();
  jest.spyOn(reminderScheduler, 'getScheduledIds').mockResolvedValueOnce([]);

  await (await relaunch()).notificationService.reconcileNotifications();

  expect(await reminderScheduler.getScheduledIds()).toEqual(expectedIds);
});

test('a failure to store the fire times does not fail the run', async () => {
  const { adapters, faults, editReminder } = await setUpScheduled();
  faults.failAt('keyValueStore.setString');

  await editReminder({ dueDate: '2027-03-01' });

  expect(listFireTimes(adapters)).toEqual(['2027-03-01T09:00']);
});

describe('concurrency', () => {
  test('calls that arrive together share one run', async () => {
    const { reminderScheduler, reconcile } = await setUpScheduled();
    const getScheduledIds = jest.spyOn(reminderScheduler, 'getScheduledIds');

    await Promise.all([reconcile(), reconcile(), reconcile()]);

    expect(getScheduledIds).toHaveBeenCalledTimes(1);
  });

  test('an edit during a run is scheduled by the following run', async () => {
    const { adapters, reminderScheduler, editReminder } = await setUpScheduled();
    const { schedule } = reminderScheduler;
    let concurrentEdit;
    jest.spyOn(reminderScheduler, 'schedule').mockImplementationOnce(async (...parameters) => {
      concurrentEdit = editReminder({ dueDate: '2027-04-01' });
      await new Promise(resolve => setImmediate(resolve));
      return schedule(...parameters);
    });

    await editReminder({ dueDate: '2027-03-01' });
    await concurrentEdit;

    expect(listFireTimes(adapters)).toEqual(['2027-04-01T09:00']);
  });

  test('a run does not make the screens reload', async () => {
    const { changeNotifier, createReminder, reconcile } = await setUpScheduled();
    await createReminder();
    const listener = jest.fn();
    changeNotifier.subscribeToChanges(listener);

    await reconcile();

    expect(listener).not.toHaveBeenCalled();
  });

  test('a failed run does not block the next one', async () => {
    const { faults, reconcile } = await setUpScheduled();
    faults.failAt('sqlite.queryRows');

    await expect(reconcile()).rejects.toThrow();
    await expect(reconcile()).resolves.toBeUndefined();
  });
});

describe('requestPermissionOnce', () => {
  const UNDETERMINED = { notificationPermission: 'undetermined' };

  test('it does not ask again after a refusal', async () => {
    const { notificationService, reminderScheduler } = await setUpScheduled({}, UNDETERMINED);
    reminderScheduler.state.promptAnswer = 'denied';
    const requestPermission = jest.spyOn(reminderScheduler, 'requestPermission');

    await notificationService.requestPermissionOnce();
    await notificationService.requestPermissionOnce();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a grant schedules what the system dropped without the permission', async () => {
    const { notificationService, reminderScheduler, adapters } = await setUpScheduled(
      {},
      UNDETERMINED,
    );
    await reminderScheduler.cancelAll();

    await notificationService.requestPermissionOnce();

    expect(listFireTimes(adapters)).toEqual(['2027-02-01T09:00']);
  });

  test('it resolves when the prompt fails', async () => {
    const { notificationService, faults } = await setUpScheduled({}, UNDETERMINED);
    faults.failAt('reminderScheduler.requestPermission');

    await expect(notificationService.requestPermissionOnce()).resolves.toBeUndefined();
  });
});
