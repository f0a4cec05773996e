import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { PressableScale } from '../../../components/common/PressableScale';
import { createStylesHook } from '../../../hooks/useTheme';
import { formatSignedPoints } from '../../../utils/points';

export function UnsettledChip({ net, onPress }) {
  const styles = useStyles();

  return (
    <PressableScale onPress={onPress} style={styles.touchTarget}>
      <View style={styles.chip}>
        <AppText
          variant="detail"
          weight="medium"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {formatSignedPoints(net)} to settle
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryOverlay,
  },
}));
