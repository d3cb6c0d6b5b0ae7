// Each omitted letter is easy to confuse, in print or handwriting, with the symbol it maps to.
const ALPHABET = '0123456789ACDEFHJKMNPRTVWXY';
const LOOK_ALIKES = { O: '0', Q: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8', U: 'V' };
const GROUP_LENGTH = 5;

/** 30 symbols from an alphabet of 27 hold 142 bits. */
export const RECOVERY_CODE_LENGTH = 30;

// Larger byte values would make the first symbols of the alphabet more likely.
const UNBIASED_BYTE_LIMIT = 256 - (256 % ALPHABET.length);

export function createRecoveryCode(getRandomBytes) {
  let code = '';
  while (code.length < RECOVERY_CODE_LENGTH) {
    for (const byte of getRandomBytes(RECOVERY_CODE_LENGTH - code.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) code += ALPHABET[byte % ALPHABET.length];
    }
  }
  return code;
}

/** Reduces typed or pasted `text` to symbols of the alphabet. The result can have any length. */
export function normalizeRecoveryCode(text) {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[A-Z]/g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

export function isRecoveryCode(value) {
  return value.length === RECOVERY_CODE_LENGTH && normalizeRecoveryCode(value) === value;
}

/** Returns `code` as groups of five symbols. */
export function splitRecoveryCode(code) {
  return code.match(new RegExp(`.{${GROUP_LENGTH}}`, 'g'));
}
