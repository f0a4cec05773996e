import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, maxFontScales, radii, sizes, spacing } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { ItemGlyph } from '../ItemIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { RepeatTapGuard } from './RepeatTapGuard';

export function Toast({ message, icon, action, footer, durationMs, onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { entranceStyle, timerStyle } = useToastAnimation(durationMs);
  const Content = action ? RepeatTapGuard : View;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onDismiss]);

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[styles.frame, { bottom: insets.bottom + sizes.tabBar + spacing.sm }]}>
      <Animated.View role="status" style={[styles.toast, entranceStyle]}>
        <Content>
          <View style={styles.row}>
            {icon && <ItemGlyph icon={icon} size={20} color="onInverse" />}
            <AppText
              color="onInverse"
              maxFontSizeMultiplier={maxFontScales.control}
              style={styles.message}
            >
              {message}
            </AppText>
            {action && (
              <PressableScale onPress={handleActionPress} style={styles.action}>
                <AppText
                  weight="bold"
                  color="inverseLink"
                  maxFontSizeMultiplier={maxFontScales.control}
                >
                  {action.label}
                </AppText>
              </PressableScale>
            )}
          </View>
          {footer}
        </Content>
        {action && <Animated.View style={[styles.timer, timerStyle]} />}
      </Animated.View>
    </View>
  );
}

function useToastAnimation(durationMs) {
  const entrance = useSharedValue(0);
  const remaining = useSharedValue(1);

  useEffect(() => {
    entrance.set(withTiming(1, { duration: durations.fast }));
    remaining.set(withTiming(0, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, entrance, remaining]);

  return {
    entranceStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: (1 - entrance.get()) * spacing.md }],
    })),
    timerStyle: useAnimatedStyle(() => ({ transform: [{ scaleX: remaining.get() }] })),
  };
}

const useStyles = createStylesHook(colors => ({
  frame: {
    position: 'absolute',
    left: spacing.base,
    right: spacing.base,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.control,
    justifyContent: 'center',
    marginRight: -spacing.base,
    paddingHorizontal: spacing.base,
  },
  timer: { height: 3, marginTop: -3, transformOrigin: 'left', backgroundColor: colors.inverseLink },
}));
