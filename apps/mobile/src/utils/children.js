/**
 * @param {{childIds: string[]}} item A card or reward. An empty `childIds` means every child.
 * @param {string} childId
 * @returns {boolean}
 */
export function isItemForChild({ childIds }, childId) {
  return childIds.length === 0 || childIds.includes(childId);
}

/**
 * @param {{name: string}} child
 * @returns {string} A name to show, also for the unnamed first child.
 */
export function getChildName(child) {
  return child.name || 'My child';
}
