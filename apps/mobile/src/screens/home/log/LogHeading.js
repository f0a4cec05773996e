import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';

export function LogHeading({ hasEntries, onSettle }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="titleSmall">
        {"Today's Log"}
      </AppText>
      <Button
        isCompact
        label="Balance Settlement"
        icon="checkmark-done"
        variant={hasEntries ? 'primary' : 'secondary'}
        onPress={onSettle}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.base,
    paddingBottom: spacing.md,
  },
  button: { flexShrink: 1 },
});
