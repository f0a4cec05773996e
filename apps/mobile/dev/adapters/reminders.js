import { requestPermission } from './permissions';
import { getStorageKey } from './secureStorage';

/**
 * Records the schedule in localStorage and shows no notification.
 *
 * @param {string} deviceName
 */
export function createRemindersAdapter(deviceName) {
  const storageKey = getStorageKey(deviceName, 'reminder');

  return {
    hasPermission: async () => (await requestPermission('notifications')).granted,
    requestPermission: () => requestPermission('notifications'),
    scheduleDaily: async reminder => localStorage.setItem(storageKey, JSON.stringify(reminder)),
    cancel: async () => localStorage.removeItem(storageKey),
  };
}
