import fc from 'fast-check';

import {
  encodeRecoveryCode,
  parseRecoveryCode,
  RECOVERY_CODE_LENGTH,
  splitRecoveryCode,
} from './recoveryCode';

it('parses every generated code from its grouped lowercase form', () => {
  const bytes = fc.uint8Array({ minLength: RECOVERY_CODE_LENGTH, maxLength: RECOVERY_CODE_LENGTH });
  fc.assert(
    fc.property(bytes.map(encodeRecoveryCode), (code) => {
      expect(parseRecoveryCode(splitRecoveryCode(code).join('- ').toLowerCase())).toBe(code);
    }),
    { seed: 7 },
  );
});

it('reads O as 0, and I and L as 1', () => {
  expect(parseRecoveryCode('OIL'.repeat(10))).toBe('011'.repeat(10));
});

it.each(['A'.repeat(29), 'A'.repeat(31), 'U'.repeat(30)])('rejects %s', (text) => {
  expect(parseRecoveryCode(text)).toBeUndefined();
});
