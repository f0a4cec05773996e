/** @typedef {import('../tables').Schemas['Changes']} Changes */

const TABLE_NAMES = [
  'children',
  'devices',
  'cards',
  'rewards',
  'entries',
  'settlements',
  'media',
  'rewardRequests',
];

function getLatestRows(pages, tableName) {
  const rowsById = new Map();
  for (const page of pages) {
    page[tableName].forEach(row => rowsById.set(row.id, row));
  }
  return [...rowsById.values()];
}

/**
 * @param {Changes[]} pages Consecutive responses of GET /changes; at least one.
 * @returns {Changes} The last page, holding the latest version of every row in `pages`.
 */
export function combinePages(pages) {
  const changes = {
    ...pages.at(-1),
    family: pages.reduce((family, page) => page.family ?? family, null),
  };
  for (const tableName of TABLE_NAMES) {
    changes[tableName] = getLatestRows(pages, tableName);
  }
  return changes;
}
