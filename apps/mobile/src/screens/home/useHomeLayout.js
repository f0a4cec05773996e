import clamp from 'lodash/clamp';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';

const LOG_PANE = { widthRatio: 0.39, minWidth: 380, maxWidth: 480 };
const MIN_TILE_WIDTH = 104;
const MIN_LARGE_TILE_WIDTH = 148;
// Titles wrap, so a tile needs to grow less than its text.
const MAX_TILE_SCALE = 1.6;

function getLogPaneWidth(contentWidth) {
  const { widthRatio, minWidth, maxWidth } = LOG_PANE;
  return Math.round(clamp(contentWidth * widthRatio, minWidth, maxWidth));
}

function getColumnCount({ gridWidth, hasLargeTiles, fontScale }) {
  const minTileWidth = hasLargeTiles ? MIN_LARGE_TILE_WIDTH : MIN_TILE_WIDTH;
  const tileWidth = minTileWidth * clamp(fontScale, 1, MAX_TILE_SCALE);
  return Math.max(1, Math.floor((gridWidth + spacing.sm) / (tileWidth + spacing.sm)));
}

/**
 * @returns {{logPaneWidth: number, balancePanelWidth: number, hasLargeTiles: boolean,
 *   columnCount: number}} `logPaneWidth` includes the pane's padding, and is 0 on a phone.
 */
export function useHomeLayout() {
  const { width, gutter, fontScale, isTablet, isVeryShort } = useLayout();
  const insets = useSafeAreaInsets();
  const contentWidth = width - insets.left - insets.right;
  const logPaneWidth = isTablet ? getLogPaneWidth(contentWidth) : 0;
  const panePadding = gutter + (isTablet ? spacing.md : gutter);
  const gridWidth = contentWidth - logPaneWidth - panePadding;
  // A phone in landscape has two panes, but not the height for two rows of large tiles.
  const hasLargeTiles = isTablet && !isVeryShort;

  return {
    logPaneWidth,
    balancePanelWidth: (isTablet ? logPaneWidth : contentWidth) - panePadding,
    hasLargeTiles,
    columnCount: getColumnCount({ gridWidth, hasLargeTiles, fontScale }),
  };
}
