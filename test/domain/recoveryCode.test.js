import {
  createRecoveryCode,
  isRecoveryCode,
  normalizeRecoveryCode,
} from '../../src/domain/recoveryCode';
import { createFakeCrypto } from '../fakes/crypto';

const CODE = '0123456789ACDEFHJKMNPRTVWXY012';

test('a new code is valid', () => {
  expect(isRecoveryCode(createRecoveryCode(createFakeCrypto().getRandomBytes))).toBe(true);
});

test('a code holds at least 128 bits', () => {
  const codes = Array.from({ length: 243 }, (_, byte) =>
    createRecoveryCode((byteCount) => new Uint8Array(byteCount).fill(byte)),
  );
  expect(codes[0].length * Math.log2(new Set(codes).size)).toBeGreaterThanOrEqual(128);
});

test('bytes that would bias the code are discarded', () => {
  const bytes = [255, 1];
  const code = createRecoveryCode((byteCount) => new Uint8Array(byteCount).fill(bytes.shift()));
  expect(code).toBe('1'.repeat(30));
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and line breaks', ' 01234  56789\u00A0ACDEF\r\nHJKMN\tPRTVW XY012\n'],
  ['any dash', '01234-56789–ACDEF—HJKMN‑PRTVW−XY012'],
  ['invisible characters', `\uFEFF\u200E${CODE}\u200B`],
  ['quotation marks', `“${CODE}”`],
  ['full-width characters', '０１２３４56789ＡＣＤＥＦHJKMNPRTVWXY012'],
  ['look-alike letters', 'OlZ34SG7B9ACDEFHJKMNPRTUWXYQI2'],
])('a code is accepted with %s', (_, text) => {
  expect(normalizeRecoveryCode(text)).toBe(CODE);
});
