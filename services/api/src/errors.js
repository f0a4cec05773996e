import { LIMITS } from './limits.js';

const STATUS_AND_MESSAGE_BY_CODE = {
  invalid_request: [400, 'The request is malformed.'],
  invalid_op: [400, 'The op does not match the schema of its type.'],
  unknown_op: [400, 'The op type is not known.'],
  invalid_credentials: [401, 'X-Device-Id and X-Device-Secret do not identify a device.'],
  device_removed: [403, 'The device was removed from its family.'],
  parent_mode_required: [403, 'The device is not in parent mode.'],
  pin_incorrect: [403, 'The hash does not match the PIN of the family.'],
  pin_changed: [403, 'The pinHash of the batch does not match the PIN of the family.'],
  recovery_code_invalid: [403, 'recoveryCode is unknown, replaced or used.'],
  not_media_owner: [403, 'Only the device that logged an entry can write its media.'],
  not_found: [404, 'No route matches the method and path.'],
  card_not_found: [404, 'The family has no card with this id.'],
  child_not_found: [404, 'The family has no child with this id.'],
  device_not_found: [404, 'The family has no device with this id.'],
  entry_not_found: [404, 'The family has no entry with this id.'],
  invite_not_found: [404, 'The invite does not exist.'],
  media_not_found: [404, 'The family has no such media.'],
  request_not_found: [404, 'The family has no such reward request.'],
  reward_not_found: [404, 'The family has no reward with this id.'],
  already_corrected: [409, 'The entry already has a correction.'],
  already_settled: [409, 'expectedEntryCount is above 0, but no entry is unsettled.'],
  card_deleted: [409, 'The card is deleted.'],
  card_in_use: [409, 'An entry refers to the card.'],
  duplicate_id: [409, 'Another row already has this id.'],
  entry_not_correctable: [409, 'An entry of kind correction cannot be corrected.'],
  entry_not_settled: [409, 'The entry is not settled.'],
  entry_settled: [409, 'The entry is settled.'],
  last_child: [409, 'The last active child cannot be archived.'],
  last_device: [409, 'The last device cannot be removed; it can delete the family.'],
  log_changed: [409, 'The unsettled entries do not match expectedNet and expectedEntryCount.'],
  not_last_device: [409, 'The family has other active devices.'],
  request_exists: [409, 'The child has a pending request for the reward.'],
  request_resolved: [409, 'The reward request is not pending.'],
  reward_changed: [409, 'The reward is not available to childId at expectedCost.'],
  reward_deleted: [409, 'The reward is deleted.'],
  reward_in_use: [409, 'An entry refers to the reward.'],
  undo_expired: [409, 'The undo window of the entry has closed.'],
  cursor_invalid: [410, 'cursor is not from the current history; request changes without it.'],
  invite_exhausted: [410, 'The invite has no joins left.'],
  invite_expired: [410, 'The invite has expired.'],
  invite_revoked: [410, 'The invite was revoked.'],
  media_too_large: [413, 'The file is too large.'],
  unsupported_media_type: [415, 'The content type is not accepted for this request.'],
  range_not_satisfiable: [416, 'The Range header is outside the file.'],
  family_name_mismatch: [422, 'familyName does not match the name of the family.'],
  insufficient_balance: [422, 'The balance of the child is below the cost of the reward.'],
  limit_exceeded: [422, 'A limit is exceeded.'],
  media_quota_exceeded: [422, 'sizeBytes does not fit in the media quota of the family.'],
  media_size_mismatch: [422, 'The length of the body differs from sizeBytes.'],
  nothing_to_settle: [422, 'No entry is unsettled.'],
  points_mismatch: [422, 'points does not match kind, or any saved value of the card.'],
  pin_locked: [429, 'PIN verification is locked on this device for retryAfterSeconds.'],
  rate_limited: [429, 'Too many requests; retry after retryAfterSeconds.'],
  internal_error: [500, 'The server failed to process the request.'],
  service_unavailable: [503, 'The database is unavailable.'],
};

const REQUEST_SIZE_LIMITS = ['opsPerBatch', 'jsonBytes'];

/** A refusal that the client is told about, as an error response or as a rejected op. */
export class ApiError extends Error {
  constructor(code, details = {}) {
    const [status, message] = STATUS_AND_MESSAGE_BY_CODE[code];
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class ValidationError extends ApiError {
  constructor(message) {
    super('invalid_request');
    this.message = message;
  }
}

export class LimitError extends ApiError {
  constructor(limit, { code = 'limit_exceeded', maximum = LIMITS[limit] } = {}) {
    super(code, { limit, maximum });
    this.message += ` The maximum for ${limit} is ${maximum}.`;
    if (REQUEST_SIZE_LIMITS.includes(limit)) this.status = 413;
  }
}

/** PostgreSQL is unreachable, overloaded or dropped the connection. A retry can succeed. */
export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super(`PostgreSQL at DATABASE_URL is unavailable (${cause.message || cause.code}).`, { cause });
    this.name = 'DatabaseUnavailableError';
    this.code = cause.code;
  }
}
