import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useLayout } from '../../../hooks/useLayout';

export function LogHeading({ hasEntries, onSettle }) {
  const { hasLargeText } = useLayout();

  return (
    <View style={[styles.heading, !hasLargeText && styles.row]}>
      <AppText role="heading" variant="titleSmall">
        {"Today's Log"}
      </AppText>
      <Button
        isCompact
        label="Balance Settlement"
        icon="checkmark-done"
        variant={hasEntries ? 'primary' : 'secondary'}
        onPress={onSettle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.base, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
