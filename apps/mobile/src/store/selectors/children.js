import { createSelector } from 'reselect';

import { MAX_CHILD_COUNT } from '../../config/limits';
import { getSortedRows } from '../../utils/sorting';
import { selectCurrentDevice } from './family';

/** Every child in display order, archived ones included. */
export const selectAllChildren = createSelector([state => state.data.children], getSortedRows);

/** The children that are not archived, in display order. */
export const selectActiveChildren = createSelector([selectAllChildren], children =>
  children.filter(child => !child.archived)
);

/** Whether more than one child is active. */
export const selectHasSiblings = state => selectActiveChildren(state).length > 1;

/** Only the assigned child on a device that has one; otherwise every active child. */
export const selectSelectableChildren = createSelector(
  [selectActiveChildren, state => selectCurrentDevice(state)?.childId],
  (children, assignedChildId) => {
    const assignedChild = children.find(child => child.id === assignedChildId);
    return assignedChild ? [assignedChild] : children;
  }
);

/** The child assigned to this device, else the one chosen on it, else the first; or null. */
export function selectSelectedChild(state) {
  const children = selectSelectableChildren(state);
  const chosenChild = children.find(child => child.id === state.preferences.selectedChildId);
  return chosenChild ?? children[0] ?? null;
}

/** Unlike the child's row, the id does not change with the balance. */
export const selectSelectedChildId = state => selectSelectedChild(state)?.id;

/** Whether the family is below its limit of children, which counts archived ones. */
export const selectCanAddChild = state => selectAllChildren(state).length < MAX_CHILD_COUNT;
