import type { SessionDraft } from './session';
import { findUnusualValues, type UnusualValues } from './unusualValues';

type Case = [Partial<SessionDraft>, UnusualValues];

const MORNING = '2027-01-12T13:00:00.000Z';
const NIGHT = '2027-01-12T03:00:00.000Z';

describe('findUnusualValues', () => {
  it.each<Case>([
    [{ fillMl: 0 }, {}],
    [{ fillMl: 499 }, { fillMl: 'low' }],
    [{ fillMl: 3001 }, { fillMl: 'high' }],
    [{ fillMl: 2000, drainMl: 1500 }, {}],
    [{ fillMl: 2000, drainMl: 3200 }, {}],
    [{ fillMl: 2000, drainMl: 1499 }, { drainMl: 'farFromFill' }],
    [{ fillMl: 2000, drainMl: 3201 }, { drainMl: 'farFromFill' }],
  ])('maps the manual exchange %j to %j', (values, expected) => {
    expect(findUnusualValues({ kind: 'pdManual', startAt: MORNING, ...values })).toEqual(expected);
  });

  it.each<Case>([
    [{ totalVolumeMl: 20_000, cycles: 12, durationMin: 780, ufMl: -500 }, {}],
    [{ totalVolumeMl: 20_001 }, { totalVolumeMl: 'high' }],
    [{ cycles: 13 }, { cycles: 'high' }],
    [{ durationMin: 239 }, { durationMin: 'low' }],
    [{ ufMl: -501 }, { ufMl: 'low' }],
    [{ ufMl: 2501 }, { ufMl: 'high' }],
  ])('maps the cycler night %j to %j', (values, expected) => {
    expect(findUnusualValues({ kind: 'pdCycler', startAt: NIGHT, ...values })).toEqual(expected);
  });

  it.each<Case>([
    [{ preWeightKg: 75.4, postWeightKg: 70.4, durationMin: 330, ufMl: 0 }, {}],
    [{ ufMl: 2 }, { ufMl: 'probablyLiters' }],
    [{ ufMl: 5001 }, { ufMl: 'high' }],
    [{ durationMin: 89 }, { durationMin: 'low' }],
    [{ durationMin: 480 }, { durationMin: 'high' }],
    [{ durationMin: 480, startAt: NIGHT }, {}],
    [{ preWeightKg: 70, postWeightKg: 70.1 }, { postWeightKg: 'abovePreWeight' }],
    [{ preWeightKg: 75.1, postWeightKg: 70 }, { postWeightKg: 'farFromPreWeight' }],
    [{ preWeightKg: 80 }, { preWeightKg: 'farFromLastWeight' }],
  ])('maps the hemodialysis session %j to %j', (values, expected) => {
    const base = { kind: 'homeHd', startAt: MORNING } as const;
    const lastSession = { ...base, preWeightKg: 72, postWeightKg: 70 };
    expect(findUnusualValues({ ...base, ...values }, lastSession)).toEqual(expected);
  });
});
