import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { ExitNotice } from './ExitNotice';
import { WelcomeIllustration } from './WelcomeIllustration';

const ILLUSTRATION_HEIGHT_RATIO = 0.32;
const COMPACT_ILLUSTRATION_HEIGHT_RATIO = 0.22;
const ILLUSTRATION_WIDTH_RATIO = 0.7;

export function WelcomeScreen({ navigation }) {
  const { session } = useServices();
  const { width, height, isShort, isTablet, hasLargeText } = useLayout();
  const exitReason = useAppStore(state => state.exitReason);
  // The exit notice must not push the buttons off the screen.
  const isCompact = Boolean(exitReason) && (isShort || hasLargeText);
  const heightRatio = isCompact ? COMPACT_ILLUSTRATION_HEIGHT_RATIO : ILLUSTRATION_HEIGHT_RATIO;
  const illustrationSize = Math.round(
    Math.min(height * heightRatio, width * ILLUSTRATION_WIDTH_RATIO)
  );

  function openScreen(routeName) {
    navigation.navigate(routeName);
    session.clearExitReason();
  }

  return (
    <Screen>
      <View style={styles.column}>
        <View style={[styles.hero, !isTablet && styles.expanded]}>
          <WelcomeIllustration size={illustrationSize} />
          <View style={styles.text}>
            <AppText role="heading" variant="display" align="center">
              Kudojar
            </AppText>
            {!isCompact && (
              <AppText
                variant="titleSmall"
                weight="regular"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={maxFontScales.control}
              >
                {'Good habits add up.\nSave them for something great.'}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.actions}>
          {exitReason && <ExitNotice exitReason={exitReason} />}
          <Button label="Create family" onPress={() => openScreen('CreateFamily')} />
          <Button label="Join family" variant="secondary" onPress={() => openScreen('Join')} />
          <AppText
            variant="detail"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={maxFontScales.control}
          >
            No account. No ads. No tracking.
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  hero: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  expanded: { flexGrow: 1 },
  text: { gap: spacing.sm },
  actions: { gap: spacing.md },
});
