import { combinePages } from '../../store/reducers/combinePages';
import { createSerialRunner } from '../../utils/createSerialRunner';
import { ignoreAppError } from '../AppError';

const createDownload = cursor => ({ cursor, isFullDownload: cursor === null, pages: [] });

/**
 * Fetches the server's changes and applies them to the local state, one pull at a time.
 *
 * @param {object} dependencies The `api`, `store`, op `queue`, `localState` and `history` service.
 */
export function createPuller({ api, store, queue, localState, history }) {
  const runSerially = createSerialRunner();
  const changesListeners = [];
  // Only the last page is consistent, so earlier ones wait here. They outlast a failed request.
  let download = null;

  async function fetchRemainingPages({ timeoutSeconds, signal }) {
    let page;
    do {
      page = await api.getChanges({ cursor: download.cursor, timeoutSeconds }, { signal });
      download.pages.push(page);
      download.cursor = page.cursor;
      if (download.isFullDownload) store.setState({ downloadProgress: page.progress });
    } while (page.hasMore);
  }

  async function pullChanges(options) {
    if (history.isCorrupted() && !download?.isFullDownload) download = createDownload(null);
    download ??= createDownload(localState.getCursor());

    // A pull also covers every op that was answered before it began. The server's own marker is
    // behind those when a restored backup made it process the queue out of order.
    const lastAcknowledgedOpId = queue.getLastAcknowledgedOpId();
    await fetchRemainingPages(options);
    const changes = combinePages(download.pages);
    await Promise.all(changesListeners.map(listener => listener(changes)));
    const lastProcessedOpId =
      queue.findLatestOpId([changes.lastProcessedOpId, lastAcknowledgedOpId]) ??
      changes.lastProcessedOpId;

    await localState.applyChanges({ ...changes, lastProcessedOpId }, download);
    download = null;
    // On a full disk the screen stays current, and the next pull tries to save again.
    await localState.saveSnapshot().catch(ignoreAppError);
  }

  async function pullOrDownloadAgain(options) {
    try {
      await pullChanges(options);
    } catch (error) {
      if (error.code !== 'cursor_invalid') throw error;
      // The server was restored from a backup, which may lack ops that it had answered.
      queue.clearResults();
      download = createDownload(null);
      await pullChanges(options);
    }
  }

  return {
    /** @param {{timeoutSeconds: number, signal: AbortSignal}} options */
    pull: options => runSerially(() => pullOrDownloadAgain(options)),

    addChangesListener: listener => changesListeners.push(listener),

    /** Waits for the current pull, then discards any partial download. */
    reset: () =>
      runSerially(() => {
        download = null;
      }),
  };
}
