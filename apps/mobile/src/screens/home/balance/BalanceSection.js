import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { ChildSwitcher } from '../../../components/ChildSwitcher';
import { BalancePanel } from './BalancePanel';

export function BalanceSection({ child, onSettle, onLayout }) {
  return (
    <View onLayout={onLayout} style={styles.section}>
      <ChildSwitcher />
      {/* The key stops a change of child from animating like a settlement. */}
      <BalancePanel key={child.id} child={child} onSettle={onSettle} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.xs },
});
