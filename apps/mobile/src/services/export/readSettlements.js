/**
 * @param {object} options
 * @param {string[]} options.months Every month with settled entries.
 * @param {(month: string) => Promise<import('../../store/reducers/history').MonthData>} options.readMonth
 * @param {(progress: number) => Promise<void>} options.reportProgress Awaited after each month.
 * @returns {Promise<{sequence: number, entries: object[]}[]>} The settlements, oldest first, each
 *   with its entries in no particular order.
 */
export async function readSettlements({ months, readMonth, reportProgress }) {
  const settlementsById = {};

  for (const [index, month] of months.entries()) {
    const { entries, settlements } = await readMonth(month);
    for (const entry of Object.values(entries)) {
      settlementsById[entry.settlementId] ??= { ...settlements[entry.settlementId], entries: [] };
      settlementsById[entry.settlementId].entries.push(entry);
    }
    await reportProgress((index + 1) / months.length);
  }

  return Object.values(settlementsById).sort((first, second) => first.sequence - second.sequence);
}
