import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from './AppText';

/** A centred heading above an optional `message`. */
export function TitleBlock({ title, titleVariant = 'title', message, style }) {
  return (
    <View style={[styles.container, style]}>
      <AppText role="heading" variant={titleVariant} align="center">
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
  container: { alignSelf: 'stretch', gap: spacing.xs },
});
