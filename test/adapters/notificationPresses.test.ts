import { EventType } from '@notifee/react-native';
import { createKeyValueStore } from '../../dev/standIns/keyValueStore';
import { createReminderSchedulerAdapter } from '../../src/platform/native/reminderSchedulerAdapter';
import { notifee, resetNotifee } from './mocks/notifee';

jest.mock('@notifee/react-native', () => require('./mocks/notifee').notifeeModule);

const FIRE_AT = Date.parse('2100-01-01T09:00:00Z');
const DATA = { applianceId: 'fridge' };

const listener = jest.fn();
const logger = { logError: jest.fn() };
let keyValueStore;
let scheduler;
let notification;

async function scheduleNotification(id) {
  await scheduler.schedule(id, FIRE_AT, 'Filter', 'Fridge', DATA);
  return notifee.createTriggerNotification.mock.lastCall[0];
}

async function setUpScheduler(platform) {
  resetNotifee(platform);
  keyValueStore = createKeyValueStore();
  scheduler = createReminderSchedulerAdapter(keyValueStore, logger);
  notification = await scheduleNotification('first');
}

function emitEvent(registrationName, type, eventNotification = notification) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  return handleEvent({ type, detail: { notification: eventNotification } });
}

async function subscribeListener() {
  const unsubscribe = scheduler.subscribeToPress(listener);
  await new Promise(setImmediate);
  return unsubscribe;
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => setUpScheduler(platform));

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a press from %s is reported',
    async registrationName => {
      await subscribeListener();

      await emitEvent(registrationName, EventType.PRESS);

      expect(listener.mock.calls).toEqual([[DATA]]);
    },
  );

  test('a press before the subscription is reported to the first subscriber only', async () => {
    await emitEvent('onForegroundEvent', EventType.PRESS);

    (await subscribeListener())();
    await subscribeListener();

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  test('a press after unsubscribing is not reported to that listener', async () => {
    (await subscribeListener())();

    await emitEvent('onBackgroundEvent', EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a delivery is not reported as a press', async () => {
    await subscribeListener();

    await emitEvent('onBackgroundEvent', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('each notification of one appliance is reported', async () => {
    const nextNotification = await scheduleNotification('second');
    await subscribeListener();

    await emitEvent('onForegroundEvent', EventType.PRESS);
    await emitEvent('onForegroundEvent', EventType.PRESS, nextNotification);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a press without an applianceId is logged and not reported', async () => {
    await subscribeListener();

    await emitEvent('onForegroundEvent', EventType.PRESS, { id: 'reminder', data: {} });

    expect(listener).not.toHaveBeenCalled();
    expect(logger.logError).toHaveBeenCalledTimes(1);
  });
});

describe('an Android cold start', () => {
  beforeEach(async () => {
    await setUpScheduler('android');
    notifee.getInitialNotification.mockResolvedValue({ notification });
  });

  test('reports the initial notification', async () => {
    await subscribeListener();

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  test('reports one press when it also arrives as an event', async () => {
    await emitEvent('onBackgroundEvent', EventType.PRESS);

    await subscribeListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not reported again when a later process reopens the task', async () => {
    await subscribeListener();

    scheduler = createReminderSchedulerAdapter(keyValueStore, logger);
    await subscribeListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
