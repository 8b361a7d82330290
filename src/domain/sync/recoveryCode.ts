/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 150 bits, at 5 bits a character. */
export const RECOVERY_CODE_LENGTH = 30;

/** Takes one character from each of `RECOVERY_CODE_LENGTH` random bytes. */
export function encodeRecoveryCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function splitRecoveryCode(code: string): string[] {
  return code.match(/.{5}/g) ?? [];
}

/** Accepts any case and separators, and the letters that look like 0 and 1. Returns `undefined` if invalid. */
export function parseRecoveryCode(text: string): string | undefined {
  const code = text
    .toUpperCase()
    .replace(/[^\dA-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  const isValid = code.length === RECOVERY_CODE_LENGTH && [...code].every((char) => ALPHABET.includes(char));
  return isValid ? code : undefined;
}
