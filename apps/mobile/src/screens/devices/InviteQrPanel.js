import clamp from 'lodash/clamp';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { maxFontScales, radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Panel } from '../../components/common/Panel';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { formatHoursAndMinutes } from '../../utils/durations';

const MIN_QR_SIZE = 148;
const MAX_QR_SIZE = 320;
const QR_WIDTH_RATIO = 0.6;
const QR_HEIGHT_RATIO = 0.27;

export function InviteQrPanel({ url, remainingMinutes }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useLayout();
  const availableSize = Math.min(width * QR_WIDTH_RATIO, height * QR_HEIGHT_RATIO);
  const qrSize = clamp(Math.round(availableSize), MIN_QR_SIZE, MAX_QR_SIZE);

  return (
    <Panel style={styles.panel}>
      <View accessible role="img" aria-label="Invite QR code" style={styles.quietZone}>
        <QRCode
          value={url}
          size={qrSize}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <View style={[styles.caption, { width: qrSize + spacing.xl }]}>
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.link}
        >
          {url}
        </AppText>
        <View style={styles.expiry}>
          <Icon name="time-outline" size={16} color="textMuted" />
          <AppText
            variant="detail"
            weight="medium"
            color="textMuted"
            maxFontSizeMultiplier={maxFontScales.control}
            style={styles.expiryText}
          >
            Expires in {formatHoursAndMinutes(remainingMinutes)}
          </AppText>
        </View>
      </View>
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    alignSelf: 'center',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.panel,
  },
  quietZone: {
    padding: spacing.lg,
    borderRadius: radii.panel - spacing.sm,
    backgroundColor: colors.qrBackground,
  },
  caption: { gap: spacing.xs, paddingVertical: spacing.sm },
  link: { paddingHorizontal: spacing.md },
  expiry: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  expiryText: { flexShrink: 1 },
}));
