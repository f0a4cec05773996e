import { createIconKey } from '../../../utils/icons';
import { normalizeText } from '../../../utils/text';
import { parsePoints } from '../../../utils/validation';

const ONE_OFF_ICONS = { deposit: createIconKey('star'), fee: createIconKey('remove-circle') };

/**
 * @param {object} values The form's values.
 * @param {object[]} cards The selected child's cards; not empty when `values.mode` needs one.
 * @returns {object} The fields for `entries.addEntry` apart from `childId`. `points` is null while
 *   the typed text is not a number.
 */
export function createEntryDraft({ mode, kind, reason, points, cardId, day }, cards) {
  if (mode === 'forgottenCard') {
    // The chosen card may not apply to the child who is selected now.
    const card = cards.find(({ id }) => id === cardId) ?? cards[0];
    return { ...card, sourceId: card.id, day };
  }
  return {
    kind,
    title: normalizeText(reason),
    icon: ONE_OFF_ICONS[kind],
    points: parsePoints(points),
  };
}
