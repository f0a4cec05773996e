import { useLayout } from '../../hooks/useLayout';

const NARROW_PHONE_WIDTH = 360;

/** @returns {number} How many touch targets fit in a row of the icon picker. */
export function useIconColumnCount() {
  const { width, isTablet } = useLayout();
  if (isTablet) return 9;
  return width < NARROW_PHONE_WIDTH ? 6 : 7;
}
