import { getChildName } from './children';
import { normalizeText } from './text';
import { formatWeekdays } from './weekdays';

/**
 * @typedef {import('../services/api/schema').components['schemas']} Schemas
 * @typedef {Schemas['Card'] | Schemas['Reward']} CatalogItem
 */

const SECTION_TITLES = { deposit: 'Deposits', fee: 'Fees', redemption: 'To save for' };
const DAILY_LIMIT_NAMES = { 1: 'Once a day', 2: 'Twice a day' };

/**
 * @param {CatalogItem} item
 * @returns {'deposit' | 'fee' | 'redemption'} The kind of the entries that `item` produces.
 */
export function getItemKind(item) {
  return item.kind ?? 'redemption';
}

/**
 * @param {CatalogItem[]} items
 * @returns {{title: string, items: CatalogItem[]}[]} One section for each kind in `items`.
 */
export function groupItemsByKind(items) {
  return Object.entries(SECTION_TITLES)
    .map(([kind, title]) => ({ title, items: items.filter(item => getItemKind(item) === kind) }))
    .filter(section => section.items.length > 0);
}

/**
 * @param {CatalogItem[]} items
 * @param {string} query
 * @returns {CatalogItem[]} The items whose title contains `query`, ignoring case.
 */
export function filterItemsByTitle(items, query) {
  const searchText = normalizeText(query).toLowerCase();
  return items.filter(item => item.title.toLowerCase().includes(searchText));
}

/**
 * @template T
 * @param {T[]} items
 * @param {number} fromIndex
 * @param {number} toIndex
 * @returns {T[]} A reordered copy of `items`.
 */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}

/**
 * @param {Partial<CatalogItem>} item
 * @param {Schemas['Child'][]} [children]
 * @returns {string} For example "For Mia · Once a day · Weekends"; empty without restrictions.
 */
export function formatItemRestrictions(
  { childIds = [], dailyLimit, weekdays = [] },
  children = []
) {
  const names = children.filter(child => childIds.includes(child.id)).map(getChildName);

  return [
    names.length > 0 && `For ${names.join(', ')}`,
    dailyLimit && (DAILY_LIMIT_NAMES[dailyLimit] ?? `${dailyLimit} times a day`),
    weekdays.length > 0 && formatWeekdays(weekdays),
  ]
    .filter(Boolean)
    .join(' · ');
}
