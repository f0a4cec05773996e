import { createFamilyWithHistory, readEntryIds, settleDays } from '../support/history';

const isMonthFile = fileName => fileName.startsWith('history-');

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

describe('a corrupted month file', () => {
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
