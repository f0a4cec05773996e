import { expect, test } from '../support/fixtures.js';
import { exportStatement } from '../support/statement.js';

test('exports three settled entries with their running balance', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({
    settledEntries: [
      { title: 'Wake up on time', points: 15, loggedAt: '2026-06-01T07:00:00Z' },
      { title: 'Shouting', points: -5, loggedAt: '2026-06-01T16:00:00Z' },
      { title: 'Tidy room', points: 10, loggedAt: '2026-06-02T18:00:00Z' },
    ],
  });
  const page = await openDevice({ family });

  const { fileName, rows } = await exportStatement(page);

  expect(fileName).toMatch(/^statement-\d{4}-\d{2}-\d{2}\.xlsx$/);
  expect(rows).toMatchObject([
    { Type: 'Deposit', Title: 'Wake up on time', Points: 15, 'Balance after': 15 },
    { Type: 'Fee', Title: 'Shouting', Points: -5, 'Balance after': 10 },
    { Type: 'Deposit', Title: 'Tidy room', Points: 10, 'Balance after': 20 },
  ]);
});
