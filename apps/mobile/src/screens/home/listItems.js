/**
 * @typedef {object} ListItem One row of a list that mixes several components.
 * @property {string} type Rows of one type are recycled into each other.
 * @property {string} [id] Required when a list holds several rows of `type`.
 * @property {import('react').ComponentType} Component
 * @property {object} [props]
 */

/** FlashList props for an array of `ListItem`. A row renders again only when its item changes. */
export const LIST_ITEM_PROPS = {
  renderItem: ({ item: { Component, props } }) => <Component {...props} />,
  keyExtractor: ({ type, id = '' }) => `${type}:${id}`,
  getItemType: item => item.type,
};
