import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, sizes, spacing } from '../../styles';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { createStylesHook } from '../hooks/useTheme';
import { selectSelectableChildren, selectSelectedChild } from '../store/selectors/children';
import { getChildName } from '../utils/text';
import { ChildAvatar } from './ChildAvatar';
import { AppText } from './common/AppText';
import { PressableScale } from './common/PressableScale';

const PREVIOUS_OPTION_VISIBLE_WIDTH = 64;

/** Renders nothing unless this device can choose between two or more children. */
export function ChildSwitcher({ style }) {
  const styles = useStyles();
  const { preferences } = useServices();
  const scrollViewRef = useRef(null);
  const children = useAppStore(selectSelectableChildren);
  const selectedChild = useAppStore(selectSelectedChild);
  if (children.length < 2) return null;

  function selectChild(child) {
    Haptics.selectionAsync();
    preferences.update({ selectedChildId: child.id });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Child"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.row}
    >
      {children.map(child => (
        <ChildOption
          key={child.id}
          child={child}
          isSelected={child.id === selectedChild.id}
          scrollViewRef={scrollViewRef}
          onPress={() => selectChild(child)}
        />
      ))}
    </ScrollView>
  );
}

/** Scrolls itself into view while it is selected, also when another screen made the choice. */
function ChildOption({ child, isSelected, scrollViewRef, onPress }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [offsetX, setOffsetX] = useState(0);

  useEffect(() => {
    if (isSelected) {
      const x = Math.max(0, offsetX - PREVIOUS_OPTION_VISIBLE_WIDTH);
      scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }, [isMotionReduced, isSelected, offsetX, scrollViewRef]);

  return (
    <PressableScale
      role="radio"
      aria-label={getChildName(child)}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={event => setOffsetX(event.nativeEvent.layout.x)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ChildAvatar child={child} />
      <AppText
        variant="titleSmall"
        color={isSelected ? 'onInverse' : 'text'}
        numberOfLines={1}
        style={styles.name}
      >
        {getChildName(child)}
      </AppText>
    </PressableScale>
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
  name: { maxWidth: 140 },
  selected: { backgroundColor: colors.inverseSurface },
}));
