import { maxFontScales } from '../../styles';
import { useLayout } from './useLayout';

/** @returns {number} The `maxFontSizeMultiplier` of a control or notice that spans the column. */
export function useControlFontScale() {
  const { isNarrow, isVeryShort } = useLayout();
  return isNarrow || isVeryShort ? maxFontScales.control : maxFontScales.wideControl;
}
