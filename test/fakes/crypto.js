import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function concatenateBytes(chunks) {
  return new Uint8Array(Buffer.concat(chunks));
}

/** Real AES-256-GCM in the device's layout: nonce, ciphertext, tag. */
export function createFakeCrypto() {
  return {
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),

    async encrypt(keyBytes, plaintextBytes, additionalDataBytes = new Uint8Array()) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, keyBytes, nonce).setAAD(additionalDataBytes);
      return concatenateBytes([
        nonce,
        cipher.update(plaintextBytes),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    async decrypt(keyBytes, sealedBytes, additionalDataBytes = new Uint8Array()) {
      const nonce = sealedBytes.subarray(0, NONCE_BYTES);
      const decipher = createDecipheriv(ALGORITHM, keyBytes, nonce, { authTagLength: TAG_BYTES })
        .setAAD(additionalDataBytes)
        .setAuthTag(sealedBytes.subarray(-TAG_BYTES));
      return concatenateBytes([
        decipher.update(sealedBytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },

    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  };
}
