import { formatMinutesAndSeconds } from '../utils/durations';
import { getErrorMessage } from '../utils/errorMessages';
import { useAnnouncement } from './useAnnouncement';
import { useRemainingSeconds } from './useClock';
import { useServices } from './useServices';

/**
 * For a component that is mounted only during a PIN lockout. Announces the lockout once, without
 * the time.
 *
 * @returns {string} The message with the remaining time, which changes every second.
 */
export function useLockoutMessage() {
  const { parentMode } = useServices();
  const remainingSeconds = useRemainingSeconds(() => parentMode.getLockoutRemainingMs());
  useAnnouncement(getErrorMessage({ code: 'pin_locked' }));

  return `Too many wrong tries. Try again in ${formatMinutesAndSeconds(remainingSeconds)}.`;
}
