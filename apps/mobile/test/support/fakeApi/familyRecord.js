import { randomUUID } from 'node:crypto';

import { createEmptyData } from '../../../src/store/tables';
import { buildChanges } from '../rowFactories';
import { assertAllowed } from './apiError';

const PAGE_REVISION_COUNT = 2000;

/** One family's state. `changeLog` has every version of every row; its length is the revision. */
export function createFamilyRecord() {
  return {
    epoch: randomUUID(),
    data: { ...createEmptyData(), settlements: {} },
    changeLog: [],
    opResults: new Map(),
    lastProcessedOpIds: {},
    mediaFiles: new Map(),
    pinHash: null,
    recoveryCode: null,
    inviteCode: null,
  };
}

/** Stores `changes`, which holds rows by table name, and for `family` the fields to update. */
export function commitChanges(record, { family, ...rowsByTable }) {
  if (family) {
    record.data.family = { ...record.data.family, ...family };
    record.changeLog.push({ tableName: 'family', row: record.data.family });
  }
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) {
      record.data[tableName][row.id] = row;
      record.changeLog.push({ tableName, row });
    }
  }
}

/** The response of GET /changes. */
export function readPage(record, deviceId, cursor) {
  const [epoch, revision] = (cursor ?? `${record.epoch}.0`).split('.');
  assertAllowed(epoch === record.epoch, 410, 'cursor_invalid');
  const lastRevision = Math.min(Number(revision) + PAGE_REVISION_COUNT, record.changeLog.length);
  const page = buildChanges({
    cursor: `${epoch}.${lastRevision}`,
    hasMore: lastRevision < record.changeLog.length,
    progress: lastRevision / record.changeLog.length,
    lastProcessedOpId: record.lastProcessedOpIds[deviceId] ?? null,
  });
  for (const { tableName, row } of record.changeLog.slice(Number(revision), lastRevision)) {
    if (row === record.data.family) {
      page.family = row;
    } else if (row === record.data[tableName][row.id]) {
      page[tableName].push(row);
    }
  }
  return page;
}
