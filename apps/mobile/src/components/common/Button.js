import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { maxFontScales, opacities, radii, sizes, spacing } from '../../../styles';
import { useControlFontScale } from '../../hooks/useControlFontScale';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { PrimaryGradient } from './PrimaryGradient';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'surface',
  text: 'link',
  dangerText: 'fee',
};

/**
 * Shows progress and ignores presses while `isLoading` is true, or while the promise returned by
 * `onPress` is pending. `variant` is a key of LABEL_COLORS.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const maxFontScale = useControlFontScale();
  const { handlePress, isPending } = useSinglePress(onPress);
  const isBusy = isLoading || isPending;
  const color = LABEL_COLORS[variant];
  // A label that wraps fills the button, which would leave the icon alone at its edge.
  const hasIcon = Boolean(icon) && (isCompact || !hasLargeText);

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      pressedScale={0.97}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && <PrimaryGradient borderRadius={radii.button} />}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {hasIcon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
        <AppText
          variant={isCompact ? 'detail' : 'body'}
          weight="bold"
          color={color}
          align="center"
          maxFontSizeMultiplier={isCompact ? maxFontScales.control : maxFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

function useSinglePress(onPress) {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before `isPending` has rendered.
  const isRunning = useRef(false);

  async function handlePress() {
    if (isRunning.current) return;
    const result = onPress();
    if (typeof result?.then !== 'function') return;

    isRunning.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending };
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.fee },
  disabled: { opacity: opacities.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
