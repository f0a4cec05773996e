import ExcelJS from 'exceljs';

import { openTab, pressButton } from './actions.js';

/**
 * Presses Export on the Statement tab and reads the shared file with a second library.
 *
 * @returns {Promise<{fileName: string, rows: Record<string, unknown>[]}>} Cell values by header.
 */
export async function exportStatement(page) {
  await openTab(page, 'Statement');
  const pendingDownload = page.waitForEvent('download', { timeout: 120_000 });
  await pressButton(page, 'Export');
  const download = await pendingDownload;

  const workbook = await new ExcelJS.Workbook().xlsx.readFile(await download.path());
  // exceljs numbers rows and columns from 1.
  const [headers, ...rows] = workbook.worksheets[0]
    .getSheetValues()
    .slice(1)
    .map(values => values.slice(1));
  return {
    fileName: download.suggestedFilename(),
    rows: rows.map(row => Object.fromEntries(row.map((value, index) => [headers[index], value]))),
  };
}

/** Opens a month, such as "June 2026", through the month picker. */
export async function chooseMonth(page, monthName) {
  await pressButton(page, /^\w+ \d{4}$/);
  await page.getByRole('radio', { name: monthName, exact: true }).click();
}

/** Resolves with the width of each line of the text in `locator`, clipped parts included. */
export function getLineWidths(locator) {
  return locator.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()].map(rectangle => rectangle.width);
  });
}
