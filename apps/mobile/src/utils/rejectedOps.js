import { getErrorMessage } from './errorMessages';

const quoteName = (name, fallback) => (name ? `“${name}”` : fallback);
const quoteEntry = (id, data) => quoteName(data.entries[id]?.titleSnapshot, 'an entry');
const quoteReward = (id, data) => quoteName(data.rewards[id]?.title, 'a reward');
const quoteRequest = (id, data) => quoteReward(data.rewardRequests[id]?.rewardId, data);

const OP_FORMATTERS = {
  'entry.log': ({ titleSnapshot }) => `Log ${quoteName(titleSnapshot, 'a card')}`,
  'entry.add': ({ titleSnapshot }) => `Add ${quoteName(titleSnapshot, 'points')}`,
  'entry.undo': ({ id }, data) => `Undo ${quoteEntry(id, data)}`,
  'entry.delete': ({ id }, data) => `Delete ${quoteEntry(id, data)}`,
  'entry.annotate': ({ id }, data) => `Change the note on ${quoteEntry(id, data)}`,
  'entry.move': ({ id }, data) => `Move ${quoteEntry(id, data)} to another child`,
  'card.save': ({ title }) => `Save ${quoteName(title, 'a card')}`,
  'card.delete': ({ id }, data) => `Delete ${quoteName(data.cards[id]?.title, 'a card')}`,
  'card.reorder': () => 'Reorder the cards',
  'reward.save': ({ title }) => `Save ${quoteName(title, 'a reward')}`,
  'reward.delete': ({ id }, data) => `Delete ${quoteReward(id, data)}`,
  'reward.reorder': () => 'Reorder the rewards',
  'child.save': ({ name }) => `Save ${quoteName(name, 'a child')}`,
  'goal.set': () => 'Change the savings goal',
  'device.rename': ({ label }) => `Rename a device to “${label}”`,
  'device.configure': ({ id }, data) => `Set up ${quoteName(data.devices[id]?.label, 'a device')}`,
  'request.create': ({ rewardId }, data) => `Ask for ${quoteReward(rewardId, data)}`,
  'request.cancel': ({ id }, data) => `Cancel the request for ${quoteRequest(id, data)}`,
  'request.decline': ({ id }, data) => `Decline the request for ${quoteRequest(id, data)}`,
  'media.fail': () => 'Attach a photo or video',
};

/**
 * @param {{op: {type: string, payload: object}, code: string, details: object}[]} rejectedOps
 * @param {object} data The store's `data`, for the names of the rows that the ops refer to.
 * @returns {{key: string, change: string, reason: string, count: number}[]} In the user's words,
 *   oldest first, with identical rejections counted in one item.
 */
export function summarizeRejectedOps(rejectedOps, data) {
  const itemsByKey = new Map();
  for (const { op, code, details } of rejectedOps) {
    const change = OP_FORMATTERS[op.type]?.(op.payload, data) ?? 'A change from this device';
    const reason = getErrorMessage({ code, details });
    const key = `${change}\n${reason}`;
    itemsByKey.set(key, { key, change, reason, count: (itemsByKey.get(key)?.count ?? 0) + 1 });
  }
  return [...itemsByKey.values()];
}
