import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { typography } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../common/AppText';

/** The line under the PIN dots. It keeps its height when empty, so the keypad never moves. */
export function PinStatus({ isLocked, isPending, error }) {
  const { colors } = useTheme();
  const hasError = !isLocked && Boolean(error) && error.code !== 'pin_locked';
  useAnnouncement(error && getErrorMessage(error));

  return (
    <View style={styles.status}>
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
  return <AppText variant="detail" weight="medium" color="fee" align="center" {...props} />;
}

const styles = StyleSheet.create({
  status: { minHeight: typography.detail.lineHeight },
});
