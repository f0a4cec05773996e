/** @typedef {{opId: string, rejection: {code: string} | null}} Outcome */

/** @returns {Promise<Outcome[]>} The outcomes of those `opIds` that were processed before. */
export function listOutcomes(transaction, opIds) {
  return transaction.query(
    'SELECT op_id AS "opId", rejection FROM processed_ops WHERE family_id = $1 AND op_id = ANY ($2)',
    [transaction.familyId, opIds]
  );
}

/**
 * Stores new outcomes, and makes the last of them the device's `lastProcessedOpId`.
 *
 * @param {Outcome[]} outcomes Not empty.
 */
export async function insertOutcomes(transaction, deviceId, outcomes) {
  await transaction.query(
    `WITH inserted AS (
       INSERT INTO processed_ops (family_id, op_id, rejection)
       SELECT $1, * FROM unnest($2::uuid[], $3::jsonb[])
     )
     UPDATE devices SET last_processed_op_id = $4 WHERE family_id = $1 AND id = $5`,
    [
      transaction.familyId,
      outcomes.map(outcome => outcome.opId),
      outcomes.map(outcome => outcome.rejection),
      outcomes.at(-1).opId,
      deviceId,
    ]
  );
}
