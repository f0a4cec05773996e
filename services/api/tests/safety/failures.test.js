import fs from 'node:fs/promises';
import path from 'node:path';
import { setUpStorage } from '../support/api.js';
import { setUpApiProcesses } from '../support/apiProcess.js';
import { createClient, runConcurrently } from '../support/client.js';
import { dropApiConnections, waitForLockWaiters, withFamilyLock } from '../support/database.js';
import { createFamily } from '../support/families.js';
import { buildFile, createPendingMedia, startPartialUpload } from '../support/media.js';
import { buildTapOp, createCard, getOutcome, pushOps, tapCard } from '../support/ops.js';
import { pullRow, pullState, startIdlePoll } from '../support/sync.js';
import { waitUntil } from '../support/waitUntil.js';

const startApiProcess = setUpApiProcesses(setUpStorage());
let api;
let parent;
let card;

beforeEach(async () => {
  api = await startApiProcess();
  parent = await createFamily(api);
  card = await createCard(parent);
});

async function pullEntryIds(device) {
  return (await pullState(device)).entries.map(entry => entry.id).sort();
}

/** Resends `ops` until the server answers, as a device does. */
function pushWithRetries(ops) {
  return waitUntil(async () => (await parent.post('/ops', { ops })).body.results);
}

describe('after SIGKILL under load', () => {
  let ops;
  let acknowledgedIds;

  beforeEach(async () => {
    ops = Array.from({ length: 200 }, () => buildTapOp(parent, card));
    acknowledgedIds = [];
    const queue = [...ops];

    async function pushQueuedOps() {
      for (let op = queue.shift(); op; op = queue.shift()) {
        await pushOps(parent, [op]);
        acknowledgedIds.push(op.payload.id);
        if (acknowledgedIds.length === 50) await api.kill('SIGKILL');
      }
    }
    await runConcurrently(8, () => Promise.allSettled([pushQueuedOps()]));
    parent = createClient(await startApiProcess(), parent);
  });

  test('every acknowledged tap is stored', async () => {
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(50);
    expect(await pullEntryIds(parent)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  test('resending the queue stores each tap once', async () => {
    const results = await pushOps(parent, ops);

    expect(results.map(getOutcome)).toEqual(Array(200).fill('applied'));
    expect(await pullEntryIds(parent)).toEqual(ops.map(op => op.payload.id).sort());
  });
});

describe('when the database drops its connections', () => {
  function pushInterruptedBatch(ops) {
    return withFamilyLock(api.database, parent.familyId, async () => {
      const request = parent.post('/ops', { ops });
      await waitForLockWaiters(api.database, 1);
      await dropApiConnections(api.database);
      return request;
    });
  }

  test('an interrupted batch answers 503', async () => {
    const response = await pushInterruptedBatch([buildTapOp(parent, card)]);

    expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
  });

  test('the retry of an interrupted batch is applied', async () => {
    const ops = [buildTapOp(parent, card)];
    await pushInterruptedBatch(ops);

    expect(await pushWithRetries(ops)).toMatchObject([{ status: 'applied' }]);
  });

  test('devices that retry under load store each tap once', async () => {
    const ops = Array.from({ length: 100 }, () => buildTapOp(parent, card));
    const queue = [...ops.entries()];

    await runConcurrently(5, async () => {
      while (queue.length > 0) {
        const [index, op] = queue.shift();
        if (index % 20 === 10) await dropApiConnections(api.database);
        await pushWithRetries([op]);
      }
    });

    expect(await pullEntryIds(parent)).toEqual(ops.map(op => op.payload.id).sort());
  });

  test('health answers 503 until the database is back', async () => {
    const getHealthStatus = async () => (await fetch(`${api.url}/health`)).status;
    await api.database.allowConnections(false);
    await dropApiConnections(api.database);

    const outageStatus = await getHealthStatus();
    await api.database.allowConnections(true);

    expect(outageStatus).toBe(503);
    await waitUntil(async () => (await getHealthStatus()) === 200);
  });

  test('a waiting poll gets a tap that another process took while LISTEN was down', async () => {
    const otherDevice = createClient(await startApiProcess({ DATABASE_POOL_SIZE: '1' }), parent);
    const poll = await startIdlePoll(parent);
    await api.database.allowConnections(false);
    await dropApiConnections(api.database, 'LISTEN%');
    await waitUntil(() => api.getOutput().includes('LISTEN failed'));

    const tap = await tapCard(otherDevice, card);
    await api.database.allowConnections(true);

    expect((await poll.response).body.entries).toMatchObject([{ id: tap.id }]);
  });
});

describe('a failed media write', () => {
  const file = buildFile('image/jpeg', 500_000);
  let media;
  let contentPath;

  beforeEach(async () => {
    media = await createPendingMedia(parent, { sizeBytes: file.length });
    contentPath = `/media/${media.id}/content`;
  });

  /** Uploads while a regular file is at the path of the directory. */
  async function uploadWithoutDirectory(directoryName) {
    const directory = path.join(api.mediaDirectory, directoryName);
    await fs.rm(directory, { recursive: true, force: true });
    await fs.writeFile(directory, '');
    const response = await parent.put(contentPath, file);
    await fs.rm(directory);
    await fs.mkdir(directory);
    return response;
  }

  describe.each([
    ['while receiving', () => 'partial'],
    ['while moving the file into place', () => parent.familyId],
  ])('%s', (_, getDirectoryName) => {
    test('is not acknowledged, and leaves the media pending', async () => {
      const response = await uploadWithoutDirectory(getDirectoryName());

      expect(response.body.code).toBe('internal_error');
      expect(await pullRow(parent, 'media', media.id)).toEqual(media);
    });

    test('succeeds on a retry', async () => {
      await uploadWithoutDirectory(getDirectoryName());

      await parent.put(contentPath, file);

      expect(file.equals((await parent.get(contentPath)).body)).toBe(true);
    });
  });

  test('caused by SIGKILL succeeds on a retry', async () => {
    await startPartialUpload(parent, media, file);
    await api.kill('SIGKILL');
    parent = createClient(await startApiProcess(), parent);

    await parent.put(contentPath, file);

    expect(file.equals((await parent.get(contentPath)).body)).toBe(true);
  });
});
