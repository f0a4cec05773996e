import { isItemForChild } from './children';
import { formatCount } from './points';
import { isSameText } from './text';

/**
 * @typedef {import('./catalogItems').CatalogItem} CatalogItem
 * @typedef {object} StarterOffer
 * @property {CatalogItem} item The family's item with the same title, else the starter item.
 * @property {'new' | 'shareable' | 'added' | 'archived'} status 'shareable' means that only other
 *   children have the item.
 */

const findByTitle = (items, title) => items.find(item => isSameText(item.title, title));

function createOffer(starterItem, familyItems, childId) {
  const matches = familyItems.filter(item => isSameText(item.title, starterItem.title));
  const activeMatches = matches.filter(item => !item.archived);
  const childItem = activeMatches.find(item => isItemForChild(item, childId));

  if (childItem) return { item: childItem, status: 'added' };
  if (activeMatches.length > 0) return { item: activeMatches[0], status: 'shareable' };
  if (matches.length > 0) return { item: matches[0], status: 'archived' };
  return { item: starterItem, status: 'new' };
}

/**
 * @param {CatalogItem[]} starterItems
 * @param {CatalogItem[]} familyItems
 * @param {string | undefined} childId Undefined for a child who is not saved yet.
 * @returns {StarterOffer[]}
 */
export function createOffers(starterItems, familyItems, childId) {
  return starterItems.map(starterItem => createOffer(starterItem, familyItems, childId));
}

/**
 * @param {StarterOffer} offer
 * @returns {boolean} Whether the parent can tick `offer`.
 */
export function isOfferAvailable({ status }) {
  return status === 'new' || status === 'shareable';
}

/**
 * @param {StarterOffer[]} offers
 * @param {string[]} excludedTitles
 * @returns {StarterOffer[]} The available offers that the parent has not unticked.
 */
export function getAcceptedOffers(offers, excludedTitles) {
  return offers.filter(
    offer => isOfferAvailable(offer) && !excludedTitles.includes(offer.item.title)
  );
}

/**
 * @param {StarterOffer} offer
 * @param {{childId: string, hasSiblings: boolean}} recipient
 * @returns {Partial<CatalogItem>} The row to save. An only child's new items are for everyone.
 */
export function createOfferWrite({ item, status }, { childId, hasSiblings }) {
  if (status === 'shareable') return { id: item.id, childIds: [...item.childIds, childId] };
  return { ...item, childIds: hasSiblings ? [childId] : [] };
}

/**
 * A new child inherits every item that is for everyone. These writes keep the starter items of
 * other age groups with the children who already have them.
 *
 * @param {object} options
 * @param {CatalogItem[]} options.familyItems
 * @param {CatalogItem[]} options.allStarterItems The items of every pack.
 * @param {CatalogItem[]} options.packItems The items of the new child's pack.
 * @param {string[]} options.siblingIds
 * @returns {{id: string, childIds: string[]}[]}
 */
export function createAgeRestrictionWrites({
  familyItems,
  allStarterItems,
  packItems,
  siblingIds,
}) {
  return familyItems
    .filter(item => item.childIds.length === 0)
    .filter(({ title }) => findByTitle(allStarterItems, title) && !findByTitle(packItems, title))
    .map(({ id }) => ({ id, childIds: siblingIds }));
}

/**
 * @param {number} cardCount
 * @param {number} rewardCount
 * @returns {string} For example "9 cards and 1 reward"; empty when both counts are 0.
 */
export function formatItemCounts(cardCount, rewardCount) {
  return [
    cardCount > 0 && formatCount(cardCount, 'card'),
    rewardCount > 0 && formatCount(rewardCount, 'reward'),
  ]
    .filter(Boolean)
    .join(' and ');
}
