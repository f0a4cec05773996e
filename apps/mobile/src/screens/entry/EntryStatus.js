import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { getCorrectionWording } from '../../utils/correctionWording';

const STATUSES = {
  today: { label: 'Not settled yet', icon: 'time-outline' },
  settled: { label: 'Settled', icon: 'checkmark-done' },
};

export function EntryStatus({ entry }) {
  const { hasLargeText } = useLayout();
  const isCorrected = useAppStore(state => entry.id in state.data.correctionIds);
  const { label, icon } = isCorrected
    ? { label: getCorrectionWording(entry).outcome, icon: 'arrow-undo' }
    : STATUSES[entry.status];

  return (
    <View style={styles.container}>
      <Icon name={icon} size={hasLargeText ? 24 : 16} color="text" />
      <AppText variant="detail" weight="medium">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
