import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { IconBadge } from './IconBadge';
import { TitleBlock } from './TitleBlock';

/**
 * An empty, error, locked or success state. `children` are the buttons for the next step.
 * `isOnSurface` is for one inside a panel or a sheet.
 */
export function EmptyState({ icon, illustration, title, message, isOnSurface = false, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? (
        <IconBadge name={icon} size={72} tint={isOnSurface ? 'primaryTint' : 'surface'} />
      )}
      <TitleBlock
        title={title}
        titleVariant={isOnSurface ? 'titleSmall' : 'title'}
        message={message}
        style={styles.text}
      />
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.base,
    paddingVertical: spacing.md,
  },
  text: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
