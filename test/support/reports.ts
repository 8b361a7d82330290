import { EVERY_WEEKDAY } from '../../src/domain/medications/medication';
import { addMedication } from '../../src/services/medications/editMedication.service';
import { updateProfile } from '../../src/services/profile.service';
import { saveRecord } from '../../src/services/records.service';
import type { Runtime } from '../../src/services/runtime';

/** The widest Latin letters, CJK, emoji and a word with no break opportunity. */
const LONG_TEXTS = ['WMW '.repeat(50), '透析治療記録'.repeat(33), '👩‍👩‍👧 😀 '.repeat(16), 'W'.repeat(200)];

export const NOTE_WORDS = Array.from({ length: 556 }, (_, index) => `word${1000 + index}`);

/** Adds 25 medications, the longest names that the schemas allow, and notes of 5,000 characters. */
export function addOverload(runtime: Runtime) {
  const getLongText = (index: number) => LONG_TEXTS[index % LONG_TEXTS.length]!.trim();
  const nowMs = runtime.ports.clock.getNow().getTime();
  const getInstant = (hourOffset: number) => new Date(nowMs + hourOffset * 3_600_000).toISOString();

  updateProfile(runtime, { displayName: getLongText(3), allergies: 'Penicillin causes hives. '.repeat(200) });
  for (let index = 0; index < 25; index++) {
    addMedication(runtime, {
      name: `${index + 10} ${getLongText(index)}`.slice(0, 190),
      form: 'tablet',
      perDose: 1,
      times: ['06:00', '10:00', '14:00', '18:00', '22:00'],
      days: EVERY_WEEKDAY,
    });
  }
  [NOTE_WORDS.join(' '), '透析'.repeat(2500), 'W'.repeat(5000), '😀\n'.repeat(80)].forEach((notes, index) => {
    const name = getLongText(index);
    const symptoms = [{ name, severity: 3 as const }];
    saveRecord(runtime, 'vitalReading', { takenAt: getInstant(-index - 1), tempC: 38.5, symptoms, notes });
    saveRecord(runtime, 'careContact', { role: 'other', name, phone: '202 555 0100 ext. 12345' });
    const [startAt, endAt] = [getInstant(index + 1), getInstant(index + 2)];
    saveRecord(runtime, 'appointment', {
      type: 'doctor',
      title: name,
      location: name,
      startAt,
      endAt,
      mirror: false,
    });
  });
}

/** Returns the text of each page of a report, with one space between elements. */
export function listPageTexts({ html }: { html: string }) {
  return html
    .split('<div class="page">')
    .slice(1)
    .map((page) => page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' '));
}
