import { setUpStorage } from '../support/api.js';
import { setUpApiProcesses } from '../support/apiProcess.js';
import { createFamily, NEW_PIN, PIN } from '../support/families.js';
import { buildCard, buildOp } from '../support/ops.js';
import { createScenario } from '../support/scenario.js';
import { pullState } from '../support/sync.js';
import { CASES, sendCase } from './cases.js';

const storage = setUpStorage();
const startApiProcess = setUpApiProcesses(storage);
let api;

beforeEach(async () => {
  api = await startApiProcess({ LOG_LEVEL: 'debug' });
});

/** Stops the server first, so that its output is complete. */
async function readLogLines() {
  await api.kill('SIGTERM');
  return api
    .getOutput()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('a request is logged with the allowed fields only', async () => {
  await fetch(`${api.url}/join/${'x'.repeat(32)}?from=Grandma`);

  expect((await readLogLines()).find(line => line.msg === 'request')).toEqual({
    level: 30,
    time: expect.any(String),
    pid: expect.any(Number),
    msg: 'request',
    method: 'GET',
    route: '/join/:code',
    status: 404,
    code: 'invite_not_found',
    durationMs: expect.any(Number),
  });
});

test('no operation or op logs a secret, a code, an address or family text', async () => {
  const scenario = await createScenario(api);
  const { parent, inviteCode, recoveryCode, card, reward, child, state } = scenario;
  await fetch(`${api.url}/join/${inviteCode}`);
  await parent.get(`/unknown/${inviteCode}`);
  await parent.post('/ops', `{"title": ${card.title}`, { 'Content-Type': 'application/json' });
  for (const testCase of CASES.toReversed()) {
    await sendCase(parent, testCase, testCase.build(scenario));
  }

  const logLines = await readLogLines();

  const secrets = [parent.deviceSecret, PIN.pinHash, NEW_PIN.pinHash, inviteCode, recoveryCode];
  const familyTexts = [state.family.name, card.title, reward.title, child.name, 'Kitchen'];
  const privateValues = [...secrets, ...familyTexts, '127.0.0.1'];
  expect(logLines.length).toBeGreaterThan(CASES.length);
  expect(privateValues.filter(value => api.getOutput().includes(value))).toEqual([]);
});

test('an address that a proxy forwards with its port is not logged', async () => {
  api = await startApiProcess({ TRUST_PROXY: '1' });
  const headers = { 'X-Forwarded-For': '192.0.2.1:4711' };

  await fetch(`${api.url}/join/${'x'.repeat(32)}`, { headers });

  await api.kill('SIGTERM');
  expect(api.getOutput()).not.toContain('192.0.2.1');
});

describe('a database error that quotes family text', () => {
  const TITLE = 'Wet the bed';
  let parent;
  let response;

  beforeAll(() =>
    storage.database.query("ALTER TABLE cards ADD CHECK (icon <> 'fail' OR title::integer > 0)")
  );

  beforeEach(async () => {
    parent = await createFamily(api);
    const cards = [buildCard(parent), buildCard(parent, { title: TITLE, icon: 'fail' })];
    response = await parent.post('/ops', {
      ops: cards.map(card => buildOp(parent, 'card.save', card)),
    });
  });

  test('is logged by its code, without the text', async () => {
    const errorLine = (await readLogLines()).find(line => line.msg === 'request failed');

    expect(errorLine).toMatchObject({ route: '/ops', error: { code: '22P02' } });
    expect(api.getOutput()).not.toContain(TITLE);
  });

  test('is answered without details', () => {
    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'The server failed to process the request.',
    });
  });

  test('rolls back the whole batch', async () => {
    expect(await pullState(parent)).toMatchObject({ cards: [], lastProcessedOpId: null });
  });
});
