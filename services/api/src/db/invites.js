const SELECT_INVITES = `
  SELECT code, family_id AS "familyId", name AS "familyName", expires_at AS "expiresAt",
    used_count AS "usedCount", revoked
  FROM invites JOIN families ON families.id = invites.family_id`;

/** Finds an invite in any state. */
export async function findInvite(connection, code) {
  const [invite] = await connection.query(`${SELECT_INVITES} WHERE code = $1`, [code]);
  return invite;
}

/** A family has at most one invite that is not revoked. It may be expired or exhausted. */
export async function findUnrevokedInvite(connection, familyId) {
  const [invite] = await connection.query(
    `${SELECT_INVITES} WHERE family_id = $1 AND NOT revoked`,
    [familyId]
  );
  return invite;
}

/** Call `revokeInvite` first. */
export async function insertInvite(transaction, { code, expiresAt }) {
  await transaction.query('INSERT INTO invites (family_id, code, expires_at) VALUES ($1, $2, $3)', [
    transaction.familyId,
    code,
    expiresAt,
  ]);
}

/** Revokes the family's current invite, if it has one. */
export async function revokeInvite(transaction) {
  await transaction.query(
    'UPDATE invites SET revoked = true WHERE family_id = $1 AND NOT revoked',
    [transaction.familyId]
  );
}

/** Counts one join. */
export async function incrementUsedCount(transaction, code) {
  await transaction.query(
    'UPDATE invites SET used_count = used_count + 1 WHERE family_id = $1 AND code = $2',
    [transaction.familyId, code]
  );
}
