import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

/**
 * @param {object} dependencies The `store`, `platformAdapters`, `clock` and `sync` service.
 * @param {object} options
 * @param {string} options.opType
 * @param {string} options.tableName
 * @param {string[]} options.fieldNames The editable fields, which the op's payload may carry.
 * @returns {(row: object) => Promise<string>} Queues an edit and resolves with the row's id. A row
 *   without an id is new. A field that is left out keeps its value.
 */
export function createRowSaver(dependencies, { opType, tableName, fieldNames }) {
  const { store, platformAdapters, clock, sync } = dependencies;

  /** The last `updatedAt` wins, so an edit must be later than its base even on a slow clock. */
  function getUpdatedAt(currentRow) {
    const earliestMs = currentRow ? Date.parse(currentRow.updatedAt) + 1 : 0;
    return new Date(Math.max(clock.now(), earliestMs)).toISOString();
  }

  return async function saveRow(row) {
    const id = row.id ?? platformAdapters.crypto.createUuid();
    const currentRow = store.getState().data[tableName][id];
    const editedRow = { archived: false, ...currentRow, ...omitBy(row, isUndefined) };
    await sync.enqueueOp(opType, {
      id,
      ...pick(editedRow, fieldNames),
      updatedAt: getUpdatedAt(currentRow),
    });
    return id;
  };
}
