import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { ChildAvatar } from '../../components/ChildAvatar';
import { AppText } from '../../components/common/AppText';
import { Jar } from '../../components/Jar';
import { createStylesHook } from '../../hooks/useTheme';

const MAX_JAR_COUNT = 3;

/** Every jar has the same fill, because siblings are never ranked. */
export function FamilyHeader({ familyChildren }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.jars}>
        {familyChildren.slice(0, MAX_JAR_COUNT).map(child => (
          <View key={child.id}>
            <Jar width={68} fillRatio={0.5} />
            <View style={styles.avatar}>
              <ChildAvatar child={child} size={32} />
            </View>
          </View>
        ))}
      </View>
      <AppText color="textMuted" align="center">
        Each child has a jar of their own.{'\n'}One settlement covers everyone.
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { gap: spacing.base, paddingVertical: spacing.sm },
  jars: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  avatar: {
    position: 'absolute',
    right: -spacing.base,
    bottom: -spacing.xs,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
