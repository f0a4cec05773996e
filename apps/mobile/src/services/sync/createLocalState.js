import { shallow } from 'zustand/vanilla/shallow';

import { groupChangesByMonth } from '../../store/reducers/history';
import { mergeChanges } from '../../store/reducers/mergeChanges';
import { replayOps } from '../../store/reducers/replayOps';
import { reuseUnchangedRows } from '../../store/reducers/reuseUnchangedRows';
import { createEmptyData } from '../../store/tables';

const FILE_NAME = 'state.json';

function createEmptySnapshot(deviceId) {
  return {
    deviceId,
    cursor: null,
    lastProcessedOpId: null,
    historyMonths: [],
    data: createEmptyData(),
  };
}

const reuseIfEqual = (previous, next) => (shallow(previous, next) ? previous : next);

/**
 * Holds the snapshot, which is the state that the server has confirmed, and publishes it to the
 * store with the pending ops replayed over it.
 *
 * @param {object} dependencies The `store`, `jsonFiles`, the op `queue` and the `history` service.
 */
export function createLocalState({ store, jsonFiles, queue, history }) {
  let snapshot = createEmptySnapshot(null);
  let savedSnapshot = snapshot;

  function publish() {
    const state = store.getState();
    const pendingOps = queue.getOpsAfter(snapshot.lastProcessedOpId);
    const data = replayOps(snapshot.data, pendingOps, snapshot.deviceId);
    store.setState({
      status: snapshot.cursor ? 'ready' : 'downloading',
      pendingOps: reuseIfEqual(state.pendingOps, pendingOps),
      data: reuseUnchangedRows(state.data, data),
    });
  }

  function publishRejectedOps() {
    if (!shallow(store.getState().rejectedOps, queue.getRejectedOps())) {
      store.setState({ rejectedOps: queue.getRejectedOps() });
    }
  }

  async function load(deviceId) {
    const file = await jsonFiles.read(FILE_NAME);
    await queue.load(deviceId);
    snapshot = file?.deviceId === deviceId ? file : createEmptySnapshot(deviceId);
    savedSnapshot = snapshot;
    store.setState({ deviceId, historyMonths: snapshot.historyMonths });
    publishRejectedOps();
  }

  /** Shows `op` synchronously, and resolves once it is on disk. */
  async function addOp(op) {
    const state = store.getState();
    const data = replayOps(state.data, [op], snapshot.deviceId);
    const save = queue.addOp(op);
    store.setState({ pendingOps: [...state.pendingOps, op], data });
    try {
      await save;
    } catch (error) {
      publish();
      throw error;
    }
  }

  /**
   * History is written first, so that no cursor is ever saved ahead of its month files.
   *
   * @param {import('../../store/tables').Schemas['Changes']} changes All pages of one pull.
   * @param {{isFullDownload: boolean}} options A full download replaces all confirmed state.
   */
  async function applyChanges(changes, { isFullDownload }) {
    const { cursor, lastProcessedOpId } = changes;
    const isUnchanged =
      cursor === snapshot.cursor && lastProcessedOpId === snapshot.lastProcessedOpId;
    if (isUnchanged && !isFullDownload) return;
    const previousData = isFullDownload ? createEmptyData() : snapshot.data;
    const saveMonths = isFullDownload ? history.replaceMonths : history.updateMonths;
    await saveMonths(groupChangesByMonth(changes, previousData));

    const { historyMonths } = store.getState();
    const data = mergeChanges(previousData, changes);
    snapshot = { ...snapshot, cursor, lastProcessedOpId, historyMonths, data };
    publish();
  }

  /** An op stays queued until the snapshot that contains its effect is on disk. */
  async function removeFinishedOps() {
    await queue.removeFinishedOps(savedSnapshot.lastProcessedOpId);
    publishRejectedOps();
  }

  async function saveSnapshot() {
    if (savedSnapshot !== snapshot) {
      await jsonFiles.write(FILE_NAME, snapshot);
      savedSnapshot = snapshot;
    }
    await removeFinishedOps();
  }

  async function dismissRejectedOps() {
    await queue.removeRejectedOps(store.getState().rejectedOps);
    publishRejectedOps();
  }

  return {
    load,
    publish,
    addOp,
    applyChanges,
    saveSnapshot,
    removeFinishedOps,
    dismissRejectedOps,
    getCursor: () => snapshot.cursor,
  };
}
