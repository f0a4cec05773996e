import fs from 'node:fs/promises';
import { setUpApi } from '../support/api.js';
import { dumpFamily } from '../support/database.js';
import { createInviteCode, requestJoin } from '../support/families.js';
import { correctEntry, redeemReward } from '../support/ledger.js';
import { applyOp } from '../support/ops.js';
import { createScenario } from '../support/scenario.js';

const api = setUpApi();
let parent;

beforeEach(async () => {
  const { child, reward, settledEntry, lockedDevice, ...scenario } = await createScenario(api);
  parent = scenario.parent;
  await redeemReward(parent, reward, { childId: child.id });
  await correctEntry(parent, settledEntry);
  await applyOp(parent, 'goal.set', { childId: child.id, rewardId: reward.id });
  await applyOp(parent, 'device.configure', {
    id: parent.deviceId,
    childId: child.id,
    feesNeedPin: true,
  });
  await parent.delete(`/devices/${lockedDevice.deviceId}`);
  await requestJoin(api, await createInviteCode(parent));
});

async function listTablesWithRows() {
  const dump = await dumpFamily(api.database, parent.familyId);
  return Object.keys(dump).filter(table => dump[table].length > 0);
}

test('deleting a family leaves no row in any table', async () => {
  const tablesBefore = await listTablesWithRows();

  await parent.post('/family/delete', { familyName: 'Home' });

  expect(tablesBefore).toHaveLength(11);
  expect(await listTablesWithRows()).toEqual([]);
});

test('deleting a family leaves no file or directory', async () => {
  const namesBefore = await fs.readdir(api.mediaDirectory);

  await parent.post('/family/delete', { familyName: 'Home' });

  expect(namesBefore).toContain(parent.familyId);
  expect(await fs.readdir(api.mediaDirectory, { recursive: true })).toEqual(['partial']);
});
