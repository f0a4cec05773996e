import * as Haptics from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { ItemGlyph } from '../../components/ItemIcon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useSheetPresentation } from '../../hooks/useSheetPresentation';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Confetti } from './Confetti';

const DURATION_MS = 3000;

/** Covers the screen after a redemption, until a tap or DURATION_MS. It then calls `onClose`. */
export function Celebration({ child, reward, onClose }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height, isShort } = useLayout();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(true);
  const { isPresented, onShow, onDismiss, onModalHide } = useSheetPresentation(isVisible, onClose);
  const notifyModalHide = useEffectEvent(onModalHide);
  const headline = child.name ? `You earned it, ${child.name}!` : 'You earned it!';
  const label = `${headline} ${reward.title}`;
  useAnnouncement(label);

  useEffect(() => {
    if (!isPresented) return undefined;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    const timer = setTimeout(() => setIsVisible(false), DURATION_MS);
    return () => {
      clearTimeout(timer);
      notifyModalHide();
    };
  }, [isPresented]);

  return (
    <Modal
      visible={isPresented}
      transparent
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={onShow}
      onDismiss={onDismiss}
      onRequestClose={() => setIsVisible(false)}
    >
      <LinearGradient colors={colors.balanceGradient} style={styles.background}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint="Closes the celebration"
          onPress={() => setIsVisible(false)}
          style={[styles.content, isShort && width > height && styles.landscape]}
        >
          <View style={styles.illustration}>
            <Confetti />
            <View style={styles.disc}>
              <ItemGlyph icon={reward.icon} size={84} color="redemption" />
            </View>
          </View>
          <View style={styles.text}>
            <AppText
              variant="display"
              numberOfLines={3}
              adjustsFontSizeToFit
              color="onPrimary"
              align="center"
            >
              {reward.title}
            </AppText>
            <AppText variant="title" weight="medium" color="onPrimary" align="center">
              {headline}
            </AppText>
          </View>
        </Pressable>
      </LinearGradient>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  background: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  landscape: { flexDirection: 'row' },
  illustration: {
    flexShrink: 1,
    width: 320,
    height: 320,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 152,
    height: 152,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 10px ${colors.primaryOverlay}`,
  },
  text: { flexShrink: 1, maxWidth: '100%', gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
