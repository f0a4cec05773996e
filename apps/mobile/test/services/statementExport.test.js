import ExcelJS from 'exceljs';

import { listMonths } from '../../src/utils/months';
import { createTestClock } from '../support/createTestClock';
import { createTestFamily, TEST_PIN } from '../support/createTestFamily';
import { seedEntries, seedSettlement } from '../support/seedEntries';

const HEADERS = ['Date', 'Time', 'Type', 'Title', 'Points', 'Settlement', 'Balance after'];
const time = '2027-01-05T08:00:00Z';

const createFamily = options =>
  createTestFamily({ clock: createTestClock('2027-01-13T12:00:00'), ...options });

/** Reads the shared file with a second library. `columns` holds the cell values by header. */
async function exportStatement(device, onProgress = () => {}) {
  await device.services.statementExport.shareStatement(onProgress);
  const [file] = device.platformAdapters.sharing.shareFile.mock.lastCall;
  const workbook = await new ExcelJS.Workbook().xlsx.load(file.bytes);
  const [sheet] = workbook.worksheets;
  // exceljs numbers rows from 1.
  const columns = Object.fromEntries(
    sheet.columns.map(({ values: [, header, ...values] }) => [header, values])
  );
  return { file, workbook, sheet, columns };
}

const formatTime = date => date.toISOString().slice(11, 16);

describe('file', () => {
  let family;

  beforeEach(async () => {
    family = await createFamily();
    await seedSettlement(family, [{ time }]);
  });

  test("is named after the device's date", async () => {
    const { file } = await exportStatement(family.device);

    expect(file.fileName).toBe('statement-2027-01-13.xlsx');
  });

  test('has one sheet', async () => {
    const { workbook } = await exportStatement(family.device);

    expect(workbook.worksheets.map(sheet => sheet.name)).toEqual(['Statement']);
  });

  test('has no Child column for an only child', async () => {
    const { columns } = await exportStatement(family.device);

    expect(Object.keys(columns)).toEqual(HEADERS);
  });

  test('has a column wide enough for a settlement id', async () => {
    const { sheet, columns } = await exportStatement(family.device);

    expect(sheet.getColumn('F').width).toBeGreaterThan(columns.Settlement[0].length);
  });

  test('is exported on a locked device after an offline start', async () => {
    family.device.setOffline(true);
    await family.device.restart();

    const { columns } = await exportStatement(family.device);

    expect(columns.Points).toEqual([10]);
  });

  test('leaves no month in memory', async () => {
    await exportStatement(family.device);

    expect(family.device.getState().loadedMonths).toEqual({});
  });

  test('is not shared when a month cannot be read', async () => {
    const { storage, services, platformAdapters } = family.device;
    storage.files.delete('history-2027-01.json');

    const result = services.statementExport.shareStatement(() => {});

    await expect(result).rejects.toMatchObject({ code: 'storage_failed' });
    expect(platformAdapters.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('rows', () => {
  test('omit unsettled entries', async () => {
    const family = await createFamily();
    await seedSettlement(family, [{ time, title: 'Settled' }]);
    await seedEntries(family, [{ time, title: 'Unsettled' }]);

    const { columns } = await exportStatement(family.device);

    expect(columns.Title).toEqual(['Settled']);
  });

  test('are ordered by settlement, then by logged time', async () => {
    const family = await createFamily();
    await seedSettlement(family, [
      { time: '2027-01-01T09:00:00Z', title: 'Second' },
      { time: '2026-12-31T09:00:00Z', title: 'First' },
    ]);
    await seedSettlement(family, [{ time: '2026-11-20T09:00:00Z', title: 'Late arrival' }]);

    const { columns } = await exportStatement(family.device);

    expect(columns.Title).toEqual(['First', 'Second', 'Late arrival']);
  });

  test("end each settlement on the server's balanceAfter", async () => {
    const family = await createFamily();
    await seedSettlement(family, [
      { time, points: 15 },
      { time, points: -5 },
    ]);
    await seedSettlement(family, [{ time, points: -25 }]);
    const { settlements } = await family.device.services.history.readMonth('2027-01');

    const { columns } = await exportStatement(family.device);

    const getLastBalance = id => columns['Balance after'][columns.Settlement.lastIndexOf(id)];
    expect(Object.keys(settlements).map(getLastBalance)).toEqual(
      Object.values(settlements).map(settlement => settlement.balanceAfter)
    );
  });

  test('include a redemption and the correction that refunds it', async () => {
    const { device, child, rewards } = await createFamily({ balance: 40, rewards: [{ cost: 30 }] });
    const { ledger } = device.services;
    const { entry } = await ledger.redeem({ childId: child.id, reward: rewards[0], pin: TEST_PIN });
    await ledger.correctEntry({ entryId: entry.id, reason: 'The tablet was flat' });

    const { columns } = await exportStatement(device);

    expect(columns).toMatchObject({
      Type: ['Deposit', 'Redemption', 'Correction'],
      Points: [40, -30, 30],
      'Balance after': [40, 10, 40],
    });
  });

  test('keep a balance per child, named in a last column', async () => {
    const family = await createFamily({ children: [{ name: 'Maya' }, { name: 'Leo' }] });
    const [maya, leo] = family.children;
    await seedSettlement(family, [
      { time: '2027-01-05T08:00:00Z', child: maya, points: 15 },
      { time: '2027-01-05T09:00:00Z', child: leo, points: 7 },
      { time: '2027-01-05T10:00:00Z', child: maya, points: -5 },
    ]);

    const { columns } = await exportStatement(family.device);

    expect(Object.entries(columns).slice(-2)).toEqual([
      ['Balance after', [15, 7, 10]],
      ['Child', ['Maya', 'Leo', 'Maya']],
    ]);
  });

  test('match the server on a new device, over 14 months with an archived card', async () => {
    const family = await createFamily({ cards: [{ points: 10 }] });
    const [card] = family.cards;
    for (const month of listMonths('2025-12', '2027-01')) {
      await seedSettlement(family, [
        { time: `${month}-02T08:00:00Z`, card },
        { time: `${month}-03T08:00:00Z`, points: -3 },
      ]);
    }
    await family.device.services.catalog.saveCard({ ...card, archived: true });
    await family.device.syncNow();
    const newDevice = await family.joinDevice();

    const { columns } = await exportStatement(newDevice);

    expect(columns.Points).toHaveLength(28);
    expect(columns['Balance after'].at(-1)).toBe(family.device.getState().data.family.balance);
  });

  test('keep the running balance from one batch of rows to the next', async () => {
    const family = await createFamily();
    const expectedBalances = Array.from({ length: 2001 }, (_, index) => index + 1);
    await seedSettlement(
      family,
      expectedBalances.map(() => ({ time, points: 1 }))
    );

    const { columns } = await exportStatement(family.device);

    expect(columns['Balance after']).toEqual(expectedBalances);
  });

  test('include a settlement that syncs after its month was read', async () => {
    const family = await createFamily();
    await seedSettlement(family, [{ time }]);
    const { history } = family.device.services;
    const monthBeforeSettlement = await history.readMonth('2027-01');
    jest.spyOn(history, 'readMonth').mockImplementationOnce(async () => {
      await seedSettlement(family, [{ time }]);
      return monthBeforeSettlement;
    });

    const { columns } = await exportStatement(family.device);

    expect(columns['Balance after']).toEqual([10, 20]);
  });
});

describe('cells', () => {
  test.each([
    ['Bogotá', '2026-09-01', '00:00', '-05:00'],
    ['Madrid', '2026-09-01', '00:00', '+02:00'],
    ['New York', '2026-06-30', '23:56', '-04:00'],
  ])('show an entry in %s on %s at %s', async (city, day, localTime, offset) => {
    const family = await createFamily();
    await seedSettlement(family, [{ time: `${day}T${localTime}${offset}` }]);

    const { columns } = await exportStatement(family.device);

    expect(columns.Date).toEqual([new Date(day)]);
    expect(columns.Time.map(formatTime)).toEqual([localTime]);
  });

  test('show taps at 01:45 and, after clocks go back, 01:15 in that order', async () => {
    const family = await createFamily();
    await seedSettlement(family, [
      { time: '2026-11-01T01:15-05:00' },
      { time: '2026-11-01T01:45-04:00' },
    ]);

    const { columns } = await exportStatement(family.device);

    expect(columns.Time.map(formatTime)).toEqual(['01:45', '01:15']);
  });

  test.each(['=1+1', '@home', '+44', '007', '<b>"Tom" & Jerry</b>', '_x0041_', '宿題 🎉'])(
    'keep the title %s as unchanged text',
    async title => {
      const family = await createFamily();
      await seedSettlement(family, [{ time, title }]);

      const { sheet } = await exportStatement(family.device);

      const { type, value } = sheet.getCell('D2');
      expect({ type, value }).toEqual({ type: ExcelJS.ValueType.String, value: title });
    }
  );
});

test('reports increasing progress that ends at 1', async () => {
  const family = await createFamily();
  await seedSettlement(family, [{ time: '2026-12-05T08:00:00Z' }, { time }]);
  const progressValues = [];

  await exportStatement(family.device, progress => progressValues.push(progress));

  expect(progressValues).toEqual([0.25, 0.5, 0.85, 1]);
});
