import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { addOverload, listPageTexts, NOTE_WORDS } from '../../../test/support/reports';
import { createDoseId } from '../../domain/medications/dose';
import { EVERY_WEEKDAY } from '../../domain/medications/medication';
import type { ReadingDraft } from '../../domain/vitals/reading';
import { VISIT_SECTIONS, type VisitOptions } from '../../reports/visitOptions';
import { saveSession } from '../dialysis.service';
import { saveLabDraw } from '../labs/labDraw.service';
import { addMedication, updateMedication } from '../medications/editMedication.service';
import { logDoses } from '../medications/logDose.service';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { saveListingChange } from '../transplant/listing.service';
import { createVisitSummary } from './visitSummary.service';

const OPTIONS: VisitOptions = { range: { start: '2027-01-01', end: '2027-01-10' }, sections: VISIT_SECTIONS };

function listPages(runtime: Runtime, options: Partial<VisitOptions> = {}) {
  return listPageTexts(createVisitSummary(runtime, { ...OPTIONS, ...options }));
}

function addReading(runtime: Runtime, localTime: string, values: Partial<ReadingDraft>) {
  saveRecord(runtime, 'vitalReading', {
    takenAt: new Date(localTime).toISOString(),
    symptoms: [],
    ...values,
  });
}

function addExchange(runtime: Runtime, localTime: string, drainMl: number, effluent?: 'cloudy') {
  const startAt = new Date(localTime).toISOString();
  saveSession(runtime, { kind: 'pdManual', startAt, fillMl: 2000, drainMl, effluent });
}

function addPotassium(runtime: Runtime, drawnAt: string, value: number) {
  saveLabDraw(runtime, { drawnAt, entries: [{ testId: 'potassium', value, unit: 'mEq/L' }] });
}

describe('createVisitSummary', () => {
  const sampleRuntime = createTestRuntime({ scenario: 'pd-manual' });

  it('is one page when nothing is logged', () => {
    expect(listPages(createTestRuntime())).toEqual([expect.stringContaining('0 of 10 days logged')]);
  });

  it('names the file after the patient and the range', () => {
    expect(createVisitSummary(sampleRuntime, OPTIONS).fileName).toBe(
      'Visit summary - Sam Carter - 2027-01-01 to 2027-01-10.pdf',
    );
  });

  it('repeats the range, the name, the page number and the disclaimer on each page', () => {
    const pages = listPages(sampleRuntime);

    expect(pages.length).toBeGreaterThan(1);
    pages.forEach((text, index) => {
      expect(text).toContain('Jan 1, 2027 to Jan 10, 2027 Sam Carter');
      expect(text).toContain(`Page ${index + 1} of ${pages.length} Renday is a personal tracker`);
    });
  });

  it('references no external resource', () => {
    expect(createVisitSummary(sampleRuntime, OPTIONS).html).not.toMatch(/src=|href=|url\(|@import|<script/);
  });

  it.each([
    ['dialysis', /UF|effluent/i],
    ['fluid', /intake/],
    ['vitals', /Blood pressure|Latest weight|fever/i],
    ['symptoms', /Symptom/],
    ['labs', /Potassium|Lab results/],
    ['medications', /medications|Allergies|Doses/],
    ['transplant', /PRA|Waiting time/],
    ['appointments', /appointments/i],
  ])('leaves out %s when its toggle is off', (excludedSection, pattern) => {
    const sections = VISIT_SECTIONS.filter((section) => section !== excludedSection);

    expect(listPages(sampleRuntime).join('')).toMatch(pattern);
    expect(listPages(sampleRuntime, { sections }).join('')).not.toMatch(pattern);
  });

  it('includes the first and the last minute of the range, and nothing after it', () => {
    const runtime = createTestRuntime();
    addReading(runtime, '2027-01-01T00:00', { systolic: 121, diastolic: 71 });
    addReading(runtime, '2027-01-10T23:59', { systolic: 132, diastolic: 82 });
    addReading(runtime, '2027-01-11T00:00', { systolic: 143, diastolic: 93 });

    const logText = listPages(runtime).join('').split('Vital readings')[1]!;

    expect(logText.match(/\d+\/\d+/g)).toEqual(['121/71', '132/82']);
  });

  it('averages UF over the logged days only', () => {
    const runtime = createTestRuntime();
    addExchange(runtime, '2027-01-02T08:00', 2200);
    addExchange(runtime, '2027-01-08T08:00', 2400);

    const [firstPage] = listPages(runtime);

    expect(firstPage).toContain('+300 mL Average of 2 days');
    expect(firstPage).toContain('2 of 10 days logged');
  });

  it('dates cloudy effluent and fever on the first page', () => {
    const runtime = createTestRuntime();
    addExchange(runtime, '2027-01-03T08:00', 2200, 'cloudy');
    addReading(runtime, '2027-01-04T09:00', { tempC: 38.2 });

    expect(listPages(runtime)[0]).toContain('Fever, 38.2 °C Jan 4, 9:00 AM Cloudy effluent Jan 3, 8:00 AM');
  });

  it('compares the latest weight with the target of its day', () => {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'targetWeight', { startsOn: '2026-12-01', weightKg: 70 });
    saveRecord(runtime, 'targetWeight', { startsOn: '2027-01-08', weightKg: 65 });
    addReading(runtime, '2027-01-04T09:00', { weightKg: 71.2 });

    expect(listPages(runtime)[0]).toContain('71.2 kg 1.2 kg above target');
  });

  it('shows the listing status, the PRA and an overdue item on the first page', () => {
    const runtime = createTestRuntime();
    saveListingChange(runtime, {
      status: 'onHold',
      statusChangedAt: '2026-12-01',
      hold: { followUpOn: '2027-01-05' },
    });
    saveRecord(runtime, 'praEntry', { date: '2027-01-02', percent: 99.95, type: 'cPRA' });

    expect(listPages(runtime)[0]).toMatch(/On hold.*99\.95%.*Follow up on the hold Overdue, Jan 5/);
  });

  it('flags the last result in the range, and ignores a later one', () => {
    const runtime = createTestRuntime();
    addPotassium(runtime, '2027-01-02', 4.2);
    addPotassium(runtime, '2027-01-10', 5.8);
    addPotassium(runtime, '2027-01-11', 4.4);

    expect(listPages(runtime)[0]).toContain('Potassium 5.8 mEq/L High Jan 10');
  });

  it('flags a result from before the range while it is still the latest', () => {
    const runtime = createTestRuntime();
    addPotassium(runtime, '2026-12-20', 5.8);

    expect(listPages(runtime)[0]).toContain('Potassium 5.8 mEq/L High Dec 20, 2026');
  });

  it('keeps the strength and the schedule that past doses had', () => {
    const runtime = createTestRuntime({ now: '2027-01-04T06:00:00-05:00' });
    const regimen = { dose: 5, unit: 'mg', perDose: 1, times: ['08:00'], days: [1, 3, 5] };
    const { id } = addMedication(runtime, { name: 'Amlodipine', form: 'tablet', ...regimen });
    for (const date of ['2027-01-04', '2027-01-06', '2027-01-08']) {
      runtime.ports.clock.setNow(`${date}T08:05:00-05:00`);
      logDoses(runtime, [createDoseId(id, date, '08:00')], 'taken');
    }
    runtime.ports.clock.setNow('2027-01-11T06:00:00-05:00');
    updateMedication(runtime, id, { dose: 10, days: EVERY_WEEKDAY });

    expect(listPages(runtime).join('')).toContain(
      'Taken Skipped Missed Amlodipine 5 mg Jan 4 to Jan 8 3 0 0',
    );
  });

  it.each([[['vitals', 'symptoms']], [['symptoms']]] as const)(
    'prints a note once with sections %j',
    (sections) => {
      const runtime = createTestRuntime();
      const symptoms = [{ name: 'cramps', severity: 2 as const }];
      addReading(runtime, '2027-01-04T09:00', { pulse: 70, symptoms, notes: 'After walking' });

      expect(
        listPages(runtime, { sections })
          .join('')
          .match(/After walking/g),
      ).toHaveLength(1);
    },
  );

  it('continues a long note over pages without losing a word', () => {
    const runtime = createTestRuntime({ now: '2027-01-10T12:00:00-05:00' });
    addOverload(runtime);

    const pages = listPages(runtime).filter((text) => /word\d+/.test(text));

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.join('').match(/word\d+/g)).toEqual(NOTE_WORDS);
  });
});
