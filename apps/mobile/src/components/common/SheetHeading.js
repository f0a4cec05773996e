import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from './AppText';

export function SheetHeading({ illustration, title, message }) {
  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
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
