/** @returns {Date} */
export function addSeconds(date, seconds) {
  return new Date(date.getTime() + seconds * 1000);
}

/**
 * @param {string} timestamp From a device, whose clock may be ahead.
 * @param {Date} now
 */
export function clampToNow(timestamp, now) {
  return new Date(Math.min(Date.parse(timestamp), now.getTime())).toISOString();
}

/**
 * @param {string | Date} instant
 * @returns {string} The YYYY-MM-DD date at `utcOffsetMinutes`.
 */
export function getLocalDay(instant, utcOffsetMinutes) {
  const localTime = addSeconds(new Date(instant), utcOffsetMinutes * 60);
  return localTime.toISOString().slice(0, 10);
}
