import { selectMeasures, type Profile } from '../../../domain/profile/profile';
import type { ReadingDraft } from '../../../domain/vitals/reading';
import {
  addTypedSymptom,
  createReadingSchema,
  createVitalFields,
  isEntryComplete,
  toFormValues,
  type ReadingFormValues,
} from './readingForm';

const NOW = '2027-01-12T22:20:00.000Z';

function parseForm(
  changes: Partial<ReadingFormValues>,
  units: Profile['units'] = 'metric',
  storedValues: Partial<ReadingDraft> = {},
) {
  const initial = { takenAt: NOW, symptoms: [], ...storedValues };
  const fields = createVitalFields(initial, selectMeasures({ units }));
  return createReadingSchema(fields, [], () => NOW).safeParse({
    ...toFormValues(initial, fields),
    ...changes,
  });
}

describe('createReadingSchema', () => {
  it.each([
    [{ systolic: '120' }, 'metric', 'Enter the bottom number too.'],
    [{ diastolic: '80' }, 'metric', 'Enter the top number too.'],
    [{ systolic: '90', diastolic: '90' }, 'metric', 'The top number must be higher than the bottom number.'],
    [{ systolic: '301', diastolic: '90' }, 'metric', 'Systolic must be between 50 and 300 mmHg.'],
    [{ systolic: '120', diastolic: '29' }, 'metric', 'Diastolic must be between 30 and 200 mmHg.'],
    [{ weightKg: '19.9' }, 'metric', 'Weight must be between 20 and 300 kg.'],
    [{ weightKg: '44' }, 'imperial', 'Weight must be between 44.1 and 661.3 lb.'],
    [{ tempC: '98.6' }, 'metric', 'Temperature must be between 30 and 45 °C.'],
    [{ tempC: '37' }, 'imperial', 'Temperature must be between 86 and 113 °F.'],
    [{ takenAt: '2027-01-12T22:21:00.000Z' }, 'metric', 'Time can’t be in the future.'],
  ] as const)('rejects %j in %s units', (changes, units, message) => {
    expect(parseForm(changes, units).error?.issues).toMatchObject([{ message }]);
  });

  it('reads a comma as the decimal mark', () => {
    expect(parseForm({ weightKg: '72,4', tempC: '37,8' }).data).toMatchObject({
      weightKg: 72.4,
      tempC: 37.8,
    });
  });

  it('keeps the stored weight exact when another field is edited in imperial units', () => {
    expect(parseForm({ pulse: '70' }, 'imperial', { weightKg: 71.43 }).data?.weightKg).toBe(71.43);
  });

  it('includes a symptom that is typed and not added', () => {
    expect(parseForm({ ownSymptom: ' Hiccups ' }).data?.symptoms).toEqual([{ name: 'Hiccups', severity: 1 }]);
  });
});

describe('addTypedSymptom', () => {
  it('maps the label of a standard symptom to its name', () => {
    expect(addTypedSymptom([], 'chest pain', [])).toEqual([{ name: 'chestPain', severity: 1 }]);
  });

  it('does not repeat a chosen symptom', () => {
    expect(addTypedSymptom([{ name: 'Hiccups', severity: 2 }], 'hiccups', [])).toHaveLength(1);
  });
});

describe('isEntryComplete', () => {
  it.each([
    ['systolic', '12', false],
    ['systolic', '128', true],
    ['systolic', '95', true],
    ['systolic', '400', false],
    ['diastolic', '10', false],
    ['diastolic', '78', true],
    ['diastolic', '', false],
  ] as const)('maps %s "%s" to %s', (name, text, isExpected) => {
    expect(isEntryComplete(name, text)).toBe(isExpected);
  });
});
