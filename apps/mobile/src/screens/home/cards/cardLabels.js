import { hasReachedDailyLimit } from '../../../utils/cardLimits';
import { formatSignedPoints, getSignedPoints } from '../../../utils/points';

const LIMIT_LABELS = { deposit: 'done for today', fee: "at today's limit" };

/**
 * @param {object} card
 * @param {number} dailyCount
 * @returns {string} A tile's accessible name, such as "Tidy room, +10, 1 of 2 today".
 */
export function formatTileLabel(card, dailyCount) {
  const label = `${card.title}, ${formatSignedPoints(getSignedPoints(card))}`;
  if (dailyCount === 0) return label;
  if (hasReachedDailyLimit(card, dailyCount)) return `${label}, ${LIMIT_LABELS[card.kind]}`;
  const progress = card.dailyLimit ? `${dailyCount} of ${card.dailyLimit}` : dailyCount;
  return `${label}, ${progress} today`;
}

/**
 * @param {object} card At its daily limit.
 * @returns {string} For example "Tidy room is done for today".
 */
export function formatLimitMessage(card) {
  return `${card.title} is ${LIMIT_LABELS[card.kind]}`;
}
