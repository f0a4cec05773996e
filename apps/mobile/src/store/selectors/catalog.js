import { createSelector } from 'reselect';

import { isItemForChild } from '../../utils/children';
import { getSortedRows } from '../../utils/sorting';
import { selectSelectedChildId } from './children';

const getExistingItems = table => getSortedRows(table).filter(item => !item.deleted);
const getActiveItems = items => items.filter(item => !item.archived);
const getChildItems = (items, childId) => items.filter(item => isItemForChild(item, childId));

/** Every card in display order, archived ones included. */
export const selectAllCards = createSelector([state => state.data.cards], getExistingItems);

/** The cards that are not archived. */
export const selectActiveCards = createSelector([selectAllCards], getActiveItems);

/** The active cards that apply to the selected child. */
export const selectChildCards = createSelector(
  [selectActiveCards, selectSelectedChildId],
  getChildItems
);

/** Every reward in display order, archived ones included. */
export const selectAllRewards = createSelector([state => state.data.rewards], getExistingItems);

/** The rewards that are not archived. */
export const selectActiveRewards = createSelector([selectAllRewards], getActiveItems);

/** The active rewards that apply to the selected child. */
export const selectChildRewards = createSelector(
  [selectActiveRewards, selectSelectedChildId],
  getChildItems
);
