import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const DEFAULT_COST = 2 ** 15;
const KEY_BYTES = 32;
// scrypt needs a little over 1,024 bytes per unit of cost.
const MAX_MEMORY_BYTES_PER_COST = 2048;
// Leaves two of Node's four pool threads to file I/O and compression.
const MAX_CONCURRENT_HASHES = 2;

const scryptAsync = promisify(scrypt);

/**
 * Derives the stored verifier from the `pinHash` that a device sends. A verifier records its own
 * cost and salt, so it stays valid when the default cost changes.
 */
export function createPinHasher({ defaultCost = DEFAULT_COST } = {}) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_HASHES);

  function deriveKey(pinHash, salt, cost) {
    const options = { cost, maxmem: cost * MAX_MEMORY_BYTES_PER_COST };
    return limitConcurrency(() => scryptAsync(pinHash, salt, KEY_BYTES, options));
  }

  async function createVerifier(pinHash) {
    const salt = randomBytes(16).toString('hex');
    const key = await deriveKey(pinHash, salt, defaultCost);
    return ['scrypt', defaultCost, salt, key.toString('hex')].join(':');
  }

  async function matchesVerifier(pinHash, verifier) {
    const [, cost, salt, expectedKey] = verifier.split(':');
    const key = await deriveKey(pinHash, salt, Number(cost));
    return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
  }

  return { createVerifier, matchesVerifier };
}
