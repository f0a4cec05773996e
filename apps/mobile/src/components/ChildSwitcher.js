import * as Haptics from 'expo-haptics';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../styles';
import { useAppStore } from '../hooks/useAppStore';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { createStylesHook } from '../hooks/useTheme';
import { selectSelectableChildren, selectSelectedChild } from '../store/selectors/children';
import { getChildName } from '../utils/children';
import { ChildAvatar } from './ChildAvatar';
import { AppText } from './common/AppText';
import { PressableScale } from './common/PressableScale';

const PILL_WIDTH_WITHOUT_NAME = 70;
const CHARACTER_WIDTH = 11;
const MAX_RESERVED_CHARACTER_COUNT = 9;
const MIN_TILE_WIDTH = 71;

function estimatePillWidth(child, fontScale) {
  const characterCount = Math.min(getChildName(child).length, MAX_RESERVED_CHARACTER_COUNT);
  const nameScale = Math.min(fontScale, maxFontScales.compact);
  return PILL_WIDTH_WITHOUT_NAME + characterCount * CHARACTER_WIDTH * nameScale;
}

/** Spreads the tiles evenly over the fewest rows. */
function getTileStyle(childCount, rowWidth) {
  const rowCount = Math.ceil(childCount / Math.floor(rowWidth / MIN_TILE_WIDTH));
  const columnCount = Math.ceil(childCount / rowCount);
  return { width: Math.floor((rowWidth + spacing.xs) / columnCount) - spacing.xs };
}

/**
 * Renders nothing unless this device can choose between two or more children. Every child stays on
 * screen: when the pills do not fit in one row, each name moves below its avatar.
 */
export function ChildSwitcher({ style }) {
  const styles = useStyles();
  const { preferences } = useServices();
  const { width, gutter, fontScale } = useLayout();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const children = useAppStore(selectSelectableChildren);
  const selectedChild = useAppStore(selectSelectedChild);
  if (children.length < 2) return null;

  const rowWidth = measuredWidth || width - 2 * gutter;
  const isStacked = sumBy(children, child => estimatePillWidth(child, fontScale)) > rowWidth;
  const tileStyle = getTileStyle(children.length, rowWidth);

  function selectChild(child) {
    Haptics.selectionAsync();
    preferences.update({ selectedChildId: child.id });
  }

  return (
    <View
      role="radiogroup"
      aria-label="Child"
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[styles.row, isStacked && styles.stackedRow, style]}
    >
      {children.map(child => (
        <ChildOption
          key={child.id}
          child={child}
          style={isStacked ? tileStyle : { flex: estimatePillWidth(child, fontScale) }}
          isStacked={isStacked}
          isSelected={child.id === selectedChild.id}
          onPress={() => selectChild(child)}
        />
      ))}
    </View>
  );
}

function ChildOption({ child, isStacked, isSelected, onPress, style }) {
  const styles = useStyles();

  return (
    <PressableScale
      role="radio"
      aria-label={getChildName(child)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        style,
        isStacked ? styles.tile : styles.pill,
        isSelected && styles.selected,
      ]}
    >
      <ChildAvatar child={child} size={isStacked ? 34 : 40} />
      <AppText
        variant={isStacked ? 'detail' : 'titleSmall'}
        weight="bold"
        color={isSelected ? 'onInverse' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.name}
      >
        {getChildName(child)}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  stackedRow: { flexWrap: 'wrap', gap: spacing.xs },
  option: { minHeight: sizes.control, alignItems: 'center', backgroundColor: colors.surface },
  pill: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  tile: { padding: spacing.xs, paddingTop: 6, borderRadius: radii.card },
  name: { flexShrink: 1 },
  selected: { backgroundColor: colors.inverseSurface },
}));
