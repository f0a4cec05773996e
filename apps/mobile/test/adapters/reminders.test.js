import { AndroidImportance } from 'expo-notifications';
import nativeChannels from 'expo-notifications/build/NotificationChannelManager';
import nativePermissions from 'expo-notifications/build/NotificationPermissionsModule';
import nativeScheduler from 'expo-notifications/build/NotificationScheduler';
import nativePushTokens from 'expo-notifications/build/PushTokenManager';
import { Platform } from 'react-native';

import { createRemindersAdapter } from '../../src/adapters/reminders';

// jest-expo presents itself as Expo Go, where expo-notifications skips part of its start-up.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// jest-expo has no replacement for these two Android modules.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

const REMINDER = { hour: 19, minute: 30, title: 'Time to settle', body: 'Add today to the jar.' };

const reminders = createRemindersAdapter();
const notificationsById = new Map();
const channelsById = new Map();

const getScheduledNotifications = () => [...notificationsById.values()];

beforeEach(() => {
  notificationsById.clear();
  channelsById.clear();
  nativeScheduler.scheduleNotificationAsync = async (id, content, trigger) =>
    notificationsById.set(id, { content, trigger });
  nativeScheduler.cancelScheduledNotificationAsync = async id => notificationsById.delete(id);
  nativeChannels.setNotificationChannelAsync = async (id, channel) => channelsById.set(id, channel);
  nativeChannels.getNotificationChannelAsync = async id => channelsById.get(id) ?? null;
  // Android 13 shows no dialog, and so grants nothing, until the app has a channel.
  nativePermissions.requestPermissionsAsync = async () => ({
    granted: Platform.OS === 'ios' || channelsById.size > 0,
    canAskAgain: true,
  });
});

test('obtains the permission on a fresh install', async () => {
  expect(await reminders.requestPermission()).toEqual({ granted: true, canAskAgain: true });
});

test.each([true, false])('reads the current permission as %s', async granted => {
  nativePermissions.getPermissionsAsync = async () => ({ granted });

  expect(await reminders.hasPermission()).toBe(granted);
});

test('reports a permanent denial', async () => {
  nativePermissions.requestPermissionsAsync = async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  expect(await reminders.requestPermission()).toEqual({ granted: false, canAskAgain: false });
});

describe('with every channel turned off, which only Android has', () => {
  const isGranted = Platform.select({ ios: true, android: false });

  beforeEach(async () => {
    nativePermissions.getPermissionsAsync = async () => ({ granted: true });
    await reminders.scheduleDaily(REMINDER);
    channelsById.forEach(channel => {
      channel.importance = AndroidImportance.NONE;
    });
  });

  test(`the current permission is ${isGranted}`, async () => {
    expect(await reminders.hasPermission()).toBe(isGranted);
  });

  test(`a requested permission is ${isGranted}`, async () => {
    expect(await reminders.requestPermission()).toMatchObject({ granted: isGranted });
  });
});

test('schedules a notification that repeats daily at the given time', async () => {
  await reminders.scheduleDaily(REMINDER);

  expect(getScheduledNotifications()).toMatchObject([
    {
      content: { title: REMINDER.title, body: REMINDER.body },
      trigger: { type: 'daily', hour: 19, minute: 30 },
    },
  ]);
});

test('replaces the reminder when its time changes', async () => {
  await reminders.scheduleDaily(REMINDER);

  await reminders.scheduleDaily({ ...REMINDER, hour: 20 });

  expect(getScheduledNotifications()).toMatchObject([{ trigger: { hour: 20 } }]);
});

test('cancels a reminder that was scheduled before a restart', async () => {
  await reminders.scheduleDaily(REMINDER);

  await createRemindersAdapter().cancel();

  expect(getScheduledNotifications()).toEqual([]);
});

test('requests no push token', async () => {
  await reminders.requestPermission();
  await reminders.scheduleDaily(REMINDER);

  expect(nativePushTokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
});
