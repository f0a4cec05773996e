import moment from 'moment';

// The server updates `lastSeenAt` only every few minutes.
const RECENT_ACTIVITY_MS = 6 * 60_000;

/**
 * @param {{id: string, lastSeenAt: string}} device
 * @param {string} currentDeviceId
 * @param {number} now Epoch milliseconds.
 * @returns {string} For example "This device" or "Last seen 3 hours ago".
 */
export function formatDeviceStatus(device, currentDeviceId, now) {
  if (device.id === currentDeviceId) return 'This device';
  const isRecent = now - Date.parse(device.lastSeenAt) < RECENT_ACTIVITY_MS;
  return `Last seen ${isRecent ? 'just now' : moment(device.lastSeenAt).from(now)}`;
}
