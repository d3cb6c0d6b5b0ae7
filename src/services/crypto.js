import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

const NONCE_SIZE = 12;
const TAG_SIZE = 16;

/** AES-256-GCM. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag. */
export function createCryptoService() {
  return {
    // expo-crypto's own getRandomBytes can fall back to Math.random in development builds.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    async encrypt(keyBytes, plaintextBytes, additionalDataBytes) {
      const key = await AESEncryptionKey.import(keyBytes);
      const sealedData = await aesEncryptAsync(plaintextBytes, key, {
        additionalData: additionalDataBytes,
      });
      return sealedData.combined();
    },

    async decrypt(keyBytes, sealedBytes, additionalDataBytes) {
      const key = await AESEncryptionKey.import(keyBytes);
      const outputBytes = await aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key, {
        additionalData: additionalDataBytes,
      });
      // expo-crypto returns its whole output buffer, which Android 9 and earlier size for the
      // plaintext plus the tag. The trailing zero bytes would make a backup's JSON invalid.
      return outputBytes.subarray(0, sealedBytes.length - NONCE_SIZE - TAG_SIZE);
    },

    async sha256(bytes) {
      return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    },
  };
}
