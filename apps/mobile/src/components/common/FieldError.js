import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="fee" />
      <AppText role="alert" variant="detail" color="fee" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { flexShrink: 1 },
});
