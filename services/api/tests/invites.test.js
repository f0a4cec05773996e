import supertest from 'supertest';
import { setUpApi } from './support/api.js';
import { countOutcomes, createClient, runConcurrently } from './support/client.js';
import {
  createFamily,
  createInviteCode,
  isInParentMode,
  joinDevice,
  requestJoin,
} from './support/families.js';
import { createCard } from './support/ops.js';
import { pullState } from './support/sync.js';

const DAY_SECONDS = 24 * 60 * 60;

const api = setUpApi({ PUBLIC_URL: 'https://kudojar.example/' });
const previewInvite = inviteCode => createClient(api).get(`/invites/${inviteCode}`);
const openJoinPage = inviteCode => supertest(api.url).get(`/join/${inviteCode}`);
let parent;
let code;

beforeEach(async () => {
  parent = await createFamily(api);
  code = await createInviteCode(parent);
});

describe('an invite', () => {
  test('links to the join page for 24 hours', async () => {
    const response = await parent.get('/invites/current');

    expect(response.body).toEqual({
      code,
      url: `https://kudojar.example/join/${code}`,
      expiresAt: api.clock.getTimestamp(DAY_SECONDS),
    });
  });

  test('shows the family name until its last second', async () => {
    api.clock.advanceSeconds(DAY_SECONDS - 1);

    expect((await previewInvite(code)).body).toEqual({ familyName: 'Home' });
  });

  test('admits nobody after 24 hours', async () => {
    api.clock.advanceSeconds(DAY_SECONDS);

    expect((await requestJoin(api, code)).body.code).toBe('invite_expired');
  });

  test('is revoked by the next one', async () => {
    await createInviteCode(parent);

    expect((await previewInvite(code)).body.code).toBe('invite_revoked');
  });

  test('is not found under an unknown code', async () => {
    expect((await previewInvite('x'.repeat(32))).body.code).toBe('invite_not_found');
  });

  test('is no longer current once it is exhausted', async () => {
    await runConcurrently(10, () => requestJoin(api, code));

    expect((await parent.get('/invites/current')).body.code).toBe('invite_not_found');
  });

  test('is the only usable one of several created at once', async () => {
    const codes = await runConcurrently(4, () => createInviteCode(parent));

    const responses = await Promise.all(codes.map(previewInvite));

    expect(countOutcomes(responses)).toEqual({ ok: 1, invite_revoked: 3 });
  });
});

describe('a joining device', () => {
  test('downloads the family’s cards', async () => {
    const card = await createCard(parent);

    const tablet = await joinDevice(parent);

    expect((await pullState(tablet)).cards).toMatchObject([card]);
  });

  test('is not in parent mode', async () => {
    expect(await isInParentMode(await joinDevice(parent))).toBe(false);
  });

  test('is not listed when the reply to its join is lost', async () => {
    await requestJoin(api, code);

    expect((await pullState(parent)).devices).toHaveLength(1);
  });

  test('becomes a member with concurrent first calls', async () => {
    const tablet = createClient(api, (await requestJoin(api, code)).body);

    const states = await runConcurrently(3, () => pullState(tablet));

    expect(states.map(state => state.devices.length)).toEqual([2, 2, 2]);
  });

  test('loses credentials that it has not used for 24 hours', async () => {
    const tablet = createClient(api, (await requestJoin(api, code)).body);
    api.clock.advanceSeconds(DAY_SECONDS);

    expect((await tablet.get('/changes')).body.code).toBe('invalid_credentials');
  });
});

describe('the join page', () => {
  test('opens the app with the code, whatever query a messenger adds', async () => {
    const response = await openJoinPage(`${code}?utm_source=chat`);

    expect(response.text).toContain(`href="kudojar://join/${code}"`);
  });

  test('shows a family name as text', async () => {
    const otherParent = await createFamily(api, { name: '<img src=x> & "Co"' });

    const response = await openJoinPage(await createInviteCode(otherParent));

    expect(response.text).toContain('&lt;img src=x&gt; &amp; &quot;Co&quot;');
  });

  test('explains an expired invite', async () => {
    api.clock.advanceSeconds(DAY_SECONDS);

    const response = await openJoinPage(code);

    expect(response.status).toBe(410);
    expect(response.text).toContain('This invite has expired');
  });

  test.each(['x'.repeat(32), 'truncated', '%00'])(
    'explains the unknown code %s',
    async unknownCode => {
      const response = await openJoinPage(unknownCode);

      expect(response.status).toBe(404);
      expect(response.text).toContain('We can’t find this invite');
    }
  );

  test('ignores a full stop after the code', async () => {
    const response = await openJoinPage(`${code}.`);

    expect(response.text).toContain(`href="kudojar://join/${code}"`);
  });
});
