import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconBadge } from '../../components/common/IconBadge';
import { Panel } from '../../components/common/Panel';
import { Screen } from '../../components/common/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../utils/errorMessages';
import { WelcomeIllustration } from './WelcomeIllustration';

const ILLUSTRATION_HEIGHT_RATIO = 0.32;
const ILLUSTRATION_WIDTH_RATIO = 0.7;

export function WelcomeScreen({ navigation }) {
  const { session } = useServices();
  const { width, height, isShort, isTablet } = useLayout();
  const exitReason = useAppStore(state => state.exitReason);
  const hasIllustration = !(exitReason && isShort);
  const size = Math.min(height * ILLUSTRATION_HEIGHT_RATIO, width * ILLUSTRATION_WIDTH_RATIO);

  function openScreen(routeName) {
    navigation.navigate(routeName);
    session.clearExitReason();
  }

  return (
    <Screen>
      <View style={styles.column}>
        <View style={[styles.hero, !isTablet && styles.expanded]}>
          {hasIllustration && <WelcomeIllustration size={size} />}
          <View style={styles.text}>
            <AppText role="heading" variant="display" align="center">
              Kudojar
            </AppText>
            <AppText variant="titleSmall" weight="regular" color="textMuted" align="center">
              {'Good habits add up.\nSave them for something great.'}
            </AppText>
          </View>
        </View>
        <View style={styles.actions}>
          {exitReason && <ExitNotice exitReason={exitReason} />}
          <Button label="Create family" onPress={() => openScreen('CreateFamily')} />
          <Button label="Join family" variant="secondary" onPress={() => openScreen('Join')} />
          <AppText variant="detail" color="textMuted" align="center">
            No account. No ads. No tracking.
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

function ExitNotice({ exitReason }) {
  const message = getErrorMessage({ code: exitReason });
  useAnnouncement(message);

  return (
    <Panel accessible style={styles.notice}>
      <IconBadge name="log-out" />
      <View style={styles.noticeText}>
        <AppText weight="medium">{message}</AppText>
        <AppText variant="detail" color="textMuted">
          To come back, ask a parent for a new invite.
        </AppText>
      </View>
    </Panel>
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
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  noticeText: { flex: 1 },
});
