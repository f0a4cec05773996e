/**
 * @param {{childIds: string[]}} item A card or reward. An empty `childIds` means every child.
 * @param {string} childId
 * @returns {boolean}
 */
export function isItemForChild({ childIds }, childId) {
  return childIds.length === 0 || childIds.includes(childId);
}
