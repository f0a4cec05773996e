import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../styles';
import { Coin } from '../../components/Coin';
import { AppText } from '../../components/common/AppText';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount, formatNumber } from '../../utils/points';

export function BalanceChip({ balance }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const label = formatCount(balance, 'point');

  return (
    <View accessible role="group" aria-label={`${label} saved`} style={styles.chip}>
      <Coin size={22} />
      <AppText variant="detail" weight="bold" maxFontSizeMultiplier={maxFontScales.compact}>
        {hasLargeText ? formatNumber(balance) : label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.base,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
