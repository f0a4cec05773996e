import { createSerialRunner } from '../../utils/createSerialRunner';

const FILE_NAME = 'requests.json';
// A request that was refused or never retried leaves its record behind.
const MAX_RECORD_COUNT = 50;

function findOutcome(changes, id) {
  const entry = changes.entries.find(row => row.id === id);
  const settlement = changes.settlements.find(row => row.id === (entry?.settlementId ?? id));
  return settlement && { entry, settlement };
}

/**
 * Persists the ids of settlements, redemptions and corrections that the server may have applied
 * without the user being told. A `key` names what was requested; a retry with the same key gets the
 * same id, which the server applies only once.
 *
 * @param {object} dependencies The `jsonFiles`, `platformAdapters` and `clock`.
 */
export function createRequestIds({ jsonFiles, platformAdapters, clock }) {
  const runSerially = createSerialRunner();

  const readRecords = async () => (await jsonFiles.read(FILE_NAME))?.records ?? [];
  const writeRecords = records => jsonFiles.write(FILE_NAME, { records });

  function isReusable({ outcome, pulledAt }, retryWindowMs) {
    return !outcome || Math.abs(clock.now() - pulledAt) < retryWindowMs;
  }

  async function acquireId(key, retryWindowMs) {
    const records = await readRecords();
    const previousRecord = records.find(record => record.key === key);
    if (previousRecord && isReusable(previousRecord, retryWindowMs)) return previousRecord.id;
    const id = platformAdapters.crypto.createUuid();
    const otherRecords = records.filter(record => record !== previousRecord);
    await writeRecords([...otherRecords, { key, id }].slice(-MAX_RECORD_COUNT));
    return id;
  }

  async function recordOutcomes(changes) {
    const records = await readRecords();
    const updatedRecords = records.map(record => {
      const outcome = !record.outcome && findOutcome(changes, record.id);
      return outcome ? { ...record, outcome, pulledAt: clock.now() } : record;
    });
    if (updatedRecords.some((record, index) => record !== records[index])) {
      await writeRecords(updatedRecords);
    }
  }

  async function releaseId(id) {
    const records = await readRecords();
    await writeRecords(records.filter(record => record.id !== id));
  }

  return {
    /** The id is on disk, and is reused until `retryWindowMs` after a pull shows its outcome. */
    acquireId: (key, retryWindowMs) => runSerially(() => acquireId(key, retryWindowMs)),
    releaseId: id => runSerially(() => releaseId(id)),

    /** Resolves with the `{entry, settlement}` that a pull has shown for `id`, if any. */
    async getOutcome(id) {
      const records = await runSerially(readRecords);
      return records.find(record => record.id === id)?.outcome;
    },

    /** @param {import('../api/schema').components['schemas']['Changes']} changes */
    async recordOutcomes(changes) {
      if (changes.settlements.length > 0) await runSerially(() => recordOutcomes(changes));
    },
  };
}
