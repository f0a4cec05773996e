import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useControlFontScale } from '../../hooks/useControlFontScale';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  info: { icon: 'information-circle', color: 'link', tint: 'primaryTint', edge: 'primaryEdge' },
  success: { icon: 'checkmark-circle', color: 'deposit', tint: 'depositTint', edge: 'depositEdge' },
  error: { icon: 'alert-circle', color: 'fee', tint: 'feeTint', edge: 'feeEdge' },
};

/** Renders nothing without a `message`. An error is also announced to screen readers. */
export function InlineMessage({ message, variant = 'info', icon }) {
  const { colors } = useTheme();
  const maxFontScale = useControlFontScale();
  const isError = variant === 'error';
  useAnnouncement(isError ? message : null);
  if (!message) return null;

  const { icon: defaultIcon, color, tint, edge } = VARIANTS[variant];
  return (
    <View style={[styles.container, { backgroundColor: colors[tint], borderColor: colors[edge] }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <AppText
        role={isError ? 'alert' : undefined}
        variant="detail"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  message: { flex: 1 },
});
