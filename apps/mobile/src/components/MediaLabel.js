import { View } from 'react-native';

import { maxFontScales, radii, spacing } from '../../styles';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './common/AppText';

/** One line of text that stays legible over any picture. */
export function MediaLabel({ leading, ...textProps }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {leading}
      <AppText
        weight="bold"
        color="onMedia"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.text}
        {...textProps}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
  text: { flexShrink: 1 },
}));
