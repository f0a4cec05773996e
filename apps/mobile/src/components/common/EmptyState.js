import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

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
      <View style={styles.text}>
        <AppText role="heading" variant={isOnSurface ? 'titleSmall' : 'title'} align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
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
  text: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
