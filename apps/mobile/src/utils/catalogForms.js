import { normalizeText } from './text';
import { parsePoints, parseWholeNumber } from './validation';
import { normalizeWeekdays, SCHOOL_WEEKDAYS } from './weekdays';

/** @typedef {import('../services/api/schema').components['schemas']} Schemas */

const NEW_CARD = {
  title: '',
  kind: 'deposit',
  points: 10,
  icon: '📌',
  childIds: [],
  dailyLimit: null,
  weekdays: [],
};

const NEW_REWARD = { title: '', cost: 50, icon: '🎁', childIds: [] };

/**
 * @param {Schemas['Card']} [card] Omitted for a new card.
 * @returns {object} The card editor's form values.
 */
export function createCardFormValues(card = NEW_CARD) {
  const hasWeekdays = card.weekdays.length > 0;

  return {
    title: card.title,
    kind: card.kind,
    points: String(card.points),
    icon: card.icon,
    childIds: card.childIds,
    hasDailyLimit: card.dailyLimit !== null,
    dailyLimit: String(card.dailyLimit ?? 1),
    hasWeekdays,
    weekdays: hasWeekdays ? card.weekdays : SCHOOL_WEEKDAYS,
  };
}

/**
 * @param {ReturnType<typeof createCardFormValues>} values
 * @returns {Partial<Schemas['Card']>} The fields to save.
 */
export function parseCardFormValues({ hasDailyLimit, hasWeekdays, ...values }) {
  return {
    ...values,
    title: normalizeText(values.title),
    points: parsePoints(values.points),
    dailyLimit: hasDailyLimit ? parseWholeNumber(values.dailyLimit) : null,
    weekdays: hasWeekdays ? normalizeWeekdays(values.weekdays) : [],
  };
}

/**
 * @param {Schemas['Reward']} [reward] Omitted for a new reward.
 * @returns {object} The reward editor's form values.
 */
export function createRewardFormValues({ title, cost, icon, childIds } = NEW_REWARD) {
  return { title, cost: String(cost), icon, childIds };
}

/**
 * @param {ReturnType<typeof createRewardFormValues>} values
 * @returns {Partial<Schemas['Reward']>} The fields to save.
 */
export function parseRewardFormValues(values) {
  return { ...values, title: normalizeText(values.title), cost: parseWholeNumber(values.cost) };
}
