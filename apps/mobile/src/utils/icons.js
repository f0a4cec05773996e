const BUILT_IN_ICON_PREFIX = 'icon:';

/**
 * @param {string} name An Ionicons name.
 * @returns {string} The value to store as a card's, reward's or child's `icon`.
 */
export function createIconKey(name) {
  return `${BUILT_IN_ICON_PREFIX}${name}`;
}

/**
 * @param {string} icon An emoji or the result of `createIconKey`.
 * @returns {string | null} The Ionicons name, or null for an emoji.
 */
export function parseIconKey(icon) {
  return icon.startsWith(BUILT_IN_ICON_PREFIX) ? icon.slice(BUILT_IN_ICON_PREFIX.length) : null;
}
