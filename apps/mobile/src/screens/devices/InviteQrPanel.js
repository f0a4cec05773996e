import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Panel } from '../../components/common/Panel';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { formatHoursAndMinutes } from '../../utils/durations';

const QR_SIZE = 222;
const COMPACT_QR_SIZE = 148;

export function InviteQrPanel({ url, remainingMinutes }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort } = useLayout();

  return (
    <Panel style={styles.panel}>
      <View accessible role="img" aria-label="Invite QR code" style={styles.quietZone}>
        <QRCode
          value={url}
          size={isShort ? COMPACT_QR_SIZE : QR_SIZE}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <View style={styles.expiry}>
        <Icon name="time-outline" size={16} color="textMuted" />
        <AppText variant="detail" color="textMuted" style={styles.expiryText}>
          Expires in {formatHoursAndMinutes(remainingMinutes)}
        </AppText>
      </View>
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    maxWidth: '100%',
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
  expiry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  expiryText: { flexShrink: 1 },
}));
