import { readInsights } from '../../src/services/readInsights';
import { createTestClock } from '../support/createTestClock';
import { createTestFamily } from '../support/createTestFamily';
import { seedEntries, seedSettlement } from '../support/seedEntries';

const OPTIONS = { month: '2027-01', today: '2027-01-02', firstWeekdayIndex: 1 };

let family;
let buildTap;

beforeEach(async () => {
  const clock = createTestClock('2027-01-02T18:00:00Z');
  family = await createTestFamily({ clock, cards: [{ points: 10 }] });
  buildTap = day => ({ time: `${day}T08:00:00Z`, card: family.cards[0] });
});

test('charts a week that started two months earlier', async () => {
  await seedSettlement(family, [buildTap('2026-11-23')]);

  const { weeks } = await readInsights(family.device.services, OPTIONS);

  expect(weeks[0]).toMatchObject({ firstDay: '2026-11-23', net: 10 });
});

test("charts all of a past month's last week", async () => {
  await seedSettlement(family, ['2026-12-31', '2027-01-01'].map(buildTap));

  const { weeks } = await readInsights(family.device.services, { ...OPTIONS, month: '2026-12' });

  expect(weeks.at(-1)).toMatchObject({ firstDay: '2026-12-28', net: 20 });
});

test('counts days that wait for settlement in a streak', async () => {
  await seedSettlement(family, [buildTap('2026-12-30')]);
  await seedEntries(family, ['2026-12-31', '2027-01-01'].map(buildTap));

  const { streaks } = await readInsights(family.device.services, OPTIONS);

  expect(streaks).toMatchObject([{ dayCount: 3 }]);
});

test('does not count a reversed deposit', async () => {
  const [entryId] = await seedSettlement(family, ['2027-01-01', '2027-01-02'].map(buildTap));
  await family.device.services.ledger.correctEntry({ entryId, reason: 'Tapped by mistake' });

  const { deposits } = await readInsights(family.device.services, OPTIONS);

  expect(deposits).toMatchObject([{ count: 1 }]);
});
