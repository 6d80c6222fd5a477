import { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createKeyValueStore } from '../../dev/standIns/keyValueStore';
import { createReminderSchedulerAdapter } from '../../src/platform/native/reminderSchedulerAdapter';
import { notifee, resetNotifee } from './mocks/notifee';

jest.mock('@notifee/react-native', () => require('./mocks/notifee').notifeeModule);

const FIRE_AT = Date.parse('2100-01-01T09:00:00Z');
const DATA = { applianceId: 'fridge' };
const { AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL } = AuthorizationStatus;

function createScheduler(platform, { apiLevel = 33, keyValueStore = createKeyValueStore() } = {}) {
  resetNotifee(platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createReminderSchedulerAdapter(keyValueStore, { logError: jest.fn() });
}

function mockAuthorization(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

async function scheduleNotification(platform, text = 'Filter') {
  await createScheduler(platform).schedule('reminder', FIRE_AT, text, text, DATA);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

describe('schedule', () => {
  test.each([
    ['android', 'Filter &lt;A&gt; &amp; B'],
    ['ios', 'Filter <A> & B'],
  ])('on %s, the title and body are sent as %p', async (platform, expectedText) => {
    const { notification } = await scheduleNotification(platform, 'Filter <A> & B');

    expect(notification).toMatchObject({ title: expectedText, body: expectedText });
  });

  test('the alarm type needs no exact-alarm permission', async () => {
    const { trigger } = await scheduleNotification('android');

    expect(trigger).toMatchObject({
      timestamp: FIRE_AT,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('the notification has the app icon and a press action', async () => {
    const { notification } = await scheduleNotification('android');

    expect(notification.android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  test('the notification uses a channel with sound', async () => {
    const { notification } = await scheduleNotification('android');

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId, sound: 'default' }),
    );
  });

  test('a past fireAt rejects, although the library throws synchronously', async () => {
    const scheduling = createScheduler('ios').schedule('reminder', 1, 'Filter', 'Fridge', DATA);

    await expect(scheduling).rejects.toThrow('must be in the future');
  });
});

test('cancel covers the pending trigger and the delivered notification', async () => {
  await createScheduler('android').cancel('reminder');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('reminder');
});

describe('permission', () => {
  test.each([
    [NOT_DETERMINED, 'undetermined'],
    [DENIED, 'denied'],
    [AUTHORIZED, 'granted'],
    [PROVISIONAL, 'granted'],
  ])('on iOS, authorizationStatus %p is %s', async (status, expectedPermission) => {
    const scheduler = createScheduler('ios');
    mockAuthorization(status);

    expect(await scheduler.permission()).toBe(expectedPermission);
  });

  test.each([
    [33, 'undetermined'],
    [32, 'denied'],
  ])('on API level %p, DENIED before any request is %s', async (apiLevel, expectedPermission) => {
    const scheduler = createScheduler('android', { apiLevel });
    mockAuthorization(DENIED);

    expect(await scheduler.permission()).toBe(expectedPermission);
  });

  test('on Android, a refused request resolves denied', async () => {
    const scheduler = createScheduler('android');
    mockAuthorization(DENIED);

    expect(await scheduler.requestPermission()).toBe('denied');
  });

  test('on Android, a refusal is still denied after a relaunch', async () => {
    const keyValueStore = createKeyValueStore();
    const scheduler = createScheduler('android', { keyValueStore });
    mockAuthorization(DENIED);
    await scheduler.requestPermission();

    const relaunchedScheduler = createScheduler('android', { keyValueStore });
    mockAuthorization(DENIED);

    expect(await relaunchedScheduler.permission()).toBe('denied');
  });

  test('on Android, a blocked channel is denied although the app is authorized', async () => {
    const scheduler = createScheduler('android');
    mockAuthorization(AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await scheduler.permission()).toBe('denied');
  });
});
