import { INVITE_CODE_LENGTH, MAX_INVITE_TEXT_LENGTH } from '../config/limits';

// Matches "kudojar://join/<code>", and "<host>[/<path>]/join/<code>" with any scheme or none.
const LINK_PATTERN = /(?:kudojar:\/|([\w.-]+(?::\d+)?)(?:\/[\w.-]+)*?)\/join\/([a-z0-9]*)/gi;
const BARE_CODE_PATTERN = /(?:^|[\s"'“‘(<])([a-z0-9]{32})[.,!"'”’)>]*(?:\s|$)/i;
const RECOVERY_CODE_PATTERN = /^\s*([a-z0-9]{4}[ -]?){6}\s*$/i;
const WIFI_PATTERN = /^\s*WIFI:/i;
// Messengers insert soft hyphens, zero-width characters and direction marks into long links.
const INVISIBLE_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

const hasCompleteCode = link => link.code.length === INVITE_CODE_LENGTH;

function findLinks(text, apiUrl) {
  const apiHost = new URL(apiUrl).host.toLowerCase();
  return Array.from(text.matchAll(LINK_PATTERN), ([, host = apiHost, code]) => ({
    code,
    isOwnServer: host.toLowerCase() === apiHost,
  }));
}

function findLinkCode(text, apiUrl) {
  const links = findLinks(text, apiUrl).filter(link => link.isOwnServer && hasCompleteCode(link));
  // A new invite voids the earlier ones, so the last link of a conversation is the usable one.
  return links.at(-1)?.code;
}

function getErrorCode(text, apiUrl) {
  const links = findLinks(text, apiUrl);
  if (links.some(link => link.isOwnServer)) return 'invite_incomplete';
  if (links.some(hasCompleteCode)) return 'invite_other_server';
  return RECOVERY_CODE_PATTERN.test(text) ? 'invite_is_recovery_code' : 'invite_unrecognized';
}

/**
 * @param {string} input A scanned QR code, an opened URL, or pasted text that contains an invite.
 * @param {string} apiUrl Web links to any other host are refused.
 * @returns {{code: string} | {error: {code: string}}} `error` is for `getErrorMessage`.
 */
export function parseInviteText(input, apiUrl) {
  if (input.length > MAX_INVITE_TEXT_LENGTH) return { error: { code: 'invite_text_too_long' } };
  const text = input.replace(INVISIBLE_PATTERN, '');
  if (text.trim() === '') return { error: { code: 'invite_text_empty' } };
  // Checked first, so that a Wi-Fi password of 32 characters is never sent as a code.
  if (WIFI_PATTERN.test(text)) return { error: { code: 'invite_is_wifi_code' } };
  // The second search joins a link that an email client wrapped over two lines.
  const code =
    findLinkCode(text, apiUrl) ??
    findLinkCode(text.replace(/\s/g, ''), apiUrl) ??
    text.match(BARE_CODE_PATTERN)?.[1];
  return code ? { code } : { error: { code: getErrorCode(text, apiUrl) } };
}

/**
 * @param {string | null} url A URL that opened the app.
 * @returns {boolean} True also for a damaged invite link, which the Join screen explains.
 */
export function isInviteUrl(url) {
  return /\/join(\/|$)/i.test(url ?? '');
}
