import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import moment from 'moment';

import { createApiClient } from '../seed/apiClient.js';
import { DEFAULT_PIN, seedFamily } from '../seed/seedFamily.js';
import { DEMO_CARDS, DEMO_CHILDREN, DEMO_REWARDS } from './demoCatalog.js';
import { buildDemoHistory } from './demoHistory.js';

const FAMILY_NAME = 'The Parkers';

// The database was reset, or someone removed the creating device or changed the PIN.
const LOST_ACCESS_CODES = ['invalid_credentials', 'device_removed', 'pin_incorrect'];

async function addCorrectedFee(family) {
  const loggedAt = moment().subtract(1, 'day').set({ hour: 18, minute: 10 });
  const entries = await family.logEntries([
    { child: 'Leo', card: 'Shouting', loggedAt },
    {
      child: 'Maya',
      title: 'Helped Grandma',
      icon: '🌷',
      points: 20,
      note: 'Carried all the shopping without being asked.',
      loggedAt,
    },
  ]);
  await family.settleEntries(entries, loggedAt);
  await family.correctEntry({ entryId: entries[0].id, reason: 'He was only calling the dog.' });
}

async function createDemoFamily(apiUrl) {
  const family = await seedFamily(apiUrl, {
    name: FAMILY_NAME,
    children: DEMO_CHILDREN,
    cards: DEMO_CARDS.map(({ frequency, ...card }) => card),
    rewards: DEMO_REWARDS,
  });
  const tablet = await family.joinDevice('Kitchen tablet');

  for (const { date, entries } of buildDemoHistory()) {
    await family.settleEntries(await family.logEntries(entries, tablet), date);
  }
  await addCorrectedFee(family);

  // The server dates a redemption itself, so these all fall on the day of creation.
  await family.redeemReward({ child: 'Maya', reward: 'Movie night' });
  await family.redeemReward({ child: 'Leo', reward: 'New scooter' });
  await family.redeemReward({ child: 'Ava', reward: 'Extra bedtime story' });
  await family.requestReward({ child: 'Ava', reward: 'Ice cream' }, tablet);

  await family.logEntries(
    [
      { child: 'Maya', card: 'Brush teeth' },
      { child: 'Ava', card: 'Get dressed by myself' },
      { child: 'Leo', card: 'Feed the dog' },
      { child: 'Maya', card: 'Tidy room' },
    ],
    tablet
  );
  return family;
}

async function openSavedFamily(apiUrl, credentialsPath) {
  if (!existsSync(credentialsPath)) return null;
  const { credentials, pinHash } = JSON.parse(await readFile(credentialsPath, 'utf8'));
  const device = createApiClient(apiUrl, credentials);
  try {
    await device.sendRequest('POST', '/parent-mode', { pinHash });
    return device;
  } catch (error) {
    if (LOST_ACCESS_CODES.includes(error.code)) return null;
    throw error;
  }
}

/**
 * Creates the demo family unless the one in `credentialsPath` still exists.
 *
 * @param {string} apiUrl
 * @param {string} credentialsPath A JSON file that keeps the creating device between runs.
 * @returns {Promise<{name: string, pin: string, invite: {code: string, url: string}}>}
 */
export async function prepareDemoFamily(apiUrl, credentialsPath) {
  let device = await openSavedFamily(apiUrl, credentialsPath);
  if (!device) {
    device = await createDemoFamily(apiUrl);
    const { credentials, pinHash } = device;
    await mkdir(path.dirname(credentialsPath), { recursive: true });
    await writeFile(credentialsPath, JSON.stringify({ credentials, pinHash }));
  }
  return { name: FAMILY_NAME, pin: DEFAULT_PIN, invite: await device.createInvite() };
}
