import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { ChildJars } from '../../components/ChildJars';
import { TitleBlock } from '../../components/common/TitleBlock';
import { SidePanel } from '../../components/SidePanel';
import { useLayout } from '../../hooks/useLayout';

const CAPTION = { title: 'A jar for each child', message: 'One settlement covers everyone.' };

export function FamilyHeader({ familyChildren }) {
  const { isWide, isShort, hasLargeText } = useLayout();

  if (isWide) {
    return (
      <SidePanel {...CAPTION}>
        <ChildJars familyChildren={familyChildren} isInSidePanel />
      </SidePanel>
    );
  }
  // Without room, the header would push the children out of view.
  if (isShort && hasLargeText) return null;

  return (
    <View style={styles.header}>
      <ChildJars familyChildren={familyChildren} />
      <TitleBlock {...CAPTION} titleVariant="titleSmall" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.base, paddingVertical: spacing.sm },
});
