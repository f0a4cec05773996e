import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

/** A one-line status under a screen's header. With `onPress` it is a button. */
export function Banner({ icon, message, announcement, isError = false, onPress }) {
  const styles = useStyles();
  const Container = onPress ? PressableScale : View;
  const color = isError ? 'fee' : 'link';
  // Every mounted tab has a banner, and only the visible one is announced.
  useAnnouncement(useIsFocused() ? announcement : null);

  return (
    <Container accessible onPress={onPress} style={[styles.banner, isError && styles.error]}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="detail"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {message}
      </AppText>
    </Container>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primaryEdge,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  error: {
    minHeight: sizes.touchTarget,
    borderColor: colors.feeEdge,
    backgroundColor: colors.surface,
  },
  message: { flexShrink: 1 },
}));
