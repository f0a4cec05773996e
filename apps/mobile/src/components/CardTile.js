import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { entryKindColors, maxFontScales, radii, spacing } from '../../styles';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { getSignedPoints } from '../utils/points';
import { AppText } from './common/AppText';
import { ItemGlyph } from './ItemIcon';
import { PointsText } from './PointsText';

/**
 * The face of a card, without press handling. `card` needs `title`, `kind`, `points` and `icon`.
 * `isInactive` flattens it, as if it had stayed pressed.
 */
export function CardTile({ card, isLarge = false, isInactive = false, style }) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { color, tint, edge } = entryKindColors[card.kind];

  return (
    <View style={[styles.edge, { backgroundColor: colors[isInactive ? tint : edge] }, style]}>
      <LinearGradient
        colors={[colors[isInactive ? tint : 'surface'], colors[tint]]}
        start={[0.3, 0]}
        end={[0.6, 1]}
        style={[styles.face, isLarge && styles.largeFace, hasLargeText && styles.largeTextFace]}
      >
        <View style={styles.topRow}>
          <ItemGlyph icon={card.icon} size={isLarge || hasLargeText ? 44 : 30} color={color} />
          <PointsText
            points={getSignedPoints(card)}
            kind={card.kind}
            variant={isLarge ? 'title' : 'titleSmall'}
            weight="black"
            maxFontSizeMultiplier={maxFontScales.control}
          />
        </View>
        <AppText
          variant={isLarge ? 'body' : 'detail'}
          weight="medium"
          color={isInactive ? color : 'text'}
          numberOfLines={3}
        >
          {card.title}
        </AppText>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { paddingBottom: 3, borderRadius: radii.card },
  face: {
    flexGrow: 1,
    minHeight: 96,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  largeFace: {
    minHeight: 128,
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  largeTextFace: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  topRow: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
