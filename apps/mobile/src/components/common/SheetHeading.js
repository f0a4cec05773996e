import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { TitleBlock } from './TitleBlock';

/** Large text leaves out the `illustration`, so that the message stays in view. */
export function SheetHeading({ illustration, title, message }) {
  const { hasLargeText } = useLayout();

  return (
    <View>
      {illustration && !hasLargeText && <View style={styles.illustration}>{illustration}</View>}
      <TitleBlock title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingBottom: spacing.md },
});
