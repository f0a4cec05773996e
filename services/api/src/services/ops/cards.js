import { addSavedPoints, findCard, upsertCard } from '../../db/cards.js';
import { deleteCatalogRow, reorderCatalog, saveCatalogRow } from './catalog.js';

const CARDS = {
  table: 'cards',
  findRow: findCard,
  upsertRow: upsertCard,
  editableFields: [
    'title',
    'kind',
    'points',
    'icon',
    'archived',
    'childIds',
    'dailyLimit',
    'weekdays',
  ],
  defaults: { childIds: [], dailyLimit: null, weekdays: [] },
  errorCodes: { notFound: 'card_not_found', deleted: 'card_deleted', inUse: 'card_in_use' },
};

/** Handles `card.save`. */
export async function saveCard(transaction, { payload }) {
  await saveCatalogRow(transaction, CARDS, payload);
  // Also for a losing edit: its device may have logged taps with this value while offline.
  const signedPoints = payload.kind === 'fee' ? -payload.points : payload.points;
  await addSavedPoints(transaction, payload.id, signedPoints);
}

/** Handles `card.delete`. */
export function deleteCard(transaction, { payload }) {
  return deleteCatalogRow(transaction, CARDS, payload.id);
}

/** Handles `card.reorder`. */
export function reorderCards(transaction, { payload }) {
  return reorderCatalog(transaction, CARDS, payload.orderedIds);
}
