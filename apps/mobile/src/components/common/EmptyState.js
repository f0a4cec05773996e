import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

/** An empty, error, locked or success state. `children` are the buttons for the next step. */
export function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconBadge name={icon} size={72} />}
      <View style={styles.text}>
        <AppText role="heading" variant="titleSmall" align="center">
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
    paddingHorizontal: spacing.xs,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
