import { addMilliseconds, type AppointmentFields } from '../../src/domain/appointments/appointment';
import { listRuleDates } from '../../src/domain/appointments/series';
import {
  addCalendarDays,
  MINUTE_MS,
  toLocalDate,
  type CalendarDate,
  type ClockTime,
} from '../../src/lib/dates';
import type { Scenario } from './scenario';

interface Visit extends Omit<AppointmentFields, 'startAt' | 'endAt' | 'mirror'> {
  time: ClockTime;
  durationMin: number;
}

const VISIT_INTERVAL_DAYS = 28;
const PLANNED_DAY_COUNT = 70;
const TREATMENT_WEEKDAYS = [1, 3, 5];
const DIALYSIS_UNIT = 'Riverside Dialysis\n88 Mill Street\nLakeside';

const TREATMENT: Visit = {
  type: 'treatment',
  title: 'Dialysis',
  time: '07:00',
  durationMin: 240,
  location: DIALYSIS_UNIT,
  contactId: 'nurse',
  remindMin: 60,
};

const RECURRING_VISITS: (Visit & { id: string; nextInDays: number })[] = [
  {
    id: 'clinic',
    nextInDays: 2,
    type: 'doctor',
    title: 'Kidney clinic',
    time: '10:30',
    durationMin: 45,
    location: 'Harbor Kidney Clinic\n410 Harbor Avenue, Suite 200\nLakeside',
    contactId: 'nephrologist',
    remindMin: 24 * 60,
  },
  {
    id: 'labs',
    nextInDays: 7,
    type: 'lab',
    title: 'Monthly labs',
    time: '08:15',
    durationMin: 30,
    location: DIALYSIS_UNIT,
    contactId: 'nurse',
    remindMin: 120,
  },
];

function createFields({ time, durationMin, ...fields }: Visit, date: CalendarDate): AppointmentFields {
  const startAt = toLocalDate(date, time).toISOString();
  return { ...fields, startAt, endAt: addMilliseconds(startAt, durationMin * MINUTE_MS), mirror: false };
}

export function seedAppointments({
  runtime,
  modality,
  isHeavyUse,
  dates,
  today,
  saveRecord,
}: Scenario): void {
  for (const { id, nextInDays, ...visit } of RECURRING_VISITS) {
    const firstIndex = -Math.floor(dates.length / VISIT_INTERVAL_DAYS);
    for (let index = firstIndex; index <= 1; index++) {
      const date = addCalendarDays(today, nextInDays + index * VISIT_INTERVAL_DAYS);
      saveRecord('appointment', { ...createFields(visit, date), id: index === 0 ? id : `${id}.${date}` });
    }
  }

  if (modality === 'clinicHd' || isHeavyUse) {
    const series = { id: 'treatment', weekdays: TREATMENT_WEEKDAYS };
    const rule = { weekdays: TREATMENT_WEEKDAYS, until: addCalendarDays(today, PLANNED_DAY_COUNT) };
    for (const date of listRuleDates(dates[0] ?? today, rule)) {
      saveRecord('appointment', { ...createFields(TREATMENT, date), id: `treatment.${date}`, series });
    }
  }

  const item = runtime.records.get('checklistItem', 'stressTest');
  if (item?.bookedOn) {
    const visit: Visit = {
      type: 'other',
      title: item.title,
      time: '13:00',
      durationMin: 90,
      location: 'Lakeside Heart Center',
      remindMin: 24 * 60,
    };
    const { id } = saveRecord('appointment', { ...createFields(visit, item.bookedOn), id: item.id });
    saveRecord('checklistItem', { ...item, bookedOn: undefined, appointmentId: id });
  }
}
