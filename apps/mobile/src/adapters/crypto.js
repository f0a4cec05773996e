import * as Crypto from 'expo-crypto';

/** @returns {object} Random ids, random salts and SHA-256, all as lowercase text. */
export function createCryptoAdapter() {
  return {
    createUuid: () => Crypto.randomUUID(),

    createRandomHex(byteCount) {
      const bytes = Crypto.getRandomValues(new Uint8Array(byteCount));
      return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
    },

    hashSha256: text => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  };
}
