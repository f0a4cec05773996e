import { ActivityIndicator, View } from 'react-native';

import { maxFontScales, typography } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../utils/errorMessages';
import { LockoutCountdown } from './LockoutCountdown';
import { PinErrorText } from './PinErrorText';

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
