import { isInviteUrl, parseInviteText } from '../../src/utils/inviteText';

const API_URL = 'https://kudojar.example';
const CODE = 'Ab3dEf6hIj9lMn2pQr5tUv8xYz1B4c7D';
const OLD_CODE = 'Z'.repeat(32);
const LINK = `${API_URL}/join/${CODE}`;

describe('parseInviteText', () => {
  test.each([
    ['the web link', LINK],
    ['the app link', `kudojar://join/${CODE}`],
    ['the bare code', CODE],
    ['a bare code with spaces and a full stop', `  ${CODE}.\n`],
    ['a bare code in a chat message', `Here's the code: “${CODE}”, see you`],
    ['a link in a chat message', `[19:42] Mum: Join our family on Kudojar: ${LINK} see you 😘`],
    ['a link with surrounding spaces', ` \t${LINK}\r\n`],
    ['a link with a trailing full stop', `${LINK}.`],
    ['a link with a trailing slash', `${LINK}/`],
    ['a link with tracking parameters', `${LINK}?utm_source=chat&utm_medium=share#top`],
    ['a link in angle brackets', `<${LINK}>`],
    ['a link without its scheme', `kudojar.example/join/${CODE}`],
    ['a link with a capitalised host', `Https://Kudojar.Example/join/${CODE}`],
    ['a link wrapped over two lines', `${LINK.slice(0, 40)}\n${LINK.slice(40)}`],
    ['a link with invisible characters', `\u200E${LINK.slice(0, 40)}\u200B${LINK.slice(40)}`],
    ['a link after an unrelated link', `https://video.example/join/123 or ${LINK}`],
    ['the later of two invites', `${API_URL}/join/${OLD_CODE} sorry, use ${LINK}`],
  ])('finds the code in %s', (_, text) => {
    expect(parseInviteText(text, API_URL)).toEqual({ code: CODE });
  });

  test.each(['http://192.168.1.20:4000', 'https://home.example/apps/kudojar'])(
    'accepts a link to the server at %s',
    apiUrl => {
      expect(parseInviteText(`${apiUrl}/join/${CODE}`, apiUrl)).toEqual({ code: CODE });
    }
  );

  test.each([
    ['another host', 'invite_other_server', `https://other.example/join/${CODE}`],
    ['a longer host', 'invite_other_server', `https://my-kudojar.example/join/${CODE}`],
    ['another port', 'invite_other_server', `${API_URL}:8443/join/${CODE}`],
    ['a Wi-Fi QR code', 'invite_is_wifi_code', `WIFI:T:WPA;S:Home;P:"${CODE}";;`],
    ['a truncated link', 'invite_incomplete', LINK.slice(0, -1)],
    ['a link with an extra character', 'invite_incomplete', `${LINK}x`],
    ['a recovery code', 'invite_is_recovery_code', '7K2M-9QXD-4TRB-8HWN-3FZC-6VGA'],
    ['a URL with a token of 32 characters', 'invite_unrecognized', `https://a.example/?t=${CODE}`],
    ['ordinary text', 'invite_unrecognized', 'See you at six'],
    ['blank text', 'invite_text_empty', ' \n'],
    ['a million characters', 'invite_text_too_long', 'a'.repeat(1_000_000)],
  ])('rejects %s with %s', (_, errorCode, text) => {
    expect(parseInviteText(text, API_URL)).toEqual({ error: { code: errorCode } });
  });

  test.each([
    [32, 'Please remember to buy some milk today'],
    [24, 'Please take the dog to the vets'],
  ])('does not mistake a sentence of %i letters for a code', (_, text) => {
    expect(parseInviteText(text, API_URL)).toEqual({ error: { code: 'invite_unrecognized' } });
  });
});

describe('isInviteUrl', () => {
  test.each([
    [`kudojar://join/${CODE}`, true],
    ['kudojar://join/abc', true],
    ['kudojar://', false],
    [null, false],
  ])('for %s returns %s', (url, expected) => {
    expect(isInviteUrl(url)).toBe(expected);
  });
});
