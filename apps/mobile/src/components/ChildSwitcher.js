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

const PILL_METRICS = { widthWithoutName: 70, characterWidth: 11 };
const TILE_METRICS = { widthWithoutName: 8, characterWidth: 8 };
const MAX_RESERVED_CHARACTER_COUNT = 9;
const MIN_TILE_WIDTH = 71;

function estimateOptionWidth(child, { widthWithoutName, characterWidth }, fontScale) {
  const characterCount = Math.min(getChildName(child).length, MAX_RESERVED_CHARACTER_COUNT);
  const nameScale = Math.min(fontScale, maxFontScales.compact);
  return widthWithoutName + characterCount * characterWidth * nameScale;
}

/** Spreads the tiles evenly over the fewest rows that fit the longest name. */
function getTileStyle(children, rowWidth, fontScale) {
  const tileWidths = children.map(child => estimateOptionWidth(child, TILE_METRICS, fontScale));
  const maxColumnCount = Math.floor(rowWidth / Math.max(MIN_TILE_WIDTH, ...tileWidths));
  const rowCount = Math.ceil(children.length / maxColumnCount);
  const columnCount = Math.ceil(children.length / rowCount);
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
  const estimatePillWidth = child => estimateOptionWidth(child, PILL_METRICS, fontScale);
  const isStacked = sumBy(children, estimatePillWidth) > rowWidth;
  const tileStyle = getTileStyle(children, rowWidth, fontScale);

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
          style={isStacked ? tileStyle : { flex: estimatePillWidth(child) }}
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
