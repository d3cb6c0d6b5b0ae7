import { aesDecryptAsync, aesEncryptAsync, digest } from 'expo-crypto';

import { createCryptoService } from '../../src/services/crypto';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (bytes) => ({ importedBytes: bytes }) },
  AESSealedData: { fromCombined: (bytes) => ({ combinedBytes: bytes }) },
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  aesEncryptAsync: jest.fn(async () => ({ combined: async () => Uint8Array.of(9, 9) })),
  aesDecryptAsync: jest.fn(async () => Uint8Array.of(1, 2)),
  digest: jest.fn(async () => Uint8Array.of(5, 6).buffer),
  getRandomValues: (array) => array.fill(7),
}));

const NONCE_SIZE = 12;
const TAG_SIZE = 16;
const KEY = new Uint8Array(32);
const DATA = Uint8Array.of(1, 2);
const ADDITIONAL_DATA = Uint8Array.of(3);

const crypto = createCryptoService();

test('fills random bytes with getRandomValues', () => {
  expect(crypto.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

test('encrypts with the imported key and the additional data', async () => {
  await crypto.encrypt(KEY, DATA, ADDITIONAL_DATA);
  expect(aesEncryptAsync).toHaveBeenCalledWith(
    DATA,
    { importedBytes: KEY },
    { additionalData: ADDITIONAL_DATA },
  );
});

test('returns the combined nonce, ciphertext and tag', async () => {
  expect(await crypto.encrypt(KEY, DATA, ADDITIONAL_DATA)).toEqual(Uint8Array.of(9, 9));
});

test('decrypts combined bytes with the imported key and the additional data', async () => {
  await crypto.decrypt(KEY, DATA, ADDITIONAL_DATA);
  expect(aesDecryptAsync).toHaveBeenCalledWith(
    { combinedBytes: DATA },
    { importedBytes: KEY },
    { additionalData: ADDITIONAL_DATA },
  );
});

test.each([
  ['an exact output buffer', 0],
  ['the oversized output buffer of Android 9', TAG_SIZE],
])('returns only the plaintext from %s', async (description, paddingSize) => {
  const sealedBytes = new Uint8Array(NONCE_SIZE + DATA.length + TAG_SIZE);
  aesDecryptAsync.mockResolvedValueOnce(Uint8Array.of(...DATA, ...new Uint8Array(paddingSize)));
  expect(await crypto.decrypt(KEY, sealedBytes, ADDITIONAL_DATA)).toEqual(DATA);
});

test('rejects when decryption fails', async () => {
  aesDecryptAsync.mockRejectedValueOnce(new Error('Tag mismatch'));
  await expect(crypto.decrypt(KEY, DATA, ADDITIONAL_DATA)).rejects.toThrow('Tag mismatch');
});

test('returns the SHA-256 digest as bytes', async () => {
  expect(await crypto.sha256(DATA)).toEqual(Uint8Array.of(5, 6));
  expect(digest).toHaveBeenCalledWith('SHA-256', DATA);
});
