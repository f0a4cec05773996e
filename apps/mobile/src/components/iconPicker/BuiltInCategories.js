import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { SectionLabel } from '../common/SectionLabel';
import { IconGrid } from './IconGrid';

/** Shows all `sections` in one list, since each has only a few rows. */
export function BuiltInCategories({ sections, ...gridProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {sections.map(({ title, options }) => (
        <View key={title}>
          <SectionLabel style={styles.heading}>{title}</SectionLabel>
          <IconGrid label={title} options={options} {...gridProps} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  heading: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
