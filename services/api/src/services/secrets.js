import { hash, randomBytes, timingSafeEqual } from 'node:crypto';
import { customAlphabet } from 'nanoid';

const ALPHANUMERIC = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const CROCKFORD_BASE32 = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Returns 190 random bits. */
export const generateInviteCode = customAlphabet(ALPHANUMERIC, 32);

/** Returns 120 random bits. */
export const generateRecoveryCode = customAlphabet(CROCKFORD_BASE32, 24);

/** Returns 256 random bits. */
export function generateDeviceSecret() {
  return randomBytes(32).toString('base64url');
}

/** For generated secrets only, which are too long to guess and so need no slow hash. */
export function hashSecret(secret) {
  return hash('sha256', secret);
}

/** Compares in constant time. */
export function matchesSecretHash(secret, secretHash) {
  return timingSafeEqual(Buffer.from(hashSecret(secret)), Buffer.from(secretHash));
}
