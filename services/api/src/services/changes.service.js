import { EMPTY_ROWS_JSON, findHead, findPage } from '../db/changes.js';
import { ApiError } from '../errors.js';
import { assertStillMember } from './membership.js';

const REVISIONS_PER_PAGE = 2000;
const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})$/;
const START_POSITION = { epoch: null, revision: 0 };

function parseCursor(cursor) {
  if (cursor === undefined) return START_POSITION;
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) throw new ApiError('cursor_invalid');
  return { epoch: match[1], revision: Number(match[2]) };
}

function assertReadable(head, position) {
  assertStillMember(head);
  const isOtherEpoch = position.epoch !== null && position.epoch !== head.epoch;
  if (isOtherEpoch || position.revision > head.lastRevision) throw new ApiError('cursor_invalid');
}

/** Joins the paging fields and `rowsJson` into one JSON object, without parsing the rows. */
function serializePage(head, revision, rowsJson) {
  const pagingJson = JSON.stringify({
    cursor: `${head.epoch}.${revision}`,
    hasMore: revision < head.lastRevision,
    progress: revision / head.lastRevision,
    lastProcessedOpId: head.lastProcessedOpId,
  });
  return `${pagingJson.slice(0, -1)},${rowsJson.slice(1)}`;
}

/** Serves a family's changes, as pages of revisions. */
export function createChangesService({ database, notifier }) {
  async function readPage(device, position) {
    const throughRevision = position.revision + REVISIONS_PER_PAGE;
    const range = { afterRevision: position.revision, throughRevision };
    const page = await findPage(database, device, range);
    assertReadable(page, position);
    return serializePage(page, Math.min(throughRevision, page.lastRevision), page.rowsJson);
  }

  /** Subscribes before it reads the head, so that a commit between the two is not missed. */
  async function waitForPage(device, position, timeoutMs) {
    const subscription = notifier.subscribe(device.familyId, position.revision, timeoutMs);
    try {
      const head = await findHead(database, device);
      assertReadable(head, position);
      const hasChanges = head.lastRevision > position.revision || (await subscription.hasChanged);
      if (!hasChanges) return serializePage(head, position.revision, EMPTY_ROWS_JSON);
    } finally {
      subscription.cancel();
    }
    return readPage(device, position);
  }

  /** @returns {Promise<string>} The `Changes` schema of the OpenAPI file, as JSON text. */
  async function getPageJson(device, { cursor, timeoutSeconds }) {
    const position = parseCursor(cursor);
    if (timeoutSeconds === 0) return readPage(device, position);
    return waitForPage(device, position, timeoutSeconds * 1000);
  }

  return { getPageJson };
}
