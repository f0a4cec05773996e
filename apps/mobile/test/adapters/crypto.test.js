import nativeCrypto from 'expo-crypto/build/ExpoCrypto';

import { createCryptoAdapter } from '../../src/adapters/crypto';

jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

const cryptoAdapter = createCryptoAdapter();

test('hashes text to the published SHA-256 test vector in hex', async () => {
  expect(await cryptoAdapter.hashSha256('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
  );
});

test('writes two hex digits for every random byte', () => {
  jest
    .spyOn(nativeCrypto, 'getRandomValues')
    .mockImplementationOnce(bytes => bytes.set([0, 10, 255]));

  expect(cryptoAdapter.createRandomHex(3)).toBe('000aff');
});

test('creates a version 4 UUID', () => {
  expect(cryptoAdapter.createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/
  );
});
