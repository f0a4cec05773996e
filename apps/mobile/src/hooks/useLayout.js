import { useWindowDimensions } from 'react-native';

import { sizes } from '../../styles';

const LARGE_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;
const WIDE_WINDOW_WIDTH = 1000;
const SHORT_WINDOW_HEIGHT = 720;
// A phone in landscape or split screen, where only one field fits above the keyboard.
const VERY_SHORT_WINDOW_HEIGHT = 480;

/**
 * @returns {{width: number, height: number, fontScale: number, isTablet: boolean,
 *   isNarrow: boolean, isWide: boolean, isShort: boolean, isVeryShort: boolean,
 *   hasLargeText: boolean, gutter: number}}
 */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= sizes.tabletMinWidth;

  return {
    width,
    height,
    fontScale,
    isTablet,
    isNarrow: width < NARROW_WINDOW_WIDTH,
    isWide: width >= WIDE_WINDOW_WIDTH,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isVeryShort: height < VERY_SHORT_WINDOW_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    gutter: isTablet ? sizes.tabletGutter : sizes.phoneGutter,
  };
}
