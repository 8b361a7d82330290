import { createEmailUrl, createPhoneUrl, parsePhoneNumber } from './contactLinks';

describe('createPhoneUrl', () => {
  it.each([
    ['(202) 555-0142', 'tel:2025550142'],
    ['202.555.0142', 'tel:2025550142'],
    ['+1 202 555 0142', 'tel:+12025550142'],
    ['[202] 555\u20110142', 'tel:2025550142'],
    ['111', 'tel:111'],
  ])('removes the separators from %s', (phone, expectedUrl) => {
    expect(createPhoneUrl(phone)).toBe(expectedUrl);
  });

  it.each([
    ' ext. 12',
    ' Ext 12',
    ', extension 12',
    'x12',
    ' x 12',
    '#12',
    ',12',
    ';12',
    ' (ext. 12)',
    ' ext: 12',
  ])('dials the extension "%s" after a pause', (suffix) => {
    expect(createPhoneUrl(`(202) 555-0142${suffix}`)).toBe('tel:2025550142,12');
  });

  it('drops a bracketed trunk prefix after a country code', () => {
    expect(createPhoneUrl('+44 (0)20 7946 0958')).toBe('tel:+442079460958');
  });

  it('ignores the direction marks around a pasted number', () => {
    expect(createPhoneUrl('\u202d(202) 555-0142\u202c')).toBe('tel:2025550142');
  });

  it('throws when phone is not a number', () => {
    expect(() => createPhoneUrl('front desk')).toThrow('phone must be one phone number');
  });
});

describe('parsePhoneNumber', () => {
  it.each(['', '12', 'ask at the desk', 'ext. 12', '555-0142 / 555-0143', '202+555', '1234567890123456'])(
    'returns undefined for "%s"',
    (text) => {
      expect(parsePhoneNumber(text)).toBeUndefined();
    },
  );
});

describe('createEmailUrl', () => {
  it('keeps a plain address unchanged', () => {
    expect(createEmailUrl('a.rivera@example.org')).toBe('mailto:a.rivera@example.org');
  });

  it('percent-encodes reserved characters', () => {
    expect(createEmailUrl('r&d+kidney?@example.org')).toBe('mailto:r%26d%2Bkidney%3F@example.org');
  });
});
