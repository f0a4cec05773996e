import { getLogIds } from '../support/createTestFamily';
import { createFamilyWithHistory, readEntryIds, settleDays } from '../support/history';

jest.useFakeTimers();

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
  });

  test('the file of a month that the backup lacks is removed', async () => {
    const { device, restoreBackup } = await settleAfterBackup();

    restoreBackup();
    await device.syncNow();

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

  test('a failed flush during the download does not stop the queue from being sent', async () => {
    const { server, device, logCard, restoreBackup } = await settleAfterBackup();
    device.platformAdapters.lifecycle.setForeground(false);
    const entryId = await logCard();
    await device.services.sync.flush();
    restoreBackup();
    device.network.failNextRequest('POST /ops');
    device.network.intercept('GET /changes', async (forwardRequest, { params }) => {
      if (!params.cursor) await Promise.allSettled([device.services.sync.flush()]);
      return forwardRequest();
    });

    device.platformAdapters.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(server.getFamilyData().entries).toHaveProperty(entryId);
  });
});
