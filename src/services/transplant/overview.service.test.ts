import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { saveRecord } from '../records.service';
import { saveListingChange, setRemindersStopped } from './listing.service';
import { countAttentionItems, getTransplantAttention } from './overview.service';

describe('getTransplantAttention', () => {
  it.each([
    ['2027-01-20', false],
    ['2027-01-19', true],
    ['2026-12-01', true],
    [undefined, true],
  ])('with followUpOn %s on 2027-01-12, includes the hold: %s', (followUpOn, expected) => {
    const runtime = createTestRuntime();
    saveListingChange(runtime, { status: 'onHold', statusChangedAt: '2026-11-01', hold: { followUpOn } });
    expect(getTransplantAttention(runtime).holdChange !== undefined).toBe(expected);
  });

  it.each([
    ['2027-01-06', 0],
    ['2027-01-05', 1],
  ])('on 2027-01-12, lists a transfusion of %s %d times', (date, expectedCount) => {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'transplantEvent', { kind: 'transfusion', date, hasSampleReminder: true });
    expect(getTransplantAttention(runtime).pendingTransfusions).toHaveLength(expectedCount);
  });

  it('omits samples and expiries once their reminders are stopped', () => {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    saveListingChange(runtime, { status: 'transplanted', statusChangedAt: '2027-01-12' });
    setRemindersStopped(runtime, true);
    expect(getTransplantAttention(runtime)).toMatchObject({ checklistItems: [], isSampleDue: false });
  });
});

describe('countAttentionItems', () => {
  it('is 0 for a new patient', () => {
    expect(countAttentionItems(createTestRuntime())).toBe(0);
  });

  it('counts an unreported transfusion and its pending sample separately', () => {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'transplantEvent', {
      kind: 'transfusion',
      date: '2027-01-02',
      hasSampleReminder: true,
    });
    expect(countAttentionItems(runtime)).toBe(2);
  });
});
