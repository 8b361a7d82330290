import type { SessionDraft } from '../../../domain/dialysis/session';
import { KILOGRAMS, POUNDS } from '../../../lib/measures';
import { parseSessionForm, toFormValues, type SessionFormValues } from './sessionForm';

const NOW = '2027-01-12T22:20:00.000Z';

function parseForm(
  openedWith: Omit<SessionDraft, 'startAt'>,
  typed: Partial<SessionFormValues>,
  weightMeasure = KILOGRAMS,
) {
  const initial = { ...openedWith, startAt: NOW };
  const values = { ...toFormValues(initial, weightMeasure), ...typed };
  return parseSessionForm(values, { initial, weightMeasure, getLatestStart: () => NOW });
}

describe('parseSessionForm', () => {
  it('ignores the fields of other kinds', () => {
    const result = parseForm({ kind: 'pdCycler' }, { cycles: '5', fillMl: 'abc', solution: '1.5%' });
    expect(result).toEqual({ draft: { kind: 'pdCycler', startAt: NOW, cycles: 5 }, errors: {} });
  });

  it('rejects an empty session under its first field', () => {
    expect(parseForm({ kind: 'pdManual' }, {}).errors).toEqual({
      fillMl: 'Enter at least one number for this session.',
    });
  });

  it('accepts cloudy effluent with no volumes', () => {
    expect(parseForm({ kind: 'pdManual' }, { effluent: 'cloudy' }).errors).toEqual({});
  });

  it('rejects a future start', () => {
    const { errors } = parseForm({ kind: 'pdManual', fillMl: 2000 }, { startAt: '2027-01-12T23:00:00.000Z' });
    expect(errors).toEqual({ startAt: 'Time can’t be in the future.' });
  });

  it('accepts a negative cycler UF', () => {
    expect(parseForm({ kind: 'pdCycler' }, { ufMl: '-150' }).draft.ufMl).toBe(-150);
  });

  it('rejects a negative UF that a change of kind brought to hemodialysis', () => {
    expect(parseForm({ kind: 'homeHd', ufMl: -150 }, {}).errors).toEqual({
      ufMl: 'UF removed must be between 0 and 8,000 mL.',
    });
  });

  it('keeps an untouched weight exact when it is shown in pounds', () => {
    const { draft } = parseForm({ kind: 'homeHd', preWeightKg: 73.25 }, { postWeightKg: '157' }, POUNDS);
    expect(draft.preWeightKg).toBe(73.25);
  });

  it('keeps a solution that is not a preset', () => {
    expect(parseForm({ kind: 'pdManual', solution: 'Nutrineal' }, {}).draft.solution).toBe('Nutrineal');
  });

  it.each([
    ['3', '45', 225],
    ['3.5', '', 210],
    ['', '210', 210],
    ['', '', undefined],
  ])('reads "%s" hours and "%s" minutes as %s', (hours, minutes, expected) => {
    expect(parseForm({ kind: 'homeHd' }, { durationMin: { hours, minutes } }).draft.durationMin).toBe(
      expected,
    );
  });

  it.each([
    ['0', '0'],
    ['12', '1'],
    ['4', '-30'],
  ])('rejects a hemodialysis duration of %s hours and %s minutes', (hours, minutes) => {
    expect(parseForm({ kind: 'homeHd' }, { durationMin: { hours, minutes } }).errors).toEqual({
      durationMin: 'Duration must be between 1 min and 12 h.',
    });
  });
});
