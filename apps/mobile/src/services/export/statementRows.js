import { ENTRY_KIND_NAMES } from '../../config/entryKinds';
import { getChildName } from '../../utils/children';
import { getEntryWallClock, MS_PER_DAY } from '../../utils/dates';

const SECONDS_PER_DAY = 86_400;
/** The spreadsheet date serial of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

const DATE_FORMAT = 'yyyy-mm-dd';
// "_W" pads a number by the width of a W, away from the text in the next column.
const TIME_FORMAT = 'hh:mm_W';
const POINTS_FORMAT = '+#,##0_W;-#,##0_W;0_W';
const BALANCE_FORMAT = '#,##0_W';

/** `width` is in characters. */
const COLUMNS = [
  { header: 'Date', width: 12 },
  { header: 'Time', width: 8 },
  { header: 'Type', width: 13 },
  { header: 'Title', width: 32 },
  { header: 'Points', width: 9 },
  { header: 'Settlement', width: 39 },
  { header: 'Balance after', width: 14 },
];
const CHILD_COLUMN = { header: 'Child', width: 22 };

const createNumberCell = (value, format) => ({ t: 'n', v: value, z: format });

// Spreadsheets read "_x0041_" as the character U+0041, and SheetJS does not escape it.
const escapeCellText = text => text.replace(/_(?=x[0-9a-fA-F]{4}_)/g, '_x005F_');

// SheetJS shifts `Date` cells by the device's time zone, so both cells are plain serials.
function createDateAndTimeCells(entry) {
  const timestamp = getEntryWallClock(entry).getTime();
  const dayCount = Math.floor(timestamp / MS_PER_DAY);
  const secondOfDay = Math.floor((timestamp - dayCount * MS_PER_DAY) / 1000);

  return {
    dateCell: createNumberCell(UNIX_EPOCH_SERIAL + dayCount, DATE_FORMAT),
    timeCell: createNumberCell(secondOfDay / SECONDS_PER_DAY, TIME_FORMAT),
  };
}

/**
 * @param {Record<string, {name: string}>} children Every child by id, archived ones included.
 * @returns {{columns: {header: string, width: number}[], createRow: (entry: object) => unknown[]}}
 *   `createRow` keeps a running balance per child, so call it once per entry, in statement order.
 */
export function createRowBuilder(children) {
  const hasChildColumn = Object.keys(children).length > 1;
  const balances = {};

  function createRow(entry) {
    const { dateCell, timeCell } = createDateAndTimeCells(entry);
    balances[entry.childId] = (balances[entry.childId] ?? 0) + entry.points;

    const row = [
      dateCell,
      timeCell,
      ENTRY_KIND_NAMES[entry.kind],
      escapeCellText(entry.titleSnapshot),
      createNumberCell(entry.points, POINTS_FORMAT),
      entry.settlementId,
      createNumberCell(balances[entry.childId], BALANCE_FORMAT),
    ];
    if (hasChildColumn) row.push(escapeCellText(getChildName(children[entry.childId])));
    return row;
  }

  return { columns: hasChildColumn ? [...COLUMNS, CHILD_COLUMN] : COLUMNS, createRow };
}
