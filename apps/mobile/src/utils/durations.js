/**
 * @param {number} totalSeconds A whole number.
 * @returns {string} For example "4:32".
 */
export function formatMinutesAndSeconds(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/**
 * @param {number} totalMinutes A whole number above 0.
 * @returns {string} For example "23 h 58 min", "24 h" or "5 min".
 */
export function formatHoursAndMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
