import * as legacyCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { ExpoCalendar } from './ExpoCalendar';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  createEventAsync: jest.fn(),
  getCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const native = legacyCalendar as unknown as Record<keyof typeof legacyCalendar, jest.Mock>;
const NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';
const FIELDS = {
  title: 'Kidney clinic',
  startAt: '2027-01-14T15:30:00.000Z',
  endAt: '2027-01-14T16:30:00.000Z',
  location: '',
  notes: '[renday:visit]',
};
const READ_ONLY = { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: true };
const HIDDEN = { id: 'hidden', allowsModifications: true, isVisible: false, isPrimary: true };
const SHARED = { id: 'shared', allowsModifications: true, isVisible: true, isPrimary: false };
const PRIMARY = { id: 'primary', allowsModifications: true, isVisible: true, isPrimary: true };

const calendar = new ExpoCalendar();

beforeEach(() => {
  native.getCalendarsAsync.mockResolvedValue([READ_ONLY, HIDDEN, SHARED, PRIMARY]);
  native.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  native.getEventsAsync.mockReset().mockResolvedValue([]);
});

describe('ExpoCalendar', () => {
  it('returns the permission status as the access', async () => {
    native.getCalendarPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await calendar.getAccess()).toBe('denied');
  });

  it('creates an event in the default calendar on iOS and the visible primary one on Android', async () => {
    await calendar.createEvent(FIELDS);
    const expectedId = Platform.OS === 'ios' ? 'default' : 'primary';
    expect(native.createEventAsync).toHaveBeenLastCalledWith(expectedId, expect.anything());
  });

  it('rejects createEvent when no calendar is writable', async () => {
    native.getCalendarsAsync.mockResolvedValue([READ_ONLY]);
    native.getDefaultCalendarAsync.mockRejectedValue(new Error('Could not find the default calendar'));
    await expect(calendar.createEvent(FIELDS)).rejects.toThrow(/calendar/);
  });

  it('sends every field on update', async () => {
    await calendar.updateEvent('7', FIELDS);
    const { startAt: startDate, endAt: endDate, ...textFields } = FIELDS;
    expect(native.updateEventAsync).toHaveBeenLastCalledWith('7', {
      ...textFields,
      startDate,
      endDate,
      allDay: false,
      alarms: [],
    });
  });

  it('returns undefined for the not-found code of the platform', async () => {
    native.getEventAsync.mockRejectedValue(Object.assign(new Error('not found'), { code: NOT_FOUND_CODE }));
    expect(await calendar.getEvent('7')).toBeUndefined();
  });

  it('rethrows any other error of getEventAsync', async () => {
    native.getEventAsync.mockRejectedValue(new Error('permission revoked'));
    await expect(calendar.getEvent('7')).rejects.toThrow('permission revoked');
  });

  it('returns empty notes for an event whose notes are null', async () => {
    native.getEventAsync.mockResolvedValue({ id: '7', notes: null });
    expect(await calendar.getEvent('7')).toEqual({ id: '7', notes: '' });
  });

  it('requests event calendars only', async () => {
    await calendar.listEvents(FIELDS.startAt, FIELDS.endAt);
    expect(native.getCalendarsAsync).toHaveBeenLastCalledWith('event');
  });

  it('skips getEventsAsync, which rejects an empty list, when no calendar is writable', async () => {
    native.getCalendarsAsync.mockResolvedValue([READ_ONLY]);
    await calendar.listEvents(FIELDS.startAt, FIELDS.endAt);
    expect(native.getEventsAsync).not.toHaveBeenCalled();
  });
});
