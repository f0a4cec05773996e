import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { PrimaryGradient } from '../../components/common/PrimaryGradient';
import { createStylesHook } from '../../hooks/useTheme';

/** Looks like a button; the whole row around it takes the press. */
export function RedeemTag({ isOnPrimary = false, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.tag, isOnPrimary && styles.onPrimary, style]}>
      {!isOnPrimary && <PrimaryGradient borderRadius={radii.button} />}
      <AppText
        variant="detail"
        weight="bold"
        maxFontSizeMultiplier={maxFontScales.control}
        color={isOnPrimary ? 'primary' : 'onPrimary'}
      >
        Redeem
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tag: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.base,
    borderRadius: radii.button,
  },
  onPrimary: { backgroundColor: colors.onPrimary },
}));
