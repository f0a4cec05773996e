// These columns of `devices` do not sync, so changing them takes no revision.

/** @returns {Promise<{failedPinCount: number, pinLockedUntil: Date | null}>} */
export async function getLockout(transaction, deviceId) {
  const [lockout] = await transaction.query(
    `SELECT failed_pin_count AS "failedPinCount", pin_locked_until AS "pinLockedUntil"
     FROM devices WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, deviceId]
  );
  return lockout;
}

/** Stores the number of consecutive wrong PINs, and the end of the lock. */
export async function updateLockout(transaction, deviceId, { failedPinCount, pinLockedUntil }) {
  await transaction.query(
    `UPDATE devices SET failed_pin_count = $3, pin_locked_until = $4
     WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, deviceId, failedPinCount, pinLockedUntil]
  );
}

/** @param {Date | null} parentModeUntil */
export async function updateParentMode(transaction, deviceId, parentModeUntil) {
  await transaction.query(
    'UPDATE devices SET parent_mode_until = $3 WHERE family_id = $1 AND id = $2',
    [transaction.familyId, deviceId, parentModeUntil]
  );
}

/** Ends parent mode on every device of the family. */
export async function clearParentModes(transaction) {
  await transaction.query('UPDATE devices SET parent_mode_until = NULL WHERE family_id = $1', [
    transaction.familyId,
  ]);
}
