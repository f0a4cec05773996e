import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../styles';
import { useLayout } from './useLayout';

/**
 * Padding, unlike `maxWidth`, keeps the full width of a scroll view responsive to touch.
 *
 * @returns {{paddingHorizontal: number}} Gutters on a phone, and a centred column on a tablet.
 */
export function useColumnStyle() {
  const { width, gutter } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const margin = (width - left - right - sizes.contentMaxWidth) / 2;
  return { paddingHorizontal: Math.max(gutter, margin) };
}
