import { getSuccessBody } from './client.js';
import { waitUntil } from './waitUntil.js';

/** Downloads every page after `cursor`. */
export async function pullPages(device, cursor) {
  const page = await getSuccessBody(device.get(cursor ? `/changes?cursor=${cursor}` : '/changes'));
  return page.hasMore ? [page, ...(await pullPages(device, page.cursor))] : [page];
}

/** Downloads the changes after `cursor`, which must fit in one page. */
export async function pullState(device, cursor) {
  const pages = await pullPages(device, cursor);
  if (pages.length > 1) throw new Error(`Expected one page, got ${pages.length}.`);
  return pages[0];
}

/** Downloads one row of a collection, such as `entries`. */
export async function pullRow(device, collection, id) {
  const state = await pullState(device);
  return state[collection].find(row => row.id === id);
}

/**
 * Starts a long poll from the latest cursor, and waits until the server has found nothing new.
 * After that only a notification can put rows in `response`; a timeout answers with none.
 */
export async function startIdlePoll(device) {
  const { database } = device.api;
  const { cursor } = await pullState(device);
  const [{ startedAt }] = await database.query('SELECT now()::text AS "startedAt"');
  const response = device.get(`/changes?cursor=${cursor}&timeoutSeconds=25`);
  await waitUntil(async () => {
    const finishedHeadQueries = await database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle'
         AND application_name = 'kudojar' AND query LIKE '%epoch%' AND query_start > $1`,
      [startedAt]
    );
    return finishedHeadQueries.length > 0;
  });
  return { cursor, response };
}
