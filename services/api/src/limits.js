const MEBIBYTE = 1024 * 1024;

/** Each key is the `limit` that a refusal names. Row counts are per family. */
export const LIMITS = {
  opsPerBatch: 200,
  jsonBytes: MEBIBYTE,
  joinsPerInvite: 10,
  cards: 500,
  rewards: 500,
  children: 12,
  devices: 50,
  unsettledEntries: 20_000,
  photoBytes: 10 * MEBIBYTE,
  videoBytes: 50 * MEBIBYTE,
  thumbnailBytes: MEBIBYTE,
};
