import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { RepeatTapGuard } from '../../components/common/RepeatTapGuard';
import { ItemGlyph } from '../../components/ItemIcon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Confetti } from './Confetti';

const ILLUSTRATION_SIZE = 320;
const DISC_SIZE = 152;
const GLYPH_SIZE = 84;

const createSquareStyle = size => ({ width: size, height: size });

function getIllustrationScale({ isShort, isTablet, hasLargeText }) {
  if (isShort) return hasLargeText ? 0.7 : 1;
  return isTablet ? 1.5 : 1;
}

/** What a `Celebration` shows. The whole surface is its close button. */
export function CelebrationContent({ child, reward, onClose }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const layout = useLayout();
  const { width, height, isShort } = layout;
  const scale = getIllustrationScale(layout);
  const insets = useSafeAreaInsets();
  const headline = child.name ? `You earned it, ${child.name}!` : 'You earned it!';
  const label = `${headline} ${reward.title}`;
  useAnnouncement(label);

  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + spacing.xl,
    paddingLeft: insets.left,
  };

  return (
    <LinearGradient colors={colors.balanceGradient} style={styles.fill}>
      <RepeatTapGuard style={styles.fill}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint="Closes the celebration"
          onPress={onClose}
          onAccessibilityEscape={onClose}
          style={[styles.content, insetStyle, isShort && width > height && styles.landscape]}
        >
          <View style={[styles.illustration, createSquareStyle(ILLUSTRATION_SIZE * scale)]}>
            <Confetti scale={scale} />
            <View style={[styles.disc, createSquareStyle(DISC_SIZE * scale)]}>
              <ItemGlyph icon={reward.icon} size={GLYPH_SIZE * scale} color="redemption" />
            </View>
          </View>
          <View style={styles.text}>
            <AppText
              variant={isShort ? 'titleLarge' : 'display'}
              numberOfLines={3}
              adjustsFontSizeToFit
              color="onPrimary"
              align="center"
            >
              {reward.title}
            </AppText>
            <AppText
              variant="title"
              weight="medium"
              color="onPrimary"
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {headline}
            </AppText>
          </View>
        </Pressable>
      </RepeatTapGuard>
    </LinearGradient>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  landscape: { flexDirection: 'row' },
  illustration: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 10px ${colors.primaryOverlay}`,
  },
  text: { flexShrink: 1, maxWidth: '100%', gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
