import { useLayout } from '../../hooks/useLayout';

/** @returns {number} How many touch targets fit in a row of the icon picker. */
export function useIconColumnCount() {
  const { isTablet, isNarrow } = useLayout();
  if (isTablet) return 9;
  return isNarrow ? 6 : 7;
}
