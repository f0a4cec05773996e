import { View } from 'react-native';

import { maxFontScales, radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { createStylesHook } from '../../../hooks/useTheme';
import { getChildName } from '../../../utils/children';
import { formatCount, formatNumber, formatSignedPoints } from '../../../utils/points';
import { SavingsJar } from '../balance/SavingsJar';

/** `child` is the row from before the settlement; the balance counts on from there by `net`. */
export function SettledBalance({ child, net, hasName, isLarge }) {
  const styles = useStyles();
  const balance = child.balance + net;
  const displayedBalance = useAnimatedNumber(balance, child.balance);
  const title = hasName ? getChildName(child) : 'New balance';

  return (
    <View
      accessible
      aria-label={`${title}: ${formatCount(balance, 'point')}`}
      style={styles.column}
    >
      <SavingsJar child={child} balance={balance} width={isLarge ? 96 : 60} />
      <AppText
        variant="detail"
        maxFontSizeMultiplier={maxFontScales.control}
        weight="medium"
        color="onPrimary"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant={isLarge ? 'display' : 'title'} weight="black" color="onPrimary">
        {formatNumber(displayedBalance)}
      </AppText>
      <View style={styles.net}>
        <AppText
          variant="detail"
          maxFontSizeMultiplier={maxFontScales.control}
          weight="bold"
          color="onPrimary"
        >
          {formatSignedPoints(net)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  column: { minWidth: 72, maxWidth: '100%', alignItems: 'center' },
  title: { paddingTop: spacing.sm },
  net: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryOverlay,
  },
}));
