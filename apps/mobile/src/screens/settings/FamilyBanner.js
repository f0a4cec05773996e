import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { ChildJars } from '../../components/ChildJars';
import { AppText } from '../../components/common/AppText';
import { PrimaryGradient } from '../../components/common/PrimaryGradient';
import { useAppStore } from '../../hooks/useAppStore';
import { selectActiveChildren } from '../../store/selectors/children';
import { selectFamily } from '../../store/selectors/family';

export function FamilyBanner() {
  const familyName = useAppStore(state => selectFamily(state)?.name);
  const activeChildren = useAppStore(selectActiveChildren);

  return (
    <View style={styles.banner}>
      <PrimaryGradient borderRadius={radii.panel} />
      <View accessible style={styles.labels}>
        <AppText weight="medium" color="onPrimary">
          Your family
        </AppText>
        <AppText variant="display" color="onPrimary">
          {familyName}
        </AppText>
      </View>
      <ChildJars familyChildren={activeChildren} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  labels: { flex: 1 },
});
