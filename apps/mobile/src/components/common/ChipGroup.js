import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { SectionLabel } from './SectionLabel';

/** A labelled, wrapping row of choices. */
export function ChipGroup({ label, role = 'radiogroup', children }) {
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <View role={role} aria-label={label} style={styles.row}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
