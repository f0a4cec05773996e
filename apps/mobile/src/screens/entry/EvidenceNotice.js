import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';

/** Explains why there is no photo or video to show. */
export function EvidenceNotice({ icon, ...props }) {
  return (
    <View style={styles.container}>
      <EmptyState isOnSurface illustration={<IconBadge name={icon} size={56} />} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.base },
});
