import { StyleSheet, View } from 'react-native';

import { entryKindColors, maxFontScales, radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useTheme } from '../../../hooks/useTheme';

/** "×2" without a daily limit, "2/3" with one, and a check mark for a completed deposit card. */
export function DailyCountBadge({ card, dailyCount, isAtLimit }) {
  const { colors } = useTheme();
  const backgroundColor = colors[entryKindColors[card.kind].color];

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {isAtLimit && card.kind === 'deposit' ? (
        <Icon name="checkmark-sharp" size={16} color="surface" />
      ) : (
        <AppText
          variant="caption"
          weight="bold"
          color="surface"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {card.dailyLimit ? `${dailyCount}/${card.dailyLimit}` : `×${dailyCount}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.xs,
    minWidth: 26,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
