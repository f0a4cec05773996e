import { findSettledEntry } from '../../src/services/findSettledEntry';
import { createTestFamily } from '../support/createTestFamily';
import { seedSettlement } from '../support/seedEntries';

const MONTHS = ['2020-01', '2020-02', '2020-06', '2021-06'];

let services;
let entryIdsByMonth;
let recentEntryId;
let readMonth;

beforeEach(async () => {
  const family = await createTestFamily();
  const times = [...MONTHS.map(month => `${month}-14T12:00:00Z`), new Date().toISOString()];
  const entryIds = await seedSettlement(
    family,
    times.map(time => ({ time }))
  );
  services = family.device.services;
  entryIdsByMonth = Object.fromEntries(MONTHS.map((month, index) => [month, entryIds[index]]));
  recentEntryId = entryIds.at(-1);
  readMonth = jest.spyOn(services.history, 'readMonth');
});

test.each(MONTHS)('finds an entry of %s from another month', async month => {
  const entry = await findSettledEntry(services, entryIdsByMonth[month], '2020-04');

  expect(entry).toMatchObject({ id: entryIdsByMonth[month], status: 'settled' });
});

test('reads no month that is further from the start than the entry', async () => {
  await findSettledEntry(services, entryIdsByMonth['2020-01'], '2020-02');

  expect(readMonth.mock.calls).toEqual([['2020-02'], ['2020-01']]);
});

test('reads no month for a recent entry', async () => {
  const entry = await findSettledEntry(services, recentEntryId, '2020-01');

  expect(entry.id).toBe(recentEntryId);
  expect(readMonth).not.toHaveBeenCalled();
});

test('resolves with null for an unknown entry', async () => {
  expect(await findSettledEntry(services, 'unknown', '2020-02')).toBeNull();
});
