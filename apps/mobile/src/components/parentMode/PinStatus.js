import { ActivityIndicator, View } from 'react-native';

import { maxFontScales, typography } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../common/AppText';

/** The line under the PIN dots. It keeps its height when empty, so the keypad never moves. */
export function PinStatus({ isLocked, isPending, error }) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const minHeight = typography.detail.lineHeight * Math.min(fontScale, maxFontScales.compact);
  const hasError = !isLocked && Boolean(error) && error.code !== 'pin_locked';
  useAnnouncement(error && getErrorMessage(error));

  return (
    <View style={{ minHeight }}>
      {isLocked && <LockoutCountdown />}
      {isPending && !isLocked && <ActivityIndicator color={colors.link} />}
      {hasError && <StatusText role="alert">{getErrorMessage(error)}</StatusText>}
    </View>
  );
}

export function LockoutCountdown() {
  const { parentMode } = useServices();
  const remainingSeconds = useRemainingSeconds(() => parentMode.getLockoutRemainingMs());

  return (
    <StatusText>
      Too many wrong tries. Try again in {formatMinutesAndSeconds(remainingSeconds)}.
    </StatusText>
  );
}

function StatusText(props) {
  return (
    <AppText
      variant="detail"
      weight="medium"
      color="fee"
      align="center"
      maxFontSizeMultiplier={maxFontScales.compact}
      {...props}
    />
  );
}
