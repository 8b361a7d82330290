import { getDefaultStartAt, getEffluentAlert } from './session';

describe('getDefaultStartAt', () => {
  it.each([
    ['pdCycler', '2027-01-12T07:00:00-05:00', '2027-01-11T22:00:00-05:00'],
    ['pdCycler', '2027-01-12T00:30:00-05:00', '2027-01-11T22:00:00-05:00'],
    ['pdCycler', '2027-01-12T21:15:00-05:00', '2027-01-12T21:15:00-05:00'],
    ['pdManual', '2027-01-12T07:00:00-05:00', '2027-01-12T07:00:00-05:00'],
  ] as const)('starts a %s form opened at %s at %s', (kind, now, expected) => {
    expect(getDefaultStartAt(kind, new Date(now))).toBe(new Date(expected).toISOString());
  });

  it('keeps the local start time of a night that spans a daylight saving change', () => {
    expect(getDefaultStartAt('pdCycler', new Date('2027-03-14T07:00:00-04:00'))).toBe(
      '2027-03-14T03:00:00.000Z',
    );
  });
});

describe('getEffluentAlert', () => {
  it.each([
    ['pdManual', 'cloudy', 'cloudy'],
    ['pdCycler', 'bloody', 'bloody'],
    ['pdManual', 'clear', undefined],
    ['pdManual', 'other', undefined],
    ['homeHd', 'cloudy', undefined],
  ] as const)('maps %s effluent that is %s to %s', (kind, effluent, expected) => {
    expect(getEffluentAlert(kind, effluent)).toBe(expected);
  });
});
