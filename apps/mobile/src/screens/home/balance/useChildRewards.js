import { useAppStore } from '../../../hooks/useAppStore';
import { selectActiveRewards } from '../../../store/selectors/catalog';
import { isItemForChild } from '../../../utils/children';

/**
 * @param {string} childId Any child, not only the selected one.
 * @returns {object[]} The active rewards that apply to that child.
 */
export function useChildRewards(childId) {
  return useAppStore(selectActiveRewards).filter(reward => isItemForChild(reward, childId));
}
