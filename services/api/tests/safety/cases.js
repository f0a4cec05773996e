import { OP_TYPES, OPERATIONS } from '../support/contract.js';
import { NEW_FAMILY, NEW_PIN, PIN } from '../support/families.js';
import { buildCorrection, buildRedemption, buildSettlement } from '../support/ledger.js';
import { buildDeclaration, buildFile } from '../support/media.js';
import { buildOp, buildRequest, buildTap, buildTapOp } from '../support/ops.js';

// One row for each operation and op type of the OpenAPI file.
// `build` makes a valid request, or op payload, from a scenario.
// `foreign` gives the expected code when one part of the scenario comes from another family.
// `prepare` meets a precondition that conflicts with other rows.

const { pinHash } = PIN;

const UPLOAD_ROW = {
  build: ({ pendingMedia }) => ({ params: { id: pendingMedia.id }, body: buildFile() }),
  foreign: { pendingMedia: 'media_not_found' },
};

const DOWNLOAD_ROW = {
  build: ({ uploadedMedia }) => ({ params: { id: uploadedMedia.id } }),
  foreign: { uploadedMedia: 'media_not_found' },
};

const OPERATION_ROWS = {
  createFamily: { build: () => ({ body: NEW_FAMILY }) },
  deleteFamily: {
    prepare: ({ parent, lockedDevice }) => parent.delete(`/devices/${lockedDevice.deviceId}`),
    build: () => ({ body: { familyName: NEW_FAMILY.name } }),
  },
  createInvite: { build: () => ({}) },
  getCurrentInvite: { build: () => ({}) },
  previewInvite: { build: ({ inviteCode }) => ({ params: { code: inviteCode } }) },
  joinFamily: {
    build: ({ inviteCode }) => ({ params: { code: inviteCode }, body: { deviceLabel: 'Tablet' } }),
  },
  pushOps: {
    build: ({ parent, card }) => ({ body: { ops: [buildTapOp(parent, card)], pinHash } }),
    foreign: { card: 'card_not_found', parent: 'child_not_found' },
  },
  getChanges: {
    build: ({ state }) => ({
      query: { cursor: state.cursor.replace(/\d+$/, '1'), timeoutSeconds: 0 },
    }),
    foreign: { state: 'cursor_invalid' },
  },
  startParentMode: { build: () => ({ body: { pinHash } }) },
  endParentMode: { build: () => ({}) },
  changePin: { build: () => ({ body: { currentPinHash: pinHash, ...NEW_PIN } }) },
  createSettlement: {
    build: ({ state }) => ({
      body: buildSettlement(state.entries.filter(entry => entry.status === 'today')),
    }),
  },
  createRedemption: {
    build: ({ parent, child, reward, request }) => ({
      body: buildRedemption(parent, reward, { childId: child.id, requestId: request.id }),
    }),
    foreign: {
      child: 'child_not_found',
      reward: 'request_not_found',
      request: 'request_not_found',
    },
  },
  createCorrection: {
    build: ({ settledEntry }) => ({ body: buildCorrection(settledEntry) }),
    foreign: { settledEntry: 'entry_not_found' },
  },
  createRecoveryCode: { build: () => ({ body: { pinHash } }) },
  recoverPin: {
    build: ({ recoveryCode }) => ({ body: { recoveryCode, ...NEW_PIN } }),
    foreign: { recoveryCode: 'recovery_code_invalid' },
  },
  recoverFamily: {
    build: ({ recoveryCode }) => ({ body: { recoveryCode, deviceLabel: 'Phone', ...NEW_PIN } }),
  },
  removeDevice: {
    build: ({ lockedDevice }) => ({ params: { id: lockedDevice.deviceId } }),
    foreign: { lockedDevice: 'device_not_found' },
  },
  createMedia: {
    build: ({ entry }) => ({ body: buildDeclaration(entry) }),
    foreign: { entry: 'entry_not_found' },
  },
  uploadMediaContent: UPLOAD_ROW,
  uploadMediaThumbnail: UPLOAD_ROW,
  getMediaContent: DOWNLOAD_ROW,
  getMediaThumbnail: DOWNLOAD_ROW,
};

function createIdRow(part, foreignCode) {
  return { build: scenario => ({ id: scenario[part].id }), foreign: { [part]: foreignCode } };
}

function createEntryRow(fields) {
  return {
    build: ({ parent, card, child }) => buildTap(parent, card, { childId: child.id, ...fields }),
    foreign: { card: 'card_not_found', child: 'child_not_found' },
  };
}

const OP_ROWS = {
  'entry.log': createEntryRow({ mediaId: null }),
  'entry.add': createEntryRow({ note: 'Forgotten' }),
  'entry.undo': createIdRow('entry', 'entry_not_found'),
  'entry.delete': createIdRow('entry', 'entry_not_found'),
  'entry.annotate': {
    build: ({ entry }) => ({ id: entry.id, note: 'Without being asked' }),
    foreign: { entry: 'entry_not_found' },
  },
  'entry.move': {
    build: ({ entry, child }) => ({ id: entry.id, childId: child.id }),
    foreign: { entry: 'entry_not_found', child: 'child_not_found' },
  },
  'media.fail': createIdRow('pendingMedia', 'media_not_found'),
  'card.save': {
    build: ({ card, child }) => ({ ...card, childIds: [child.id], dailyLimit: 2, weekdays: [1] }),
    foreign: { child: 'child_not_found' },
  },
  'card.delete': createIdRow('unusedCard', 'card_not_found'),
  'card.reorder': { build: ({ unusedCard }) => ({ orderedIds: [unusedCard.id] }) },
  'reward.save': {
    build: ({ reward, child }) => ({ ...reward, childIds: [child.id] }),
    foreign: { child: 'child_not_found' },
  },
  'reward.delete': createIdRow('reward', 'reward_not_found'),
  'reward.reorder': { build: ({ reward }) => ({ orderedIds: [reward.id] }) },
  'child.save': { build: ({ child }) => ({ ...child, name: 'Mia' }) },
  'goal.set': {
    build: ({ child, reward }) => ({ childId: child.id, rewardId: reward.id }),
    foreign: { child: 'child_not_found', reward: 'reward_not_found' },
  },
  'device.rename': {
    build: ({ lockedDevice }) => ({ id: lockedDevice.deviceId, label: 'Kitchen' }),
    foreign: { lockedDevice: 'device_not_found' },
  },
  'device.configure': {
    build: ({ lockedDevice, child }) => ({
      id: lockedDevice.deviceId,
      childId: child.id,
      feesNeedPin: true,
    }),
    foreign: { lockedDevice: 'device_not_found', child: 'child_not_found' },
  },
  'request.create': {
    build: ({ parent, reward }) => buildRequest(parent, reward),
    foreign: { parent: 'child_not_found', reward: 'reward_not_found' },
  },
  'request.cancel': createIdRow('request', 'request_not_found'),
  'request.decline': createIdRow('request', 'request_not_found'),
};

function requireRow(rows, name) {
  if (!rows[name]) throw new Error(`${name} is in the OpenAPI file but has no row in cases.js.`);
  return { foreign: {}, ...rows[name] };
}

function createOpCase(opType) {
  const row = requireRow(OP_ROWS, opType.name);
  const build = scenario => ({
    body: { ops: [buildOp(scenario.parent, opType.name, row.build(scenario))] },
  });
  return { ...opType, ...row, method: 'post', path: '/ops', build };
}

export const CASES = [
  ...OPERATIONS.map(operation => ({ ...operation, ...requireRow(OPERATION_ROWS, operation.name) })),
  ...OP_TYPES.map(createOpCase),
];

/** Resolves to 'accepted', or to the code that refused the request or its only op. */
export async function sendCase(client, { method, path }, { params, query, body }) {
  const filledPath = path.replace(/\{(\w+)\}/, (_, name) => encodeURIComponent(params[name]));
  const search = query ? `?${new URLSearchParams(query)}` : '';
  const response = await client.send(method, filledPath + search, body);
  if (!response.ok) return response.body.code;
  return response.body.results?.[0]?.code ?? 'accepted';
}
