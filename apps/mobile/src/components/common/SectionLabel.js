import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from './AppText';

/** The small heading above a group of rows, tiles or choices. */
export function SectionLabel({ style, ...props }) {
  return (
    <AppText
      role="heading"
      variant="detail"
      weight="medium"
      color="textMuted"
      style={[styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
