import type { CareContact } from '../../src/domain/careTeam/careContact';
import type { Draft } from '../../src/domain/record';
import type { EventKind } from '../../src/domain/transplant/event';
import { addCalendarDays } from '../../src/lib/dates';
import type { Scenario } from './scenario';

const CONTACTS: Draft<CareContact>[] = [
  {
    id: 'nephrologist',
    role: 'nephrologist',
    name: 'Dr. Priya Raman',
    phone: '(202) 555-0118',
    email: 'p.raman@example.org',
    address: 'Harbor Kidney Clinic\n410 Harbor Avenue, Suite 200\nLakeside',
  },
  {
    id: 'nurse',
    role: 'dialysisNurse',
    name: 'Dana Okafor, RN',
    phone: '(202) 555-0134 ext. 12',
    email: 'd.okafor@example.org',
    address: 'Riverside Dialysis\n88 Mill Street\nLakeside',
  },
  { id: 'dietitian', role: 'dietitian', name: 'Mei Tanaka', email: 'm.tanaka@example.org' },
  {
    id: 'coordinator',
    role: 'transplantCoordinator',
    name: 'Alex Rivera',
    phone: '(202) 555-0142',
    email: 'a.rivera@example.org',
  },
  { id: 'pharmacy', role: 'other', name: 'Elm Street Pharmacy', phone: '(202) 555-0177' },
];

const EVENT_INTERVAL_DAYS = 55;
const REPORTED_EVENTS: { kind: EventKind; note?: string }[] = [
  { kind: 'travel', note: 'Four days at my sister’s. Same cell number.' },
  { kind: 'infection', note: 'Sinus infection, a week of antibiotics.' },
  { kind: 'insuranceOrContact' },
  { kind: 'hospitalStay' },
];

export function seedCareTeam({ dates, today, saveRecord }: Scenario): void {
  CONTACTS.forEach((contact) => saveRecord('careContact', contact));

  const eventCount = Math.floor((dates.length - 1) / EVENT_INTERVAL_DAYS);
  for (let index = 0; index < eventCount; index++) {
    const date = addCalendarDays(today, -(index + 1) * EVENT_INTERVAL_DAYS);
    const event = REPORTED_EVENTS[index % REPORTED_EVENTS.length];
    if (event) saveRecord('transplantEvent', { ...event, date, reportedOn: addCalendarDays(date, 1) });
  }
}
