import { createChecklistItem } from '../../../test/support/createChecklistItem';
import { setTimeZone } from '../../../test/support/timeZone';
import { calculateExpiry, evaluateItem, summarizeChecklist, type ChecklistItem } from './checklist';

const TODAY = '2027-01-12';
const getStatus = (fields: Partial<ChecklistItem>, today = TODAY) =>
  evaluateItem(createChecklistItem(fields), today).status;
const summarizeItems = (items: Partial<ChecklistItem>[]) =>
  summarizeChecklist(items.map((fields) => evaluateItem(createChecklistItem(fields), TODAY)));

describe('calculateExpiry', () => {
  it.each([
    ['2026-01-31', 1, '2026-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2026-08-31', 3, '2026-11-30'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2028-02-29', 48, '2032-02-29'],
    ['2027-02-28', 12, '2028-02-28'],
    ['2026-12-31', 12, '2027-12-31'],
  ])('keeps an item done on %s with validityMonths %i valid until %s', (doneAt, validityMonths, expected) => {
    expect(calculateExpiry(createChecklistItem({ doneAt, validityMonths }))?.validUntil).toBe(expected);
  });

  it('counts a leap day among the 60 days before expiry', () => {
    const item = createChecklistItem({ doneAt: '2027-03-31', validityMonths: 12 });
    expect(calculateExpiry(item)?.dueSoonOn).toBe('2028-01-31');
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'returns the same dates in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      expect(calculateExpiry(createChecklistItem({ doneAt: '2025-09-06', validityMonths: 12 }))).toEqual({
        dueSoonOn: '2026-07-08',
        validUntil: '2026-09-06',
        expiredOn: '2026-09-07',
      });
    },
  );
});

describe('evaluateItem', () => {
  it.each([
    ['2027-04-15', 'current'],
    ['2027-04-16', 'dueSoon'],
    ['2027-06-15', 'dueSoon'],
    ['2027-06-16', 'expired'],
  ])('on %s returns "%s" for an item that is valid until 2027-06-15', (today, expected) => {
    expect(getStatus({ doneAt: '2026-06-15', validityMonths: 12 }, today)).toBe(expected);
  });

  it('returns "booked" for a booked item that is not done', () => {
    expect(getStatus({ bookedOn: '2027-01-21' })).toBe('booked');
  });

  it('returns "expired" for an expired item whose renewal is booked', () => {
    expect(getStatus({ doneAt: '2025-01-01', validityMonths: 12, bookedOn: '2027-01-21' })).toBe('expired');
  });

  it('never expires an item with no validityMonths', () => {
    expect(getStatus({ doneAt: '2001-01-01' })).toBe('current');
  });

  it('returns "notNeeded" whatever the dates are', () => {
    expect(getStatus({ doneAt: '2025-01-01', validityMonths: 12, isNotNeeded: true })).toBe('notNeeded');
  });
});

describe('summarizeChecklist', () => {
  const done = { doneAt: TODAY };

  it('counts a due-soon item as current', () => {
    expect(summarizeItems([{ doneAt: '2026-02-01', validityMonths: 12 }, {}]).percent).toBe(50);
  });

  it('does not count an expired item as current', () => {
    expect(summarizeItems([{ doneAt: '2025-02-01', validityMonths: 12 }, done]).percent).toBe(50);
  });

  it('excludes an item that is not needed', () => {
    expect(summarizeItems([done, { isNotNeeded: true }])).toMatchObject({ applicableCount: 1, percent: 100 });
  });

  it('does not round 299 of 300 up to 100', () => {
    expect(summarizeItems([...Array.from({ length: 299 }, () => done), {}]).percent).toBe(99);
  });

  it('returns 0 percent when no item applies', () => {
    expect(summarizeItems([{ isNotNeeded: true }]).percent).toBe(0);
  });
});
