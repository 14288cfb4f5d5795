import * as Notifications from 'expo-notifications';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])('the permission %j prompts %i times', async (permission, promptCount) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission as never);

  await notifications.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
});

test('a notification is scheduled for its time', async () => {
  await notifications.replaceScheduled([{ title: 'Pickup', body: 'Lille', showAt: 1000 }]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Pickup', body: 'Lille' },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

test('an empty list cancels the earlier notifications', async () => {
  await notifications.replaceScheduled([]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});
