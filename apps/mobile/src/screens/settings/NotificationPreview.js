import { StyleSheet, View } from 'react-native';

import { maxFontScales, radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { Panel } from '../../components/common/Panel';
import { PrimaryGradient } from '../../components/common/PrimaryGradient';
import { Jar } from '../../components/Jar';

export function NotificationPreview({ title, body }) {
  return (
    <View style={styles.frame}>
      <PrimaryGradient borderRadius={radii.panel} />
      <View style={styles.heading}>
        <Icon name="moon" color="onPrimary" />
        <AppText
          maxFontSizeMultiplier={maxFontScales.compact}
          role="heading"
          variant="titleSmall"
          color="onPrimary"
          style={styles.text}
        >
          A nudge to settle the day
        </AppText>
      </View>
      <Panel accessible aria-label={`Example: ${title}. ${body}`} style={styles.notification}>
        <IconBadge size={44}>
          <Jar width={24} fillRatio={0.8} />
        </IconBadge>
        <View style={styles.text}>
          <AppText maxFontSizeMultiplier={maxFontScales.compact} weight="bold">
            {title}
          </AppText>
          <AppText maxFontSizeMultiplier={maxFontScales.compact} variant="detail" color="textMuted">
            {body}
          </AppText>
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md, padding: spacing.base },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
