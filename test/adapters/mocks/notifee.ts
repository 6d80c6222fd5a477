import { NativeModules, Platform } from 'react-native';

// The library's constants and validators are real; its native calls are mocks.
NativeModules.NotifeeApiModule = { addListener() {}, removeListeners() {} };
const library = jest.requireActual('@notifee/react-native');
const { default: validateTrigger } = jest.requireActual(
  '@notifee/react-native/dist/validators/validateTrigger',
);

export const notifee = {
  cancelAllNotifications: jest.fn(),
  cancelNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
};

export const notifeeModule = { ...library, __esModule: true, default: notifee };

export function resetNotifee(platform) {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.createTriggerNotification.mockImplementation((_notification, trigger) => {
    validateTrigger(trigger);
    return Promise.resolve();
  });
}
