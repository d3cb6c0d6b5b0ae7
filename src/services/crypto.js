import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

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
      return aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key, {
        additionalData: additionalDataBytes,
      });
    },

    async sha256(bytes) {
      return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    },
  };
}
