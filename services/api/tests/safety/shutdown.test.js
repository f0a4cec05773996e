import { setUpStorage } from '../support/api.js';
import { setUpApiProcesses } from '../support/apiProcess.js';
import { waitForLockWaiters, withFamilyLock } from '../support/database.js';
import { createFamily } from '../support/families.js';
import { buildFile, createPendingMedia, startPartialUpload } from '../support/media.js';
import { buildEntry, pushOp } from '../support/ops.js';
import { startIdlePoll } from '../support/sync.js';
import { waitUntil } from '../support/waitUntil.js';

const startApiProcess = setUpApiProcesses(setUpStorage());
let api;
let parent;
let exitCode;

beforeEach(async () => {
  api = await startApiProcess();
  parent = await createFamily(api);
});

async function sendSigterm() {
  exitCode = api.kill('SIGTERM');
  await waitUntil(() => api.getOutput().includes('draining'));
}

describe('SIGTERM ends the process with status 0', () => {
  test('after answering a waiting poll', async () => {
    const poll = await startIdlePoll(parent);

    await sendSigterm();

    expect((await poll.response).body).toMatchObject({ cursor: poll.cursor, entries: [] });
    expect(await exitCode).toBe(0);
  });

  test('after committing a running write', async () => {
    let outcome;

    await withFamilyLock(api.database, parent.familyId, async () => {
      outcome = pushOp(parent, 'entry.add', buildEntry(parent));
      await waitForLockWaiters(api.database, 1);
      await sendSigterm();
    });

    expect(await outcome).toBe('applied');
    expect(await exitCode).toBe(0);
  });

  test('after storing a running upload', async () => {
    const upload = await startPartialUpload(parent, await createPendingMedia(parent), buildFile());

    await sendSigterm();

    expect((await upload.finish()).status).toBe(204);
    expect(await exitCode).toBe(0);
  });
});
