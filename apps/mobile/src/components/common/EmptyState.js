import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { IconBadge } from './IconBadge';
import { TitleBlock } from './TitleBlock';

/**
 * An empty, error, locked or success state. `children` are the buttons for the next step.
 * `isOnSurface` is for one inside a panel or a sheet. Large text in a short window leaves out the
 * `icon` or `illustration`, so that the next step stays in view.
 */
export function EmptyState({ icon, illustration, title, message, isOnSurface = false, children }) {
  const { hasLargeText, isShort } = useLayout();
  const isPictureHidden = hasLargeText && isShort;
  const picture = illustration ?? (
    <IconBadge name={icon} size={72} tint={isOnSurface ? 'primaryTint' : 'surface'} />
  );

  return (
    <View style={styles.container}>
      {!isPictureHidden && picture}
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
