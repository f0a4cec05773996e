import { View } from 'react-native';

import { radii, spacing } from '../../styles';
import { createStylesHook } from '../hooks/useTheme';
import { PrimaryGradient } from './common/PrimaryGradient';
import { TitleBlock } from './common/TitleBlock';

const CIRCLE_SIZE = 248;

/** Fills the side pane of a `Screen`: `children` on an amber circle, above a caption. */
export function SidePanel({ title, message, children }) {
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.circle}>
          <PrimaryGradient borderRadius={CIRCLE_SIZE / 2} />
        </View>
        <View>{children}</View>
      </View>
      <TitleBlock title={title} message={message} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceDimmed,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  illustration: { minHeight: CIRCLE_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', width: CIRCLE_SIZE, height: CIRCLE_SIZE },
}));
