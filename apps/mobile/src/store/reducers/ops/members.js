import { NO_CHANGES, saveRow, updateRow } from './rows';

const NEW_CHILD = { balance: 0, goalRewardId: null };

function saveChild(data, child) {
  const hasActiveSibling = Object.values(data.children).some(
    ({ id, archived }) => id !== child.id && !archived
  );
  if (child.archived && !hasActiveSibling) return NO_CHANGES;
  return saveRow(data, 'children', child, NEW_CHILD);
}

function setGoal(data, { childId, rewardId }) {
  return updateRow(data, 'children', childId, { goalRewardId: rewardId });
}

function updateDevice(data, { id, ...fields }) {
  return updateRow(data, 'devices', id, fields);
}

export const MEMBER_REDUCERS = {
  'child.save': saveChild,
  'goal.set': setGoal,
  'device.rename': updateDevice,
  'device.configure': updateDevice,
};
