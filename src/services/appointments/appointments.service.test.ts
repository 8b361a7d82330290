import { saveTreatments, saveVisit } from '../../../test/support/appointments';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { toCalendarDate } from '../../lib/dates';
import {
  getNextAppointment,
  getSeriesEnd,
  listAppointments,
  listPastAppointments,
  listUpcomingAppointments,
} from './appointments.service';

const toDates = (appointments: { startAt: string }[]) =>
  appointments.map(({ startAt }) => toCalendarDate(startAt));

function createRuntimeWithTreatments(now?: string) {
  const runtime = createTestRuntime({ now });
  saveTreatments(runtime);
  return runtime;
}

describe('appointment queries', () => {
  it('lists upcoming appointments soonest first, up to limit', () => {
    expect(toDates(listUpcomingAppointments(createRuntimeWithTreatments(), 2))).toEqual([
      '2027-01-13',
      '2027-01-15',
    ]);
  });

  it('lists past appointments latest first', () => {
    const runtime = createRuntimeWithTreatments('2027-01-16T12:00');
    expect(toDates(listPastAppointments(runtime, 10))).toEqual(['2027-01-15', '2027-01-13']);
  });

  it('keeps an appointment that began yesterday as the next one until it ends', () => {
    const runtime = createTestRuntime({ now: '2027-01-13T00:15' });
    saveVisit(runtime, '2027-01-12T23:30');
    expect(getNextAppointment(runtime)?.id).toBe('visit');
    expect(listPastAppointments(runtime, 10)).toEqual([]);
  });

  it('moves an appointment to the past at endAt', () => {
    const runtime = createTestRuntime({ now: '2027-01-14T11:30' });
    saveVisit(runtime, '2027-01-14T10:30');
    expect(getNextAppointment(runtime)).toBeUndefined();
    expect(listPastAppointments(runtime, 10)).toHaveLength(1);
  });

  it('includes both ends of range', () => {
    const appointments = listAppointments(createRuntimeWithTreatments(), {
      start: '2027-01-15',
      end: '2027-01-18',
    });
    expect(toDates(appointments)).toEqual(['2027-01-15', '2027-01-18']);
  });

  it('returns the date of the last occurrence as the end of a series', () => {
    const runtime = createRuntimeWithTreatments();
    saveVisit(runtime, '2027-02-01T09:00');
    expect(getSeriesEnd(runtime, getNextAppointment(runtime)?.id)).toBe('2027-01-20');
  });
});
