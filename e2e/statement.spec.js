import { openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { setFontScale } from './support/fontScale.js';
import { goOffline } from './support/network.js';
import { chooseMonth, exportStatement, getLineWidths } from './support/statement.js';
import { VIEWPORTS } from './support/viewports.js';

const newYorkEntry = {
  title: 'Read a book',
  points: 15,
  loggedAt: '2026-06-30T23:56:00-04:00',
  utcOffsetMinutes: -240,
};

/** A `beforeLoad` option: results depend on neither the real date nor the time of day. */
const setClockToJuly15 = page => page.clock.setSystemTime('2026-07-15T12:00:00Z');

test('shows a New York tap on its own date and time in Tokyo', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ settledEntries: [newYorkEntry] });
  const page = await openDevice({ family, timezoneId: 'Asia/Tokyo', beforeLoad: setClockToJuly15 });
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

test("replaces a day's unsettled mark with its net when another device settles", async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({
    settledEntries: [{ title: 'Tidy room', points: 10, loggedAt: '2026-07-14T12:00:00Z' }],
    entries: [newYorkEntry],
  });
  const page = await openDevice({ family, beforeLoad: setClockToJuly15 });
  await openTab(page, 'Statement');
  await chooseMonth(page, 'June 2026');
  const day = page.getByRole('radio', { name: 'Tuesday, 30 June' });
  await expect(day).toHaveAccessibleName(/not settled yet$/);

  await family.settleLog();

  await expect(day).toHaveAccessibleName(/net \+15, deposits$/);
});

test("draws the week's points in the Insights chart", async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({
    settledEntries: [
      { title: 'Tidy room', points: 32, loggedAt: '2026-07-14T12:00:00Z' },
      { title: 'Shouting', points: -5, loggedAt: '2026-07-14T13:00:00Z' },
    ],
  });
  const page = await openDevice({ family, beforeLoad: setClockToJuly15 });
  await openTab(page, 'Statement');

  await pressButton(page, 'Insights');

  await expect(page.getByRole('img', { name: /^Week of / }).getByText('+27')).toBeVisible();
});

test.describe('a calendar day at 320 dp', () => {
  let day;

  test.beforeEach(async ({ seedFamily, openDevice }) => {
    const loggedAt = '2026-07-14T12:00:00Z';
    const entry = { title: 'Birthday', points: 999, loggedAt, utcOffsetMinutes: 0 };
    const page = await openDevice({
      family: await seedFamily({ settledEntries: Array(11).fill(entry) }),
      viewport: VIEWPORTS.small,
      beforeLoad: setClockToJuly15,
    });
    await openTab(page, 'Statement');
    day = page.getByRole('radio', { name: 'Tuesday, 14 July, net' });
  });

  test('is a 44 dp touch target', async () => {
    const { width, height } = await day.boundingBox();

    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  });

  test('shows every digit of a five-digit net on one line at 200% text', async () => {
    await setFontScale(day.page(), 2);
    await expect(day.getByText('14')).not.toHaveCSS('font-size', '14px');

    const lineWidths = await getLineWidths(day.getByText('+10,989'));

    expect(lineWidths).toHaveLength(1);
    expect(lineWidths[0]).toBeLessThanOrEqual(await day.evaluate(element => element.clientWidth));
  });
});
