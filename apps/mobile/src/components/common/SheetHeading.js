import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';

/** Large text leaves out the `illustration`, so that the message stays in view. */
export function SheetHeading({ illustration, title, message }) {
  const { hasLargeText } = useLayout();

  return (
    <View style={styles.container}>
      {illustration && !hasLargeText && <View style={styles.illustration}>{illustration}</View>}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  illustration: { alignItems: 'center', paddingBottom: spacing.sm },
});
