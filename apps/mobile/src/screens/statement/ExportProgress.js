import { ActivityIndicator, View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { ProgressBar } from '../../components/common/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

const MESSAGE = 'Preparing your statement…';

/**
 * Floats above the tab bar. It is not a sheet, because iOS cannot open the share sheet while a
 * modal closes. The native spinner keeps turning while SheetJS occupies the JavaScript thread.
 */
export function ExportProgress({ progress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(MESSAGE);

  return (
    <View style={styles.frame}>
      <View style={styles.panel}>
        <ActivityIndicator color={colors.inverseLink} />
        <View style={styles.details}>
          <AppText weight="medium" color="onInverse" maxFontSizeMultiplier={maxFontScales.control}>
            {MESSAGE}
          </AppText>
          <ProgressBar
            label="Export progress"
            progress={progress}
            color="inverseLink"
            trackColor="textMuted"
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    position: 'absolute',
    left: spacing.base,
    right: spacing.base,
    bottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.base,
    padding: spacing.base,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  details: { flex: 1, gap: spacing.sm },
}));
