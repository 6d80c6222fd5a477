import { buildAppliance, buildReminder } from '../../dev/datasets/records';
import { AppError } from '../../src/domain/errors';
import { createTestServices } from '../helpers/createTestServices';
import { listFireTimes } from '../helpers/fireTimes';

const ENABLED = { isWarrantyReminderEnabled: true };

async function setUpWarranty(warrantyExpiry, options = {}) {
  const services = await createTestServices({ today: '2027-01-10', ...options });
  const appliance = await services.applianceService.createAppliance(
    buildAppliance({ warrantyExpiry }),
    ENABLED,
  );
  await services.notificationService.reconcileNotifications();
  const [reminder] = (await services.readHousehold()).reminders;
  return { ...services, appliance, reminder };
}

test('an expiry in 30 days, saved at 14:00, is scheduled for the expiry day', async () => {
  const { adapters } = await setUpWarranty('2027-02-09', { time: '14:00' });

  expect(listFireTimes(adapters)).toEqual(['2027-02-09T09:00']);
});

test('an expiry today, saved before the default time, is scheduled for today', async () => {
  const { adapters } = await setUpWarranty('2027-01-10', { time: '08:00' });

  expect(listFireTimes(adapters)).toEqual(['2027-01-10T09:00']);
});

test.each([
  ['before', '2027-02-11'],
  ['inside', '2027-01-20'],
])('a reminder saved %s its lead window notifies once over daily launches', async (_, expiry) => {
  let services = await setUpWarranty(expiry, { time: '14:00' });
  const { clock, reminderScheduler } = services.adapters;
  const deliveries = [];

  for (let day = 11; day <= 45; day++) {
    clock.setDateTime(new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10));
    deliveries.push(...reminderScheduler.deliverDueNotifications());
    services = await services.relaunch();
    await services.notificationService.reconcileNotifications();
  }

  expect(deliveries).toHaveLength(1);
});

test('the notification names the expiry and the appliance', async () => {
  const { adapters } = await setUpWarranty('2027-02-19');

  expect(adapters.reminderScheduler.listScheduled()).toMatchObject([
    { title: 'Warranty ends Feb 19', body: 'Fridge' },
  ]);
});

test.each([
  ['2027-03-31', ['2027-03-01T09:00']],
  [null, []],
  ['2026-12-31', []],
])('changing the expiry to %s leaves the notifications %j', async (warrantyExpiry, expected) => {
  const { applianceService, notificationService, appliance, adapters } =
    await setUpWarranty('2027-02-19');

  await applianceService.updateAppliance(appliance.id, { ...appliance, warrantyExpiry }, ENABLED);
  await notificationService.reconcileNotifications();

  expect(listFireTimes(adapters)).toEqual(expected);
});

test('changing leadDays recomputes the due date', async () => {
  const { reminderService, reminder } = await setUpWarranty('2027-02-19');

  const { dueDate } = await reminderService.updateReminder(reminder.id, {
    ...reminder,
    leadDays: 7,
  });

  expect(dueDate).toBe('2027-02-12');
});

test('an edit that keeps leadDays keeps a due date that has passed', async () => {
  const { reminderService, reminder, adapters } = await setUpWarranty('2027-02-19');
  adapters.clock.setDateTime('2027-01-25');

  const { dueDate } = await reminderService.updateReminder(reminder.id, {
    ...reminder,
    timeOfDay: '18:00',
  });

  expect(dueDate).toBe('2027-01-20');
});

test.each([null, '2027-01-09'])(
  'an appliance with expiry %s refuses a warranty reminder',
  async expiry => {
    const { reminderService, appliance } = await setUpWarranty(expiry);

    await expect(
      reminderService.createReminder(appliance.id, buildReminder({ kind: 'warranty' })),
    ).rejects.toThrow(AppError);
  },
);
