import { createTestClock } from '../support/createTestClock';
import { startTestDevice } from '../support/createTestDevice';
import { createTestFamily, getLogIds, settleLog } from '../support/createTestFamily';

const isMonthFile = fileName => fileName.startsWith('history-');

/** Adds a 1-point entry on each of `days` and settles them. Resolves with their ids. */
async function settleDays({ device, child }, days) {
  const fields = { childId: child.id, kind: 'deposit', title: 'Helped', icon: '⭐', points: 1 };
  const entryIds = await Promise.all(
    days.map(day => device.services.entries.addEntry({ ...fields, day }))
  );
  await settleLog(device);
  return entryIds;
}

async function createFamilyWithHistory(days = ['2026-11-05', '2027-01-05']) {
  const clock = createTestClock('2027-01-13T12:00:00Z');
  const family = await createTestFamily({ clock, cards: [{}] });
  return { ...family, clock, entryIds: await settleDays(family, days) };
}

async function readEntryIds(device, month) {
  const { entries } = await device.services.history.readMonth(month);
  return Object.keys(entries);
}

test('historyMonths lists the months with settled entries, ascending', async () => {
  const { device } = await createFamilyWithHistory(['2027-01-05', '2026-11-05']);

  expect(device.getState().historyMonths).toEqual(['2026-11', '2027-01']);
});

test('a month can be read offline after a restart', async () => {
  const { device, entryIds } = await createFamilyWithHistory();
  device.setOffline(true);

  await device.restart();

  expect(await readEntryIds(device, '2026-11')).toEqual([entryIds[0]]);
});

test('start-up and a tap touch no month file', async () => {
  const { device, logCard } = await createFamilyWithHistory();
  device.storage.accessedFileNames.length = 0;

  await device.restart();
  await logCard();
  await device.syncNow();

  expect(device.storage.accessedFileNames.filter(isMonthFile)).toEqual([]);
});

test('the state file holds no old entry', async () => {
  const { device } = await createFamilyWithHistory();

  expect(JSON.parse(device.storage.files.get('state.json')).data.entries).toEqual({});
});

test('a loaded month follows later settlements', async () => {
  const family = await createFamilyWithHistory();
  await family.device.services.history.loadMonth('2026-12');

  const entryIds = await settleDays(family, ['2026-12-24']);

  expect(Object.keys(family.device.getState().loadedMonths['2026-12'].entries)).toEqual(entryIds);
});

test('reading a month does not keep it in memory', async () => {
  const { device } = await createFamilyWithHistory();

  await device.services.history.readMonth('2026-11');

  expect(device.getState().loadedMonths).toEqual({});
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
  'history is complete after a kill at step %i of saving a settlement',
  async stepCount => {
    const family = await createFamilyWithHistory();
    const tablet = await family.joinDevice();
    tablet.setOffline(true);
    const [novemberId, decemberId] = await settleDays(family, ['2026-11-20', '2026-12-20']);
    tablet.storage.killAfterSteps(stepCount);
    tablet.setOffline(false);
    await Promise.allSettled([tablet.syncNow()]);

    await tablet.restart();
    await tablet.syncNow();

    expect(await readEntryIds(tablet, '2026-11')).toEqual([family.entryIds[0], novemberId]);
    expect(await readEntryIds(tablet, '2026-12')).toEqual([decemberId]);
  }
);

describe('a damaged month file', () => {
  test('is reported instead of being read as empty', async () => {
    const { device } = await createFamilyWithHistory();
    device.storage.files.set('history-2026-11.json', '');

    await expect(device.services.history.readMonth('2026-11')).rejects.toThrow('storage_failed');
  });

  test('is downloaded again', async () => {
    const { device, entryIds } = await createFamilyWithHistory();
    device.storage.files.set('history-2026-11.json', '');
    await Promise.allSettled([device.services.history.readMonth('2026-11')]);

    await device.syncNow();

    expect(await readEntryIds(device, '2026-11')).toEqual([entryIds[0]]);
  });
});

describe('a first download that is interrupted after one page', () => {
  // A settled entry takes three revisions of the fake API, so these need two pages.
  const ENTRY_COUNT = 700;

  async function interruptDownload() {
    const days = Array(ENTRY_COUNT).fill('2026-11-05');
    const { server, device, clock } = await createFamilyWithHistory(days);
    const tablet = await startTestDevice({ server, clock });
    tablet.network.intercept('GET /changes', (forwardRequest, { params }) =>
      params.cursor ? { status: 502, data: '' } : forwardRequest()
    );
    await tablet.services.session.joinFamily(await device.services.invites.createInvite());
    await tablet.waitForState(state => state.isOffline);
    tablet.network.removeInterceptors();
    return tablet;
  }

  test('publishes its progress but no data', async () => {
    const tablet = await interruptDownload();

    expect(tablet.getState()).toMatchObject({ status: 'downloading', data: { family: null } });
    expect(tablet.getState().downloadProgress).toBeGreaterThan(0);
  });

  test('continues without fetching that page again', async () => {
    const tablet = await interruptDownload();

    await tablet.syncNow();

    const polls = tablet.network.getRequests('GET /changes');
    expect(polls.filter(({ params }) => !params.cursor)).toHaveLength(1);
  });

  test('reports a full disk', async () => {
    const tablet = await interruptDownload();
    tablet.storage.setDiskFull(true);

    await Promise.allSettled([tablet.syncNow()]);

    expect(tablet.getState().pullErrorCode).toBe('storage_failed');
  });

  test('completes after a restart', async () => {
    const tablet = await interruptDownload();

    await tablet.restart();
    await tablet.waitForState(state => state.status === 'ready');

    expect(await readEntryIds(tablet, '2026-11')).toHaveLength(ENTRY_COUNT);
  });
});

describe('after the server is restored from a backup', () => {
  async function settleAfterBackup() {
    const family = await createFamilyWithHistory();
    const restoreBackup = family.server.createBackup();
    await settleDays(family, ['2026-11-20', '2026-12-20']);
    return { ...family, restoreBackup };
  }

  test("the device shows the backup's balance", async () => {
    const { device, restoreBackup } = await settleAfterBackup();

    restoreBackup();
    await device.syncNow();

    expect(device.getState().data.family.balance).toBe(2);
  });

  test('the entries that the backup lacks leave history', async () => {
    const { device, entryIds, restoreBackup } = await settleAfterBackup();

    restoreBackup();
    await device.syncNow();

    expect(await readEntryIds(device, '2026-11')).toEqual([entryIds[0]]);
    expect(device.storage.files.has('history-2026-12.json')).toBe(false);
  });

  test('a tap that was waiting arrives', async () => {
    const { server, device, logCard, restoreBackup } = await settleAfterBackup();
    device.setOffline(true);
    const entryId = await logCard();

    restoreBackup();
    device.setOffline(false);
    await device.syncNow();

    expect(server.getFamilyData().entries).toHaveProperty(entryId);
  });

  test('a queued tap that only the lost database had applied is sent again', async () => {
    const { device, logCard, restoreBackup } = await settleAfterBackup();
    device.platformAdapters.lifecycle.setForeground(false);
    const lostEntryId = await logCard();
    await device.services.sync.flush();
    restoreBackup();
    const laterEntryId = await logCard();

    await device.syncNow();
    await device.syncNow();

    expect(getLogIds(device).sort()).toEqual([lostEntryId, laterEntryId].sort());
    expect(device.getState().pendingOps).toEqual([]);
  });
});
