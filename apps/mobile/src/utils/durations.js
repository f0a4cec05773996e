/**
 * @param {number} totalSeconds A whole number.
 * @returns {string} For example "4:32".
 */
export function formatMinutesAndSeconds(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
