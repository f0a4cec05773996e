import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { selectAllChildren, selectSelectedChild } from '../../src/store/selectors/children';
import { selectReminder } from '../../src/store/selectors/reminder';
import { createTestDevice } from '../support/createTestDevice';
import { createTestFamily, getLogIds, settleLog, TEST_PIN } from '../support/createTestFamily';
import { captureEvidence, createFamilyWithCard } from '../support/evidence';

// What a device of format version 1 holds. Never edit it: add a directory for each later version.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/deviceStorageV1');

const readFixture = (...segments) =>
  readFileSync(path.join(FIXTURE_DIRECTORY, ...segments), 'utf8');
const readStoredFile = (device, fileName) => JSON.parse(device.storage.files.get(fileName));

const MEDIA_FILE_NAMES = JSON.parse(readFixture('mediaFileNames.json'));

/** The names of the stored files and secure values, with one name for all month files. */
function getStoredNames({ storage }) {
  return new Set(storage.getStoredKeys().map(name => name.replace(/\d{4}-\d\d/, 'YYYY-MM')));
}

async function startFixtureDevice() {
  const device = createTestDevice();
  for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, 'files'))) {
    device.storage.files.set(fileName, readFixture('files', fileName));
  }
  for (const [key, value] of Object.entries(JSON.parse(readFixture('secureValues.json')))) {
    device.storage.secureValues.set(key, value);
  }
  for (const fileName of MEDIA_FILE_NAMES) {
    device.storedMediaFiles.set(fileName, Buffer.from(fileName));
  }
  device.setOffline(true);
  await device.services.session.start();
  return device;
}

describe('storage of format version 1', () => {
  test('has every file and secure value that the app writes', async () => {
    const family = await createFamilyWithCard({ balance: 10 });
    const { preferences, parentMode } = family.device.services;
    await captureEvidence(family);
    await preferences.update({ selectedChildId: family.child.id });
    await Promise.allSettled([parentMode.unlock('0000')]);

    expect(getStoredNames(await startFixtureDevice())).toEqual(getStoredNames(family.device));
  });

  test('gives the balances', async () => {
    const device = await startFixtureDevice();

    expect(selectAllChildren(device.getState())).toMatchObject([
      { name: 'Mia', balance: 40 },
      { name: 'Leo', balance: 0 },
    ]);
  });

  test('gives the confirmed and the waiting tap', async () => {
    expect(getLogIds(await startFixtureDevice())).toHaveLength(2);
  });

  test('gives the refused change', async () => {
    const device = await startFixtureDevice();

    expect(device.getState().rejectedOps).toMatchObject([{ code: 'entry_settled' }]);
  });

  test('gives the history', async () => {
    const { services, getState } = await startFixtureDevice();

    const months = await Promise.all(getState().historyMonths.map(services.history.readMonth));

    const points = months.map(month => Object.values(month.entries).map(entry => entry.points));
    expect(points).toEqual([[40, 15], [-15]]);
  });

  test('gives the chosen child', async () => {
    const device = await startFixtureDevice();

    expect(selectSelectedChild(device.getState()).name).toBe('Leo');
  });

  test('gives the waiting upload', async () => {
    const device = await startFixtureDevice();

    const { uploads } = await device.waitForState(state => Object.keys(state.uploads).length > 0);

    expect(Object.values(uploads)).toMatchObject([{ type: 'photo' }]);
  });

  test('gives the capture in progress', async () => {
    const { media } = (await startFixtureDevice()).services;

    expect(await media.recoverDraft()).toMatchObject({ evidence: { type: 'video' } });
  });

  test('keeps the files of the upload and the capture', async () => {
    const device = await startFixtureDevice();

    await device.services.media.recoverDraft();

    expect([...device.storedMediaFiles.keys()]).toEqual(MEDIA_FILE_NAMES);
  });

  test('gives the reminder', async () => {
    const device = await startFixtureDevice();

    expect(selectReminder(device.getState())).toEqual({
      isEnabled: true,
      time: { hour: 19, minute: 30 },
    });
  });

  test('unlocks offline', async () => {
    const device = await startFixtureDevice();

    await device.services.parentMode.unlock(TEST_PIN);

    expect(device.getState().isParentMode).toBe(true);
  });

  test('counts the earlier wrong PIN', async () => {
    const { parentMode } = (await startFixtureDevice()).services;

    await expect(parentMode.unlock('0000')).rejects.toMatchObject({ details: { attemptsLeft: 3 } });
  });

  test('retries the unanswered redemption with its id', async () => {
    const device = await startFixtureDevice();
    const [{ id }] = readStoredFile(device, 'requests.json').records;
    const [child] = selectAllChildren(device.getState());
    const [reward] = Object.values(device.getState().data.rewards);
    // The waiting tap is sent first, and the fake API does not know this family.
    device.network.intercept('POST /ops', (_forwardRequest, { body }) => ({
      status: 200,
      data: { results: body.ops.map(({ opId }) => ({ opId, status: 'applied' })) },
    }));
    device.setOffline(false);

    await Promise.allSettled([
      device.services.ledger.redeem({ childId: child.id, reward, pin: TEST_PIN }),
    ]);

    expect(device.network.getRequests('POST /redemptions')).toMatchObject([{ body: { id } }]);
  });
});

describe('a field that the app does not know', () => {
  test('in a response is saved, and does not stop the sync', async () => {
    const { device, logCard } = await createTestFamily({ cards: [{}] });
    device.platformAdapters.lifecycle.setForeground(false);
    device.network.intercept('GET /changes', async forwardRequest => {
      const { status, data } = await forwardRequest();
      const entries = data.entries.map(entry => ({ ...entry, mood: { name: 'proud' } }));
      return { status, data: { ...data, entries, badges: [{ id: 'badge' }] } };
    });
    const entryId = await logCard();

    await device.syncNow();
    await device.restart();

    expect(device.getState().data.entries[entryId].mood).toEqual({ name: 'proud' });
  });

  test.each(['state', 'queue', 'history'])('in the %s file survives a rewrite', async prefix => {
    const { device, logCard } = await createTestFamily({ balance: 10, cards: [{}] });
    const fileName = [...device.storage.files.keys()].find(name => name.startsWith(prefix));
    const content = { ...readStoredFile(device, fileName), futureField: 1 };
    device.storage.files.set(fileName, JSON.stringify(content));
    await device.restart();

    await device.services.parentMode.unlock(TEST_PIN);
    await logCard();
    await settleLog(device);

    expect(readStoredFile(device, fileName).futureField).toBe(1);
  });
});
