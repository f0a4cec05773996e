import { findSettledEntry } from '../../src/services/findSettledEntry';
import { createTestFamily, settleLog } from '../support/createTestFamily';

test('finds an entry that was settled in an earlier month', async () => {
  const { device, child } = await createTestFamily({ balance: 10 });
  const fields = { childId: child.id, kind: 'deposit', title: 'Helped', icon: '⭐', points: 5 };
  const entryId = await device.services.entries.addEntry({ ...fields, day: '2020-03-14' });
  await settleLog(device);

  const entry = await findSettledEntry(device.services, entryId);

  expect(entry).toMatchObject({ id: entryId, titleSnapshot: 'Helped' });
});

test('resolves with null for an unknown entry', async () => {
  const { device } = await createTestFamily({ balance: 10 });

  expect(await findSettledEntry(device.services, 'unknown')).toBeNull();
});
