import { View } from 'react-native';

import { radii, spacing } from '../../styles';
import { createStylesHook } from '../hooks/useTheme';
import { ChildAvatar } from './ChildAvatar';
import { Jar } from './Jar';

const MAX_JAR_COUNT = 3;
const JAR_WIDTH = 68;
// By jar count, so that the row fills the circle of a `SidePanel`.
const SIDE_PANEL_JAR_WIDTHS = { 1: 116, 2: 84, 3: 52 };

/** An illustration. Every jar has the same fill, because siblings are never ranked. */
export function ChildJars({ familyChildren, isInSidePanel = false }) {
  const styles = useStyles();
  const shownChildren = familyChildren.slice(0, MAX_JAR_COUNT);
  const jarWidth = isInSidePanel ? SIDE_PANEL_JAR_WIDTHS[shownChildren.length] : JAR_WIDTH;

  return (
    <View aria-hidden style={styles.jars}>
      {shownChildren.map(child => (
        <View key={child.id}>
          <Jar width={jarWidth} fillRatio={0.5} />
          <View style={styles.avatar}>
            <ChildAvatar child={child} size={jarWidth / 2} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  jars: { flexDirection: 'row', justifyContent: 'center', gap: spacing.base },
  avatar: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
