import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function StackHeader({ title, action }) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" size={24} onPress={() => navigation.goBack()} />
      <AppText
        role="heading"
        variant="titleSmall"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
