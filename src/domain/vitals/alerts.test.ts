import { FAHRENHEIT } from '../../lib/measures';
import { getVitalsAlert } from './alerts';

describe('getVitalsAlert', () => {
  it.each([
    ['37.7 °C', 37.7, undefined],
    ['37.8 °C', 37.8, 'careTeam'],
    ['99.9 °F', FAHRENHEIT.toStored(99.9), undefined],
    ['100.0 °F', FAHRENHEIT.toStored(100), 'careTeam'],
  ])('applies the fever threshold to %s', (_label, tempC, expectedLevel) => {
    expect(getVitalsAlert({ tempC, symptoms: [] }, 'none')?.level).toBe(expectedLevel);
  });

  it.each([
    ['chestPain', 1, 'none', 'emergency'],
    ['breathlessness', 3, 'clinicHd', 'emergency'],
    ['breathlessness', 2, 'clinicHd', undefined],
    ['bellyPain', 1, 'pdManual', 'careTeam'],
    ['bellyPain', 1, 'pdCycler', 'careTeam'],
    ['bellyPain', 3, 'homeHd', undefined],
    ['exitSiteInfection', 1, 'pdManual', 'careTeam'],
    ['noFistulaBuzz', 1, 'clinicHd', 'careTeam'],
    ['cramps', 3, 'clinicHd', undefined],
  ] as const)('maps %s of severity %i on %s to %s', (name, severity, modality, expectedLevel) => {
    expect(getVitalsAlert({ symptoms: [{ name, severity }] }, modality)?.level).toBe(expectedLevel);
  });

  it('returns only the emergency when a fever is also present', () => {
    const alert = getVitalsAlert({ tempC: 39, symptoms: [{ name: 'chestPain', severity: 1 }] }, 'pdManual');
    expect(alert).toEqual({ level: 'emergency', reasons: ['chestPain'] });
  });
});
