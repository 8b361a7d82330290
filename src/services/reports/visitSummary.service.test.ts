import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { addOverload, listPageTexts, NOTE_WORDS } from '../../../test/support/reports';
import { createDoseId } from '../../domain/medications/dose';
import { EVERY_WEEKDAY } from '../../domain/medications/medication';
import type { ReadingDraft } from '../../domain/vitals/reading';
import { listDates } from '../../lib/dates';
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

async function listPages(runtime: Runtime, options: Partial<VisitOptions> = {}) {
  return listPageTexts(await createVisitSummary(runtime, { ...OPTIONS, ...options }));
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

  it('is one page when nothing is logged', async () => {
    expect(await listPages(createTestRuntime())).toEqual([expect.stringContaining('0 of 10 days logged')]);
  });

  it('names the file after the patient and the range', async () => {
    expect((await createVisitSummary(sampleRuntime, OPTIONS)).fileName).toBe(
      'Visit summary - Sam Carter - 2027-01-01 to 2027-01-10.pdf',
    );
  });

  it('repeats the range, the name, the page number and the disclaimer on each page', async () => {
    const pages = await listPages(sampleRuntime);

    expect(pages.length).toBeGreaterThan(1);
    pages.forEach((text, index) => {
      expect(text).toContain('Jan 1, 2027 to Jan 10, 2027 Sam Carter');
      expect(text).toContain(`Page ${index + 1} of ${pages.length} Renday is a personal tracker`);
    });
  });

  it('references no external resource', async () => {
    expect((await createVisitSummary(sampleRuntime, OPTIONS)).html).not.toMatch(
      /src=|href=|url\(|@import|<script/,
    );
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
  ])('leaves out %s when its toggle is off', async (excludedSection, pattern) => {
    const sections = VISIT_SECTIONS.filter((section) => section !== excludedSection);

    expect((await listPages(sampleRuntime)).join('')).toMatch(pattern);
    expect((await listPages(sampleRuntime, { sections })).join('')).not.toMatch(pattern);
  });

  it('includes the first and the last minute of the range, and nothing after it', async () => {
    const runtime = createTestRuntime();
    addReading(runtime, '2027-01-01T00:00', { systolic: 121, diastolic: 71 });
    addReading(runtime, '2027-01-10T23:59', { systolic: 132, diastolic: 82 });
    addReading(runtime, '2027-01-11T00:00', { systolic: 143, diastolic: 93 });

    const logText = (await listPages(runtime)).join('').split('Vital readings')[1]!;

    expect(logText.match(/\d+\/\d+/g)).toEqual(['121/71', '132/82']);
  });

  it('averages UF over the logged days only', async () => {
    const runtime = createTestRuntime();
    addExchange(runtime, '2027-01-02T08:00', 2200);
    addExchange(runtime, '2027-01-08T08:00', 2400);

    const [firstPage] = await listPages(runtime);

    expect(firstPage).toContain('+300 mL Average of 2 days');
    expect(firstPage).toContain('2 of 10 days logged');
  });

  it('dates cloudy effluent and fever on the first page', async () => {
    const runtime = createTestRuntime();
    addExchange(runtime, '2027-01-03T08:00', 2200, 'cloudy');
    addReading(runtime, '2027-01-04T09:00', { tempC: 38.2 });

    expect((await listPages(runtime))[0]).toContain(
      'Fever, 38.2 °C Jan 4, 9:00 AM Cloudy effluent Jan 3, 8:00 AM',
    );
  });

  it('compares the latest weight with the target of its day', async () => {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'targetWeight', { startsOn: '2026-12-01', weightKg: 70 });
    saveRecord(runtime, 'targetWeight', { startsOn: '2027-01-08', weightKg: 65 });
    addReading(runtime, '2027-01-04T09:00', { weightKg: 71.2 });

    expect((await listPages(runtime))[0]).toContain('71.2 kg 1.2 kg above target');
  });

  it('shows the listing status, the PRA and an overdue item on the first page', async () => {
    const runtime = createTestRuntime();
    saveListingChange(runtime, {
      status: 'onHold',
      statusChangedAt: '2026-12-01',
      hold: { followUpOn: '2027-01-05' },
    });
    saveRecord(runtime, 'praEntry', { date: '2027-01-02', percent: 99.95, type: 'cPRA' });

    expect((await listPages(runtime))[0]).toMatch(/On hold.*99\.95%.*Follow up on the hold Overdue, Jan 5/);
  });

  it('flags the last result in the range, and ignores a later one', async () => {
    const runtime = createTestRuntime();
    addPotassium(runtime, '2027-01-02', 4.2);
    addPotassium(runtime, '2027-01-10', 5.8);
    addPotassium(runtime, '2027-01-11', 4.4);

    expect((await listPages(runtime))[0]).toContain('Potassium 5.8 mEq/L High Jan 10');
  });

  it('flags a result from before the range while it is still the latest', async () => {
    const runtime = createTestRuntime();
    addPotassium(runtime, '2026-12-20', 5.8);

    expect((await listPages(runtime))[0]).toContain('Potassium 5.8 mEq/L High Dec 20, 2026');
  });

  it('flags the last result before a past range, even when a later one exists', async () => {
    const runtime = createTestRuntime();
    addPotassium(runtime, '2026-12-20', 5.8);
    addPotassium(runtime, '2027-01-11', 4.4);

    expect((await listPages(runtime))[0]).toContain('Potassium 5.8 mEq/L High Dec 20, 2026');
  });

  it('states the target weight on the first page', async () => {
    const runtime = createTestRuntime({ units: 'imperial' });
    saveRecord(runtime, 'targetWeight', { startsOn: '2027-01-08', weightKg: 70 });

    expect((await listPages(runtime))[0]).toContain('Target weight 154.3 lb since Jan 8.');
  });

  it('does not show a post-weight that was taken after the range', async () => {
    const runtime = createTestRuntime();
    const startAt = new Date('2027-01-10T22:00').toISOString();
    saveSession(runtime, { kind: 'homeHd', startAt, durationMin: 420, preWeightKg: 72, postWeightKg: 70 });

    expect((await listPages(runtime))[0]).toContain('Pre-dialysis weight 72.0 kg');
  });

  it('lists each day of a long range once and in order', async () => {
    const runtime = createTestRuntime();
    const range = { start: '2026-10-01', end: '2027-01-10' };
    const dates = listDates(range);
    dates.forEach((date, index) => addExchange(runtime, `${date}T00:00`, 2100 + index));

    const text = (await listPages(runtime, { range })).slice(1).join('');

    expect(text.match(/\+\d+/g)).toEqual(dates.map((_, index) => `+${100 + index}`));
  });

  it('lets a timer run while it works', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await createVisitSummary(sampleRuntime, OPTIONS);

    expect(onTimeout).toHaveBeenCalled();
  });

  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await createVisitSummary(sampleRuntime, OPTIONS, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  it('rejects before the next slice when its signal is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const summary = createVisitSummary(sampleRuntime, OPTIONS, { signal: controller.signal, onProgress });

    await expect(summary).rejects.toThrow();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('keeps the strength and the schedule that past doses had', async () => {
    const runtime = createTestRuntime({ now: '2027-01-04T06:00:00-05:00' });
    const regimen = { dose: 5, unit: 'mg', perDose: 1, times: ['08:00'], days: [1, 3, 5] };
    const { id } = addMedication(runtime, { name: 'Amlodipine', form: 'tablet', ...regimen });
    for (const date of ['2027-01-04', '2027-01-06', '2027-01-08']) {
      runtime.ports.clock.setNow(`${date}T08:05:00-05:00`);
      logDoses(runtime, [createDoseId(id, date, '08:00')], 'taken');
    }
    runtime.ports.clock.setNow('2027-01-11T06:00:00-05:00');
    updateMedication(runtime, id, { dose: 10, days: EVERY_WEEKDAY });

    expect((await listPages(runtime)).join('')).toContain(
      'Taken Skipped Missed Amlodipine 5 mg Jan 4 to Jan 8 3 0 0',
    );
  });

  it.each([[['vitals', 'symptoms']], [['symptoms']]] as const)(
    'prints a note once with sections %j',
    async (sections) => {
      const runtime = createTestRuntime();
      const symptoms = [{ name: 'cramps', severity: 2 as const }];
      addReading(runtime, '2027-01-04T09:00', { pulse: 70, symptoms, notes: 'After walking' });

      expect((await listPages(runtime, { sections })).join('').match(/After walking/g)).toHaveLength(1);
    },
  );

  it('continues a long note over pages without losing a word', async () => {
    const runtime = createTestRuntime({ now: '2027-01-10T12:00:00-05:00' });
    addOverload(runtime);

    const pages = (await listPages(runtime)).filter((text) => /word\d+/.test(text));

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.join('').match(/word\d+/g)).toEqual(NOTE_WORDS);
  });
});
