import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { useOpenParentScreen } from '../../../hooks/useOpenParentScreen';

const LARGE_LABEL_PROPS = { variant: 'titleSmall', weight: 'bold', color: 'text' };

export function CardSectionHeading({ title, isLarge, hasAddPointsLink }) {
  return (
    <View style={styles.row}>
      <SectionLabel
        maxFontSizeMultiplier={maxFontScales.control}
        style={[styles.title, isLarge && styles.largeTitle]}
        {...(isLarge && LARGE_LABEL_PROPS)}
      >
        {title}
      </SectionLabel>
      {hasAddPointsLink && <AddPointsLink />}
    </View>
  );
}

function AddPointsLink() {
  const openParentScreen = useOpenParentScreen();

  return (
    <PressableScale
      aria-label="Add points"
      onPress={() => openParentScreen('AddPoints', 'to add points')}
      style={styles.link}
    >
      <Icon name="add-circle-outline" size={18} color="link" />
      <AppText
        variant="detail"
        weight="medium"
        color="link"
        maxFontSizeMultiplier={maxFontScales.control}
      >
        Add points
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.xs },
  largeTitle: { paddingHorizontal: 0 },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
