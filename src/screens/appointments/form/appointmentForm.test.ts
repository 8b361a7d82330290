import { createAppointmentFormSchema, createNewValues, type AppointmentFormValues } from './appointmentForm';

/** The default values start on Wednesday, January 13 at 14:00 UTC. */
function parseForm(values: Partial<AppointmentFormValues>) {
  return createAppointmentFormSchema().safeParse({ ...createNewValues('2027-01-12'), ...values });
}

describe('createAppointmentFormSchema', () => {
  it('replaces a blank title with the name of the type', () => {
    expect(parseForm({ type: 'lab', title: ' ' }).data?.fields.title).toBe('Lab draw');
  });

  it('ignores the rule while isRepeating is false', () => {
    expect(parseForm({ weekdays: [], until: '2020-01-01' }).data).toMatchObject({ rule: undefined });
  });

  it.each([
    ['an end at the start', { endAt: '2027-01-13T14:00:00.000Z' }, 'endAt'],
    ['a duration over 24 hours', { endAt: '2027-01-14T14:01:00.000Z' }, 'endAt'],
    ['a rule with no weekdays', { isRepeating: true, weekdays: [] }, 'weekdays'],
    ['a rule with no occurrence', { isRepeating: true, weekdays: [1], until: '2027-01-15' }, 'until'],
    ['a rule longer than 12 months', { isRepeating: true, weekdays: [1], until: '2028-01-14' }, 'until'],
  ])('rejects %s', (_name, values, fieldName) => {
    expect(parseForm(values).error?.issues).toMatchObject([{ path: [fieldName] }]);
  });
});
