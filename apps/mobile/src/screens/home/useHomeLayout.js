import clamp from 'lodash/clamp';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';

const LOG_PANE = { widthRatio: 0.39, minWidth: 380, maxWidth: 480 };
const MIN_TILE_WIDTH = { phone: 104, tablet: 148 };
// Titles wrap, so a tile needs to grow less than its text.
const MAX_TILE_SCALE = 1.6;

/**
 * @returns {{isTablet: boolean, logPaneWidth: number, balancePanelWidth: number,
 *   columnCount: number}} `logPaneWidth` includes the pane's gutters, and is 0 on a phone.
 */
export function useHomeLayout() {
  const { width: windowWidth, gutter, fontScale, isTablet } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const width = windowWidth - left - right;
  const { widthRatio, minWidth, maxWidth } = LOG_PANE;
  const logPaneWidth = isTablet ? Math.round(clamp(width * widthRatio, minWidth, maxWidth)) : 0;
  const balancePanelWidth = isTablet ? logPaneWidth - gutter - spacing.md : width - 2 * gutter;
  const gridWidth = width - logPaneWidth - 2 * gutter;
  const tileWidth =
    MIN_TILE_WIDTH[isTablet ? 'tablet' : 'phone'] * clamp(fontScale, 1, MAX_TILE_SCALE);
  const columnCount = Math.max(1, Math.floor((gridWidth + spacing.sm) / (tileWidth + spacing.sm)));

  return { isTablet, logPaneWidth, balancePanelWidth, columnCount };
}
