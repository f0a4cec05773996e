import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { getErrorMessage } from '../../utils/errorMessages';
import { PinErrorText } from './PinErrorText';

/** Announces the lockout once, without the time, which changes every second. */
export function LockoutCountdown() {
  const { parentMode } = useServices();
  const remainingSeconds = useRemainingSeconds(() => parentMode.getLockoutRemainingMs());
  useAnnouncement(getErrorMessage({ code: 'pin_locked' }));

  return (
    <PinErrorText>
      Too many wrong tries. Try again in {formatMinutesAndSeconds(remainingSeconds)}.
    </PinErrorText>
  );
}
