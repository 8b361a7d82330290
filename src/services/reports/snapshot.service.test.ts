import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { addOverload, listPageTexts } from '../../../test/support/reports';
import { EVERY_WEEKDAY } from '../../domain/medications/medication';
import { addFluidEntry } from '../fluid.service';
import { addMedication } from '../medications/editMedication.service';
import { listActiveMedications } from '../medications/medication.service';
import { updateProfile } from '../profile.service';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { createSnapshot } from './snapshot.service';

const getText = (runtime: Runtime) => listPageTexts(createSnapshot(runtime)).join('');

describe('createSnapshot', () => {
  it.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['GB', 'a4'],
    [undefined, 'letter'],
  ])('uses the paper of region %s', (regionCode, expected) => {
    const runtime = createTestRuntime();
    runtime.ports.device.regionCode = regionCode;

    expect(createSnapshot(runtime).paper.name).toBe(expected);
  });

  it('reads "Not recorded" for missing fluid and allergies, never zero or none', () => {
    const text = getText(createTestRuntime());

    expect(text).toContain('Drinks so far today Not recorded');
    expect(text).toContain('Allergies Not recorded');
  });

  it('says how far the fluid total is over the limit', () => {
    const runtime = createTestRuntime();
    addFluidEntry(runtime, 1700);

    expect(getText(runtime)).toContain('1,700 mL 200 mL over limit');
  });

  it('uses the patient’s units', () => {
    const runtime = createTestRuntime({ units: 'imperial' });
    saveRecord(runtime, 'vitalReading', { takenAt: '2027-01-12T12:00:00Z', weightKg: 70, symptoms: [] });

    expect(getText(runtime)).toContain('154.3 lb');
  });

  it('compares the weight with the target of its day, as the Vitals screen does', () => {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'targetWeight', { startsOn: '2026-12-01', weightKg: 70 });
    saveRecord(runtime, 'targetWeight', { startsOn: '2027-01-08', weightKg: 65 });
    saveRecord(runtime, 'vitalReading', { takenAt: '2027-01-04T14:00:00Z', weightKg: 71.2, symptoms: [] });

    expect(getText(runtime)).toContain('71.2 kg 1.2 kg above target');
  });

  it('shows the instruction of a medication', () => {
    const runtime = createTestRuntime();
    const schedule = { perDose: 1, times: ['08:00'], days: EVERY_WEEKDAY };
    addMedication(runtime, { name: 'Sevelamer', form: 'tablet', note: 'with food', ...schedule });

    expect(getText(runtime)).toContain('Every day at 8:00 AM, with food');
  });

  it('lists the urgent contact first', () => {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'careContact', { role: 'nephrologist', name: 'Dr. Lee', phone: '555 0101' });
    saveRecord(runtime, 'careContact', { role: 'dialysisNurse', name: 'Pat', phone: '555 0102' });

    expect(getText(runtime)).toContain('Pat Dialysis nurse 555 0102 Dr. Lee Nephrologist 555 0101');
  });

  it('lists all of 12 medications beside a full record', () => {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    for (let index = listActiveMedications(runtime).length; index < 12; index++) {
      addMedication(runtime, {
        name: `Zinc ${index + 1}`,
        form: 'tablet',
        perDose: 1,
        times: ['08:00'],
        days: EVERY_WEEKDAY,
      });
    }

    expect(getText(runtime)).toContain('Zinc 12');
  });

  it('counts the medications that do not fit', () => {
    const runtime = createTestRuntime();
    addOverload(runtime);

    const [, list, omittedCount] = /25 medications(.*?)(\d+) more not shown/.exec(getText(runtime))!;

    expect(list!.match(/1 tablet/g)!.length + Number(omittedCount)).toBe(25);
  });

  it('says that long allergy text is cut', () => {
    const runtime = createTestRuntime();
    addOverload(runtime);

    expect(getText(runtime)).toMatch(/Allergies Penicillin.*\([\d,]+ more characters not shown\)/);
  });

  it('escapes the patient’s text', () => {
    const runtime = createTestRuntime();
    updateProfile(runtime, { displayName: '<b>Ann</b>', allergies: 'Latex <img> & iodine' });

    const { html } = createSnapshot(runtime);

    expect(html).toContain('&lt;b&gt;Ann&lt;/b&gt;');
    expect(html).toContain('Latex &lt;img&gt; &amp; iodine');
  });
});
