import { randomUUID } from 'node:crypto';

import { createEmptyData, upsertRows } from '../../src/store/tables';

// Each factory returns a complete row of GET /changes, with `fields` in place of the defaults.

const TIMESTAMP = '2027-01-13T08:00:00.000Z';

const createFactory = getDefaults => fields => ({ id: randomUUID(), ...getDefaults(), ...fields });

const getCatalogDefaults = () => ({
  sortOrder: 0,
  archived: false,
  deleted: false,
  isUsed: false,
  updatedAt: TIMESTAMP,
  childIds: [],
});

export const buildFamily = createFactory(() => ({
  name: 'Home',
  pinSalt: '0'.repeat(32),
  createdAt: TIMESTAMP,
  balance: 0,
  lastSettledAt: null,
  hasRecoveryCode: false,
}));

export const buildChild = createFactory(() => ({
  name: '',
  icon: '🦊',
  color: 'peach',
  balance: 0,
  goalRewardId: null,
  sortOrder: 0,
  archived: false,
  updatedAt: TIMESTAMP,
}));

export const buildDevice = createFactory(() => ({
  label: 'Test phone',
  joinedAt: TIMESTAMP,
  lastSeenAt: TIMESTAMP,
  removed: false,
  childId: null,
  feesNeedPin: false,
}));

export const buildCard = createFactory(() => ({
  ...getCatalogDefaults(),
  title: 'Wake up on time',
  kind: 'deposit',
  points: 15,
  icon: '⏰',
  dailyLimit: null,
  weekdays: [],
}));

export const buildReward = createFactory(() => ({
  ...getCatalogDefaults(),
  title: 'Tablet time',
  cost: 30,
  icon: '🎮',
}));

export const buildEntry = createFactory(() => ({
  childId: randomUUID(),
  kind: 'deposit',
  sourceId: randomUUID(),
  titleSnapshot: 'Wake up on time',
  iconSnapshot: '⏰',
  points: 15,
  loggedAt: TIMESTAMP,
  utcOffsetMinutes: 0,
  receivedAt: TIMESTAMP,
  deviceId: randomUUID(),
  status: 'today',
  settlementId: null,
  mediaId: null,
  note: null,
  correctedEntryId: null,
}));

export const buildSettlement = createFactory(() => ({
  sequence: 1,
  settledAt: TIMESTAMP,
  day: '2027-01-13',
  net: 15,
  entryCount: 1,
  balanceAfter: 15,
  deviceId: randomUUID(),
}));

export const buildMedia = createFactory(() => ({
  entryId: randomUUID(),
  day: '2027-01-13',
  type: 'photo',
  sizeBytes: 1000,
  durationSec: null,
  uploadState: 'uploaded',
}));

export const buildRewardRequest = createFactory(() => ({
  childId: randomUUID(),
  rewardId: randomUUID(),
  status: 'pending',
  requestedAt: TIMESTAMP,
  resolvedAt: null,
  deviceId: randomUUID(),
}));

/** The store's `data`, from a `family` and arrays of rows by table name. */
export function buildData({ family = null, ...rowsByTable } = {}) {
  const data = { ...createEmptyData(), family };
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    data[tableName] = upsertRows({}, rows);
  }
  return data;
}

export const buildOp = (type, payload) => ({
  opId: randomUUID(),
  type,
  payload,
  createdAt: TIMESTAMP,
});

export const buildChanges = fields => ({
  cursor: 'cursor',
  hasMore: false,
  progress: 1,
  lastProcessedOpId: null,
  family: null,
  children: [],
  devices: [],
  cards: [],
  rewards: [],
  entries: [],
  settlements: [],
  media: [],
  rewardRequests: [],
  ...fields,
});
