import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durations, radii, sizes, spacing } from '../../../../styles';
import { ChildAvatar } from '../../../components/ChildAvatar';
import { Coin } from '../../../components/Coin';
import { AppText } from '../../../components/common/AppText';
import { PressableScale } from '../../../components/common/PressableScale';
import { PrimaryGradient } from '../../../components/common/PrimaryGradient';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectHasSiblings } from '../../../store/selectors/children';
import { formatCount, formatNumber } from '../../../utils/points';

/** Replaces the balance panel once it has scrolled away. The avatar shows the selected child. */
export function HeaderBalance({ child, onPress }) {
  const hasSiblings = useAppStore(selectHasSiblings);

  return (
    <Animated.View entering={FadeInDown.duration(durations.medium)}>
      <PressableScale
        aria-label={`Show the jar, ${formatCount(child.balance, 'point')}`}
        onPress={onPress}
        style={styles.chip}
      >
        <PrimaryGradient borderRadius={radii.pill} />
        <View>{hasSiblings ? <ChildAvatar child={child} size={30} /> : <Coin size={26} />}</View>
        <AppText variant="titleSmall" weight="black" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {formatNumber(child.balance)}
        </AppText>
      </PressableScale>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: 14,
  },
});
