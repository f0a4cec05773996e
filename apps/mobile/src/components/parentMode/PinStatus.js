import { ActivityIndicator, View } from 'react-native';

import { maxFontScales, typography } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useLockoutMessage } from '../../hooks/useLockoutMessage';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../common/AppText';

/** The line under the PIN dots. It keeps its height when empty, so the keypad never moves. */
export function PinStatus({ isLocked, isPending, error }) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const minHeight = typography.detail.lineHeight * Math.min(fontScale, maxFontScales.compact);
  const errorMessage = error && !isLocked ? getErrorMessage(error) : null;
  useAnnouncement(errorMessage);

  return (
    <View style={{ minHeight }}>
      {isLocked && <LockoutCountdown />}
      {isPending && !isLocked && <ActivityIndicator color={colors.link} />}
      {errorMessage && <PinErrorText role="alert">{errorMessage}</PinErrorText>}
    </View>
  );
}

function LockoutCountdown() {
  const message = useLockoutMessage();
  return <PinErrorText>{message}</PinErrorText>;
}

function PinErrorText(props) {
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
