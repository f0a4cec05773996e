import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { IconBadge } from './IconBadge';
import { SheetHeading } from './SheetHeading';

/** The heading above a screen's form. A short window leaves out the `icon` or `illustration`. */
export function ScreenIntro({ icon, illustration, title, message }) {
  const { isShort } = useLayout();
  const picture = icon ? <IconBadge name={icon} size={64} tint="surface" /> : illustration;

  return (
    <View style={styles.container}>
      <SheetHeading illustration={!isShort && picture} title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
