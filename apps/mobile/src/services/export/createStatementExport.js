import { getLocalDay } from '../../utils/dates';
import { readSettlements } from './readSettlements';
import { writeWorkbook } from './writeWorkbook';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// The rest of the range is SheetJS's final write, which reports no progress.
const READ_PROGRESS_RANGE = [0, 0.5];
const ROW_PROGRESS_RANGE = [0.5, 0.85];

/** The reporter yields to the event loop, so that the screen can render and take touches. */
function createProgressReporter(onProgress, [start, end]) {
  return progress => {
    onProgress(start + (end - start) * progress);
    return new Promise(resolve => setTimeout(resolve, 0));
  };
}

/**
 * Exports every settled entry from the device's own history files, so it works offline.
 *
 * @param {object} dependencies The `store`, `history`, `platformAdapters` and `clock`.
 */
export function createStatementExport({ store, history, platformAdapters, clock }) {
  // A settlement that syncs during the read can change a month that was already read. Every
  // change to history replaces `historyMonths`.
  async function readConsistentSettlements(reportProgress) {
    const months = store.getState().historyMonths;
    const settlements = await readSettlements({
      months,
      readMonth: history.readMonth,
      reportProgress,
    });
    const hasHistoryChanged = store.getState().historyMonths !== months;
    return hasHistoryChanged ? readConsistentSettlements(reportProgress) : settlements;
  }

  /** @param {(progress: number) => void} onProgress Receives values from 0 to 1. */
  async function shareStatement(onProgress) {
    const settlements = await readConsistentSettlements(
      createProgressReporter(onProgress, READ_PROGRESS_RANGE)
    );
    const bytes = await writeWorkbook({
      settlements,
      children: store.getState().data.children,
      reportProgress: createProgressReporter(onProgress, ROW_PROGRESS_RANGE),
    });
    onProgress(1);

    // A device that was removed in the meantime must not write the family's data again.
    if (store.getState().status === 'ready') {
      const fileName = `statement-${getLocalDay(clock.now())}.xlsx`;
      await platformAdapters.sharing.shareFile({ fileName, bytes, mimeType: XLSX_MIME_TYPE });
    }
  }

  return { shareStatement };
}
