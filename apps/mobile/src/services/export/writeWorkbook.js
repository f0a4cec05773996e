import { compareByLoggedTime } from '../../utils/statement';
import { createRowBuilder } from './statementRows';

const ROWS_PER_BATCH = 2000;

/**
 * @param {object} options
 * @param {{entries: object[]}[]} options.settlements Oldest first.
 * @param {Record<string, {name: string}>} options.children By id.
 * @param {(progress: number) => Promise<void>} options.reportProgress Awaited after each batch.
 * @returns {Promise<Uint8Array>} The .xlsx file.
 */
export async function writeWorkbook({ settlements, children, reportProgress }) {
  // Start-up does not evaluate SheetJS. Its mini build omits the legacy formats and code pages.
  const { utils, writeXLSX } = await import('xlsx/dist/xlsx.mini.min.js');
  const { columns, createRow } = createRowBuilder(children);
  const entries = settlements.flatMap(settlement => settlement.entries.sort(compareByLoggedTime));

  const sheet = utils.aoa_to_sheet([columns.map(column => column.header)], { dense: true });
  for (let index = 0; index < entries.length; index += ROWS_PER_BATCH) {
    const rows = entries.slice(index, index + ROWS_PER_BATCH).map(createRow);
    utils.sheet_add_aoa(sheet, rows, { origin: -1 });
    await reportProgress((index + rows.length) / entries.length);
  }
  sheet['!cols'] = columns.map(column => ({ wch: column.width }));
  sheet['!autofilter'] = { ref: sheet['!ref'] };

  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, 'Statement');
  // Numbers on iOS needs the shared string table. This call blocks the JavaScript thread, and
  // compression would make it much longer.
  return writeXLSX(workbook, { type: 'buffer', bookSST: true });
}
