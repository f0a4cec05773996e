import { formatCount, formatMissingPoints, formatNumber } from './points';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES = {
  offline: 'Needs connection',
  storage_failed: "Couldn't save on this device. Free up some space and try again.",
  rate_limited: 'Too many tries. Wait a little and try again.',
  service_unavailable: 'The server is busy. Try again in a moment.',
  invalid_credentials: "The server doesn't recognise this device.",
  device_removed: 'This device was removed from the family.',
  limit_exceeded: 'Your family has reached its limit.',

  parent_mode_required: 'This needs the parent PIN.',
  pin_locked: 'Too many wrong tries. Wait a little and try again.',
  pin_changed: 'The PIN was changed on another device.',
  recovery_code_invalid: "That recovery code doesn't work. Each code works only once.",

  nothing_to_settle: 'Nothing to settle',
  already_settled: 'Already settled',
  log_changed: 'The log has just changed. Check it and settle again.',
  reward_changed: 'This reward has just changed. Check it and try again.',
  already_corrected: 'This entry was already corrected.',
  entry_not_correctable: "A correction can't be reversed.",
  entry_not_settled: "This entry isn't settled yet.",

  invite_not_found: "We couldn't find that invite. Check the link, or ask for a new one.",
  invite_expired: 'This invite has expired. Ask for a new one.',
  invite_revoked: 'This invite no longer works. Ask for the newest one.',
  invite_exhausted: 'This invite has been used too many times. Ask for a new one.',
  invite_text_empty: 'Copy the invite link first, then paste it here.',
  invite_text_too_long: "That's a lot of text. Paste just the invite link.",
  invite_incomplete: 'Part of that link is missing or changed. Copy the whole link and try again.',
  invite_other_server: "That invite is for another server, so this app can't use it.",
  invite_is_wifi_code: "That's a Wi-Fi code, not a Kudojar invite.",
  invite_is_recovery_code: 'That looks like a recovery code. Tap “Use a recovery code”.',
  invite_unrecognized: "That isn't a Kudojar invite.",
  last_device: 'This is the last device in the family.',
  not_last_device: 'Another device is still in the family.',
  family_name_mismatch: "That isn't the family's name.",

  camera_failed: "The camera didn't work. Try again, or skip it this time.",
  video_too_long: 'That video is too long. Keep it to 30 seconds.',
  media_too_large: 'That file is too big. A video can be up to 50 MB.',
  media_quota_exceeded: 'Your family has no room left for photos and videos.',
  unsupported_media_type: "The server doesn't accept this kind of file.",
  upload_failed: "It didn't reach the server after several tries.",

  invalid_op: "The server couldn't read this change.",
  unknown_op: 'The server needs an update before it can take this change.',
  entry_settled: 'It was already settled.',
  entry_not_found: 'That entry is no longer there.',
  undo_expired: 'It was too late to undo.',
  points_mismatch: "The points don't match the card.",
  card_not_found: 'That card is no longer there.',
  card_deleted: 'The card was deleted on another device.',
  card_in_use: 'The card has been used, so it can only be archived.',
  reward_not_found: 'That reward is no longer there.',
  reward_deleted: 'The reward was deleted on another device.',
  reward_in_use: 'The reward has been used, so it can only be archived.',
  child_not_found: "That child isn't in the family.",
  last_child: 'A family needs at least one child.',
  device_not_found: 'That device is no longer in the family.',
  request_not_found: 'That request is no longer there.',
  request_exists: 'That reward was already asked for.',
  request_resolved: 'That request was already answered or cancelled.',
};

const LIMIT_FORMATTERS = {
  cards: maximum => `A family can have up to ${maximum} cards.`,
  rewards: maximum => `A family can have up to ${maximum} rewards.`,
  children: maximum => `A family can have up to ${maximum} children.`,
  devices: maximum => `A family can have up to ${maximum} devices. Remove one first.`,
  unsettledEntries: maximum => `Today's Log holds up to ${maximum} entries. Settle it first.`,
};

const MESSAGE_FORMATTERS = {
  limit_exceeded: ({ limit, maximum } = {}) => LIMIT_FORMATTERS[limit]?.(formatNumber(maximum)),
  insufficient_balance: ({ missingPoints }) => formatMissingPoints(missingPoints),
  pin_incorrect: ({ attemptsLeft }) =>
    `Wrong PIN. ${formatCount(attemptsLeft, 'try', 'tries')} left.`,
};

/**
 * @param {{code?: string, details?: object}} error An `AppError`, a rejected op or any other error.
 * @returns {string} The cause in the user's words.
 */
export function getErrorMessage({ code, details }) {
  return MESSAGE_FORMATTERS[code]?.(details) ?? MESSAGES[code] ?? DEFAULT_MESSAGE;
}
