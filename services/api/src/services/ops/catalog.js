import { listSortOrders, summarizeCatalog, updateSortOrders } from '../../db/catalog.js';
import { ApiError, LimitError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { requireChild } from '../lookups.js';
import { mergeEdit } from './edits.js';

/**
 * @typedef {object} Catalog What differs between cards and rewards.
 * @property {'cards' | 'rewards'} table Also the name of its limit.
 * @property {Function} findRow
 * @property {Function} upsertRow
 * @property {string[]} editableFields
 * @property {object} defaults For the optional fields of a new row.
 * @property {{notFound: string, deleted: string, inUse: string}} errorCodes
 */

async function buildNewRow(transaction, { table, defaults }, id) {
  const { rowCount, nextSortOrder } = await summarizeCatalog(transaction, table);
  if (rowCount >= LIMITS[table]) throw new LimitError(table);
  return { ...defaults, id, sortOrder: nextSortOrder, deleted: false, isUsed: false };
}

/** Creates or edits a row of `catalog`. */
export async function saveCatalogRow(transaction, catalog, payload) {
  const storedRow = await catalog.findRow(transaction, payload.id);
  const row = storedRow ?? (await buildNewRow(transaction, catalog, payload.id));
  if (row.deleted) throw new ApiError(catalog.errorCodes.deleted);
  for (const childId of payload.childIds ?? []) await requireChild(transaction, childId);

  const editedRow = mergeEdit(row, payload, catalog.editableFields, transaction.now);
  if (editedRow) await catalog.upsertRow(transaction, editedRow);
}

/** Turns an unused row of `catalog` into a tombstone. */
export async function deleteCatalogRow(transaction, catalog, id) {
  const row = await catalog.findRow(transaction, id);
  if (!row) throw new ApiError(catalog.errorCodes.notFound);
  if (row.isUsed) throw new ApiError(catalog.errorCodes.inUse);
  if (!row.deleted) await catalog.upsertRow(transaction, { ...row, deleted: true });
}

/** Puts `orderedIds` first. The rows that the sender did not list keep their relative order. */
export async function reorderCatalog(transaction, { table }, orderedIds) {
  const rows = await listSortOrders(transaction, table);
  const sortOrderById = new Map(rows.map(row => [row.id, row.sortOrder]));
  const knownIds = orderedIds.filter(id => sortOrderById.has(id));
  const movedRows = [...new Set([...knownIds, ...sortOrderById.keys()])]
    .map((id, sortOrder) => ({ id, sortOrder }))
    .filter(row => row.sortOrder !== sortOrderById.get(row.id));
  if (movedRows.length > 0) await updateSortOrders(transaction, table, movedRows);
}
