import { View } from 'react-native';

import { entryKindColors, radii, spacing } from '../../../styles';
import { Icon } from '../../components/common/Icon';
import { PrimaryGradient } from '../../components/common/PrimaryGradient';
import { ItemGlyph } from '../../components/ItemIcon';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

/** Two instant prints with the card's icon on the upper one, and `badgeIcon` at its corner. */
export function SnapshotIllustration({ card, badgeIcon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useLayout().isShort ? 88 : 168;
  const { color, tint } = entryKindColors[card.kind];
  const pictureStyle = [styles.picture, { width: size, height: size }];
  const printStyle = [styles.print, { padding: size / 14, paddingBottom: size / 5 }];
  const badgeSize = size * 0.4;

  return (
    <View aria-hidden style={styles.container}>
      <View style={[printStyle, styles.lowerPrint]}>
        <View style={[pictureStyle, { backgroundColor: colors.primaryTint }]} />
      </View>
      <View style={[printStyle, styles.upperPrint]}>
        <View style={[pictureStyle, { backgroundColor: colors[tint] }]}>
          <ItemGlyph icon={card.icon} size={size / 2} color={color} />
        </View>
      </View>
      <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
        <PrimaryGradient borderRadius={radii.pill} />
        <Icon name={badgeIcon} size={badgeSize / 2} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { marginBottom: spacing.md },
  print: {
    borderRadius: radii.field,
    backgroundColor: colors.onMedia,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  lowerPrint: { position: 'absolute', transform: [{ translateX: 14 }, { rotate: '9deg' }] },
  upperPrint: { transform: [{ translateX: -6 }, { rotate: '-5deg' }] },
  picture: { alignItems: 'center', justifyContent: 'center', borderRadius: spacing.sm },
  badge: {
    position: 'absolute',
    right: -spacing.lg,
    bottom: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
