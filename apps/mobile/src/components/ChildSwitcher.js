import * as Haptics from 'expo-haptics';
import { ScrollView } from 'react-native';

import { radii, sizes, spacing } from '../../styles';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { createStylesHook } from '../hooks/useTheme';
import { useToast } from '../hooks/useToast';
import { selectSelectableChildren, selectSelectedChild } from '../store/selectors/children';
import { getChildName } from '../utils/text';
import { ChildAvatar } from './ChildAvatar';
import { AppText } from './common/AppText';
import { PressableScale } from './common/PressableScale';

/** Renders nothing unless this device can choose between two or more children. */
export function ChildSwitcher({ style }) {
  const styles = useStyles();
  const { preferences } = useServices();
  const { showErrorToast } = useToast();
  const children = useAppStore(selectSelectableChildren);
  const selectedChild = useAppStore(selectSelectedChild);
  if (children.length < 2) return null;

  function selectChild(child) {
    Haptics.selectionAsync();
    preferences.update({ selectedChildId: child.id }).catch(showErrorToast);
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Child"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, style]}
      contentContainerStyle={styles.row}
    >
      {children.map(child => {
        const isSelected = child.id === selectedChild.id;
        return (
          <PressableScale
            key={child.id}
            role="radio"
            aria-label={getChildName(child)}
            aria-checked={isSelected}
            onPress={() => selectChild(child)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <ChildAvatar child={child} />
            <AppText variant="titleSmall" color={isSelected ? 'onInverse' : 'text'}>
              {getChildName(child)}
            </AppText>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface },
}));
