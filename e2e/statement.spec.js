import { openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/network.js';
import { chooseMonth, exportStatement } from './support/statement.js';

const MS_PER_DAY = 86_400_000;

const newYorkEntry = {
  title: 'Read a book',
  points: 15,
  loggedAt: '2026-06-30T23:56:00-04:00',
  utcOffsetMinutes: -240,
};

test('shows a New York tap on its own date and time in Tokyo', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ settledEntries: [newYorkEntry] });
  const page = await openDevice({ family, timezoneId: 'Asia/Tokyo' });
  await openTab(page, 'Statement');

  await chooseMonth(page, 'June 2026');

  await expect(page.getByRole('radio', { name: /Tuesday, 30 June.*net \+15/ })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Read a book, +15, 11:56 PM' })).toBeVisible();
});

test('exports a New York tap with its own date and time in Tokyo', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ settledEntries: [newYorkEntry] });
  const page = await openDevice({ family, timezoneId: 'Asia/Tokyo' });

  const { rows } = await exportStatement(page);

  expect(rows).toMatchObject([
    { Date: new Date('2026-06-30'), Time: new Date('1899-12-30T23:56:00Z') },
  ]);
});

for (const { timezoneId, loggedAt, utcOffsetMinutes } of [
  { timezoneId: 'America/Bogota', loggedAt: '2026-09-01T00:00-05:00', utcOffsetMinutes: -300 },
  { timezoneId: 'Europe/Madrid', loggedAt: '2026-09-01T00:00+02:00', utcOffsetMinutes: 120 },
]) {
  test(`exports midnight on 1 September in ${timezoneId} as that date`, async ({
    seedFamily,
    openDevice,
  }) => {
    const entry = { title: 'Read a book', points: 15, loggedAt, utcOffsetMinutes };
    const family = await seedFamily({ settledEntries: [entry] });
    const page = await openDevice({ family, timezoneId });

    const { rows } = await exportStatement(page);

    expect(rows).toMatchObject([{ Date: new Date('2026-09-01') }]);
  });
}

// Like Hermes, a browser has no Buffer, so SheetJS uses its own UTF-8 encoder.
test('exports accents and emoji unchanged', async ({ seedFamily, openDevice }) => {
  const title = 'Café 宿題 🎉';
  const family = await seedFamily({ settledEntries: [{ title, points: 5 }] });
  const page = await openDevice({ family });

  const { rows } = await exportStatement(page);

  expect(rows).toMatchObject([{ Title: title }]);
});

test('exports while offline', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ balance: 40 }) });
  await goOffline(page);

  const { rows } = await exportStatement(page);

  expect(rows).toMatchObject([{ 'Balance after': 40 }]);
});

test("replaces a day's waiting mark with its net when another device settles", async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({
    balance: 40,
    entries: [newYorkEntry],
  });
  const page = await openDevice({ family });
  await openTab(page, 'Statement');
  await chooseMonth(page, 'June 2026');
  const day = page.getByRole('radio', { name: 'Tuesday, 30 June' });
  await expect(day).toHaveAccessibleName(/waiting to be settled$/);

  await family.settleLog();

  await expect(day).toHaveAccessibleName(/net \+15, deposits$/);
});

test('opens Insights with weekly points, a streak and the most frequent fee', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({
    cards: [
      { title: 'Tidy room', points: 10 },
      { title: 'Shouting', points: -5 },
    ],
    settledEntries: [
      ...[0, 1, 2].map(dayCount => ({
        card: 'Tidy room',
        loggedAt: Date.now() - dayCount * MS_PER_DAY,
        utcOffsetMinutes: 0,
      })),
      { card: 'Shouting', utcOffsetMinutes: 0 },
    ],
  });
  const page = await openDevice({ family, timezoneId: 'UTC' });
  await openTab(page, 'Statement');

  await pressButton(page, 'Insights');

  await expect(page.getByRole('img', { name: /^Week of .*: \+(5|15|25)$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Tidy room, 3 days in a row' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Shouting, 1 time, 1 more than' })).toBeVisible();
});
