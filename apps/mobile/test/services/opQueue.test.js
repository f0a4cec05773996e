import { randomUUID } from 'node:crypto';

import { selectWaitingChangeCount } from '../../src/store/selectors/sync';
import { createTestFamily, getLogIds, settleLog } from '../support/createTestFamily';

const createFamily = () => createTestFamily({ cards: [{}] });
const getServerEntryIds = server => Object.keys(server.getFamilyData().entries);
const getQueuedOps = device => JSON.parse(device.storage.files.get('queue.json')).ops;

/** Collects the length of Today's Log at every update of the store. */
function recordLogLengths(device) {
  const logLengths = new Set();
  device.services.store.subscribe(() => logLengths.add(getLogIds(device).length));
  return logLengths;
}

describe('a tap', () => {
  test('is in the log before it is saved', async () => {
    const { device, logCard } = await createFamily();

    const save = logCard();

    expect(getLogIds(device)).toHaveLength(1);
    await save;
  });

  test('is on disk before it is sent', async () => {
    const { device, logCard } = await createFamily();
    let queuedOpsAtPush;
    device.network.interceptOnce('POST /ops', forwardRequest => {
      queuedOpsAtPush = getQueuedOps(device);
      return forwardRequest();
    });

    const entryId = await logCard();
    await device.syncNow();

    expect(queuedOpsAtPush).toMatchObject([{ payload: { id: entryId } }]);
  });

  test('leaves the queue once it is confirmed', async () => {
    const { device, logCard } = await createFamily();

    await logCard();
    await device.syncNow();

    expect(getQueuedOps(device)).toEqual([]);
  });

  test('is in the log exactly once at every step of its confirmation', async () => {
    const { device, logCard } = await createFamily();
    const logLengths = recordLogLengths(device);

    await logCard();
    await device.syncNow();

    expect([...logLengths]).toEqual([1]);
  });

  test('leaves the identity of the other rows and tables unchanged', async () => {
    const { device, logCard } = await createFamily();
    const firstEntryId = await logCard();
    await device.syncNow();
    const { cards, entries } = device.getState().data;

    await logCard();
    await device.syncNow();

    expect(device.getState().data.cards).toBe(cards);
    expect(device.getState().data.entries[firstEntryId]).toBe(entries[firstEntryId]);
  });

  describe('whose reply is lost', () => {
    async function logCardWithRetry() {
      const { server, device, logCard } = await createFamily();
      device.network.dropNextReply('POST /ops');
      const entryId = await logCard();
      await device.waitForState(state => state.isOffline);
      await device.syncNow();
      return { server, device, entryId };
    }

    test('exists once after the retry', async () => {
      const { server, entryId } = await logCardWithRetry();

      expect(getServerEntryIds(server)).toEqual([entryId]);
    });

    test('shows no failure after the retry', async () => {
      const { device } = await logCardWithRetry();

      expect(device.getState()).toMatchObject({
        isOffline: false,
        pendingOps: [],
        rejectedOps: [],
      });
    });
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'that was saved arrives once after a kill %i write steps later',
    async stepCount => {
      const { server, device, logCard } = await createFamily();
      const entryId = await logCard();
      device.storage.killAfterSteps(stepCount);
      await Promise.allSettled([device.syncNow()]);

      await device.restart();
      const logIdsAtStart = getLogIds(device);
      await device.syncNow();

      expect(logIdsAtStart).toEqual([entryId]);
      expect(getServerEntryIds(server)).toEqual([entryId]);
      expect(device.getState().rejectedOps).toEqual([]);
    }
  );
});

describe('offline', () => {
  test('waiting changes survive a restart', async () => {
    const { device, logCard } = await createFamily();
    device.setOffline(true);
    await Promise.all([logCard(), logCard()]);

    await device.restart();

    expect(selectWaitingChangeCount(device.getState())).toBe(2);
  });

  test('taps made while another device settles arrive unsettled, with their own times', async () => {
    const { device, joinDevice, logCard } = await createFamily();
    const tablet = await joinDevice();
    tablet.setOffline(true);
    await Promise.all([logCard(tablet), logCard(tablet), logCard(tablet)]);
    const taps = tablet.getState().pendingOps.map(op => op.payload);
    await tablet.restart();
    await logCard();
    await settleLog(device);

    tablet.setOffline(false);
    const { data } = await device.waitForState(() => getLogIds(device).length === 3);

    expect(Object.values(data.entries).filter(entry => entry.status === 'today')).toMatchObject(
      taps
    );
  });

  test('an entry that was logged and undone never reappears', async () => {
    const { device, logCard } = await createFamily();
    device.setOffline(true);
    await device.services.entries.undoEntry(await logCard());
    const logLengths = recordLogLengths(device);

    device.setOffline(false);
    await device.syncNow();

    expect([...logLengths]).toEqual([0]);
  });

  test('an op is kept however often its push fails', async () => {
    const { device, logCard } = await createFamily();
    const error = { code: 'internal_error', message: 'Failure' };
    device.network.intercept('POST /ops', () => ({ status: 500, data: error }));
    await logCard();

    await Promise.allSettled(Array.from({ length: 50 }, () => device.services.sync.flush()));

    expect(getQueuedOps(device)).toHaveLength(1);
  });
});

describe('batches', () => {
  async function getBatchesOnReconnect(device) {
    const batches = [];
    device.network.intercept('POST /ops', (forwardRequest, { body }) => {
      batches.push(body);
      return forwardRequest();
    });
    device.setOffline(false);
    await device.syncNow();
    return batches;
  }

  test('hold at most 200 ops', async () => {
    const { device, logCard } = await createFamily();
    device.setOffline(true);
    await Promise.all(Array.from({ length: 450 }, () => logCard()));

    const batches = await getBatchesOnReconnect(device);

    expect(batches.map(batch => batch.ops.length)).toEqual([200, 200, 50]);
  });

  test('stay below 1 MB', async () => {
    const { device } = await createFamily();
    const orderedIds = Array.from({ length: 500 }, () => randomUUID());
    device.setOffline(true);
    await Promise.all(
      Array.from({ length: 60 }, () => device.services.catalog.reorderCards(orderedIds))
    );

    const batches = await getBatchesOnReconnect(device);

    expect(Math.max(...batches.map(batch => JSON.stringify(batch).length))).toBeLessThan(1_000_000);
  });
});

describe('on a full disk', () => {
  async function createFullDevice() {
    const family = await createFamily();
    family.device.setOffline(true);
    const savedEntryId = await family.logCard();
    family.device.storage.setDiskFull(true);
    return { ...family, savedEntryId };
  }

  test('a tap fails and is withdrawn from the log', async () => {
    const { device, logCard, savedEntryId } = await createFullDevice();

    await expect(logCard()).rejects.toThrow('storage_failed');

    expect(getLogIds(device)).toEqual([savedEntryId]);
  });

  test('the earlier queue is intact after a restart', async () => {
    const { device, logCard, savedEntryId } = await createFullDevice();
    await Promise.allSettled([logCard()]);

    await device.restart();

    expect(getLogIds(device)).toEqual([savedEntryId]);
  });

  test('only the saved taps reach the server', async () => {
    const { server, device, logCard, savedEntryId } = await createFullDevice();
    await Promise.allSettled([logCard()]);

    device.setOffline(false);
    await device.syncNow();

    expect(getServerEntryIds(server)).toEqual([savedEntryId]);
  });
});
