import { createTestFamily, getLogIds, settleLog } from '../support/createTestFamily';

/** The tablet undoes an entry offline and taps again, while the first device settles that entry. */
async function undoSettledEntry() {
  const { device, joinDevice, logCard } = await createTestFamily({ cards: [{}] });
  const tablet = await joinDevice();
  const entryId = await logCard(tablet);
  await tablet.syncNow();
  tablet.setOffline(true);
  await tablet.services.entries.undoEntry(entryId);
  const laterEntryId = await logCard(tablet);
  await device.syncNow();
  await settleLog(device);

  tablet.setOffline(false);
  await tablet.syncNow();
  return { device, tablet, entryId, laterEntryId };
}

test('an Undo that arrives after the settlement is reported as refused', async () => {
  const { tablet, entryId } = await undoSettledEntry();

  expect(tablet.getState().rejectedOps).toMatchObject([
    { code: 'entry_settled', op: { type: 'entry.undo', payload: { id: entryId } } },
  ]);
});

test('a refused op no longer affects what the device shows', async () => {
  const { tablet, entryId } = await undoSettledEntry();

  expect(tablet.getState().data.entries[entryId].status).toBe('settled');
});

test('the ops behind a refused one go through', async () => {
  const { device, laterEntryId } = await undoSettledEntry();

  await device.syncNow();

  expect(getLogIds(device)).toEqual([laterEntryId]);
});

test('a refusal is still reported, once, after a restart', async () => {
  const { tablet } = await undoSettledEntry();

  await tablet.restart();
  await tablet.syncNow();

  expect(tablet.getState().rejectedOps).toHaveLength(1);
});

test('a dismissed refusal does not return after a restart', async () => {
  const { tablet } = await undoSettledEntry();

  await tablet.services.sync.dismissRejectedOps();
  await tablet.restart();

  expect(tablet.getState().rejectedOps).toEqual([]);
});

test('a refusal can be dismissed on a full disk', async () => {
  const { tablet } = await undoSettledEntry();
  tablet.storage.setDiskFull(true);

  await tablet.services.sync.dismissRejectedOps();

  expect(tablet.getState().rejectedOps).toEqual([]);
});
