import { createMedicationFormSchema, getInitialValues, type MedicationFormValues } from './medicationForm';

function parseForm(values: Partial<MedicationFormValues>) {
  return createMedicationFormSchema().safeParse({
    ...getInitialValues('2027-01-12'),
    name: 'Sevelamer',
    ...values,
  });
}

it.each([
  ['.5', 0.5],
  ['0,5', 0.5],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 3/4', 1.75],
])('reads perDose "%s" as %d', (perDose, expected) => {
  expect(parseForm({ perDose }).data?.details.perDose).toBe(expected);
});

it.each(['', '0', '0.3', '1/3', '1/0', '11/2', 'two'])('refuses perDose "%s"', (perDose) => {
  expect(parseForm({ perDose }).error?.issues).toMatchObject([{ path: ['perDose'] }]);
});

it('requires only a name', () => {
  expect(parseForm({}).data).toMatchObject({
    onHand: undefined,
    details: { dose: undefined, unit: undefined },
  });
});

it('derives the weekday of an interval from its first date', () => {
  expect(
    parseForm({ frequency: 'interval', weeks: '4', firstDate: '2027-01-14' }).data?.details,
  ).toMatchObject({
    days: [4],
    interval: { weeks: 4, firstDate: '2027-01-14' },
  });
});

it('ignores the hidden schedule fields of an as-needed medication', () => {
  expect(parseForm({ frequency: 'asNeeded', weeks: 'x' }).data?.details.times).toEqual([]);
});

it.each<[Partial<MedicationFormValues>, string]>([
  [{ frequency: 'weekdays' }, 'days'],
  [{ refillAt: '5' }, 'onHand'],
  [{ unit: 'other' }, 'otherUnit'],
])('with %j reports an error on %s', (values, field) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [field] }]);
});
