import { randomUUID } from 'node:crypto';
import { setUpApi } from './support/api.js';
import { countOutcomes, createClient } from './support/client.js';
import { waitForLockWaiters, withFamilyLock } from './support/database.js';
import {
  createFamily,
  createInviteCode,
  enterPin,
  joinDevice,
  requestJoin,
} from './support/families.js';
import { applyOp } from './support/ops.js';
import { pullRow, pullState, startIdlePoll } from './support/sync.js';

const api = setUpApi();
let parent;
let tablet;

beforeEach(async () => {
  parent = await createFamily(api);
  tablet = await joinDevice(parent);
});

describe('authentication', () => {
  test.each([
    ['a wrong secret', { deviceSecret: 'wrong' }],
    ['an empty secret', { deviceSecret: '' }],
    ['an unknown id', { deviceId: randomUUID() }],
    ['a malformed id', { deviceId: 'tablet' }],
  ])('refuses %s', async (_, fields) => {
    const response = await createClient(api, { ...tablet, ...fields }).get('/changes');

    expect([response.status, response.body.code]).toEqual([401, 'invalid_credentials']);
  });

  test('does not update lastSeenAt for 5 minutes', async () => {
    const { cursor } = await pullState(tablet);
    api.clock.advanceSeconds(299);

    expect((await pullState(tablet, cursor)).devices).toEqual([]);
  });

  test('updates lastSeenAt after 5 minutes', async () => {
    api.clock.advanceSeconds(300);

    expect(await pullRow(tablet, 'devices', tablet.deviceId)).toMatchObject({
      joinedAt: api.clock.getTimestamp(-300),
      lastSeenAt: api.clock.getTimestamp(),
    });
  });
});

describe('editing a device', () => {
  test('changes its label', async () => {
    await applyOp(parent, 'device.rename', { id: tablet.deviceId, label: 'Kitchen' });

    expect((await pullRow(tablet, 'devices', tablet.deviceId)).label).toBe('Kitchen');
  });

  test('sets its child and fee setting', async () => {
    const settings = { id: tablet.deviceId, childId: parent.childId, feesNeedPin: true };

    await applyOp(parent, 'device.configure', settings);

    expect(await pullRow(tablet, 'devices', tablet.deviceId)).toMatchObject(settings);
  });
});

describe('removing a device', () => {
  const removeTablet = () => parent.delete(`/devices/${tablet.deviceId}`);

  test('answers its waiting poll with device_removed', async () => {
    const poll = await startIdlePoll(tablet);

    await removeTablet();

    const response = await poll.response;
    expect([response.status, response.body.code]).toEqual([403, 'device_removed']);
  });

  test('keeps its row, for the label on its entries', async () => {
    await removeTablet();

    expect(await pullRow(parent, 'devices', tablet.deviceId)).toMatchObject({
      label: 'Tablet',
      removed: true,
    });
  });

  test('succeeds when repeated', async () => {
    await removeTablet();

    expect((await removeTablet()).status).toBe(204);
  });

  test('revokes the current invite', async () => {
    const code = await createInviteCode(parent);

    await removeTablet();

    expect((await requestJoin(api, code)).body.code).toBe('invite_revoked');
  });

  test('voids credentials that were never used', async () => {
    const { body: unusedCredentials } = await requestJoin(api, await createInviteCode(parent));

    await removeTablet();

    const response = await createClient(api, unusedCredentials).get('/changes');
    expect(response.body.code).toBe('invalid_credentials');
  });

  test('lets a device leave', async () => {
    await parent.delete(`/devices/${parent.deviceId}`);

    expect((await parent.get('/changes')).body.code).toBe('device_removed');
  });

  test('is refused for the last device', async () => {
    await removeTablet();

    expect((await parent.delete(`/devices/${parent.deviceId}`)).body.code).toBe('last_device');
  });

  test('leaves one of two devices that remove each other', async () => {
    await enterPin(tablet);
    let requests;

    await withFamilyLock(api.database, parent.familyId, async () => {
      requests = [removeTablet(), tablet.delete(`/devices/${parent.deviceId}`)];
      await waitForLockWaiters(api.database, 2);
    });

    expect(countOutcomes(await Promise.all(requests))).toEqual({ ok: 1, device_removed: 1 });
  });
});
