import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { IconBadge } from '../../components/common/IconBadge';
import { Panel } from '../../components/common/Panel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useControlFontScale } from '../../hooks/useControlFontScale';
import { useLayout } from '../../hooks/useLayout';
import { getErrorMessage } from '../../utils/errorMessages';

/** Explains why this device is no longer in its family. `exitReason` is an error code. */
export function ExitNotice({ exitReason }) {
  const { hasLargeText } = useLayout();
  const maxFontScale = useControlFontScale();
  const message = getErrorMessage({ code: exitReason });
  useAnnouncement(message);

  return (
    <Panel accessible style={styles.notice}>
      {!hasLargeText && <IconBadge name="log-out" />}
      <View style={styles.text}>
        <AppText weight="medium" maxFontSizeMultiplier={maxFontScale}>
          {message}
        </AppText>
        <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={maxFontScale}>
          To come back, ask a parent for a new invite.
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  text: { flex: 1 },
});
