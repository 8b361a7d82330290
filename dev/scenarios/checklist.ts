import { INITIAL_CHECKLIST_PROGRESS, type ChecklistItem } from '../../src/domain/transplant/checklist';
import type { StandardItemId } from '../../src/domain/transplant/standardChecklist';
import { addCalendarDays } from '../../src/lib/dates';
import { addStarterBag, listBagItems } from '../../src/services/transplant/bag.service';
import { addStandardChecklist, listChecklistEntries } from '../../src/services/transplant/checklist.service';
import type { Scenario } from './scenario';

interface SampleProgress extends Partial<Pick<ChecklistItem, 'isNotNeeded' | 'centerHasResult' | 'notes'>> {
  /** The age of each completion in days, newest first. */
  doneDaysAgo?: number[];
  bookedInDays?: number;
}

type SampleChecklist = Partial<Record<StandardItemId, SampleProgress>>;

const LISTED_CHECKLIST: SampleChecklist = {
  stressTest: { doneDaysAgo: [390, 762], notes: 'Cardiology, second floor. Bring walking shoes.' },
  echocardiogram: { doneDaysAgo: [326, 735] },
  ecg: { doneDaysAgo: [125, 480, 762] },
  dental: { bookedInDays: 9 },
  tuberculosis: { doneDaysAgo: [163, 520] },
  virusTests: { doneDaysAgo: [28, 385, 748], centerHasResult: false },
  vaccines: { doneDaysAgo: [96, 455] },
  chestXray: { doneDaysAgo: [125, 480] },
  ultrasound: { doneDaysAgo: [210, 770] },
  bowelScreening: { doneDaysAgo: [240] },
  mammogram: { isNotNeeded: true },
  cervicalScreening: { isNotNeeded: true },
  bloodType: { doneDaysAgo: [790] },
  tissueTyping: { doneDaysAgo: [790] },
  doctorVisits: { doneDaysAgo: [70, 790] },
  socialWorker: { doneDaysAgo: [70, 790] },
  dietitian: { doneDaysAgo: [70, 790] },
  referral: { doneDaysAgo: [840] },
  coverage: { doneDaysAgo: [825] },
  education: { doneDaysAgo: [805] },
  supportPlan: { doneDaysAgo: [790] },
  committee: { doneDaysAgo: [685] },
};

const EVALUATION_CHECKLIST: SampleChecklist = {
  stressTest: { bookedInDays: 16 },
  ecg: { doneDaysAgo: [21] },
  dental: { bookedInDays: 9 },
  virusTests: { doneDaysAgo: [35] },
  chestXray: { doneDaysAgo: [6], centerHasResult: false },
  prostateTest: { isNotNeeded: true },
  bloodType: { doneDaysAgo: [35] },
  tissueTyping: { doneDaysAgo: [35] },
  referral: { doneDaysAgo: [68] },
  coverage: { doneDaysAgo: [55] },
  education: { doneDaysAgo: [42] },
};

const PACKED_ITEM_COUNT = 4;

export function seedChecklist({ runtime, modality, today, saveRecord }: Scenario): void {
  const isInEvaluation = modality === 'pdCycler';
  const samples: Partial<Record<string, SampleProgress>> = isInEvaluation
    ? EVALUATION_CHECKLIST
    : LISTED_CHECKLIST;

  addStandardChecklist(runtime);
  for (const { item } of listChecklistEntries(runtime)) {
    const { doneDaysAgo = [], bookedInDays, ...fields } = samples[item.id] ?? {};
    const [doneAt, ...earlierDates] = doneDaysAgo.map((dayCount) => addCalendarDays(today, -dayCount));
    const bookedOn = bookedInDays === undefined ? undefined : addCalendarDays(today, bookedInDays);
    const done = doneAt !== undefined;
    saveRecord('checklistItem', {
      ...item,
      done,
      doneAt,
      earlierDates,
      bookedOn,
      centerHasResult: done,
      ...fields,
    });
  }
  if (isInEvaluation) return;

  saveRecord('checklistItem', {
    ...INITIAL_CHECKLIST_PROGRESS,
    title: 'Skin check',
    group: 'cancer',
    order: 100,
    validityMonths: 12,
  });
  addStarterBag(runtime);
  for (const item of listBagItems(runtime).slice(0, PACKED_ITEM_COUNT)) {
    saveRecord('bagItem', { ...item, isPacked: true });
  }
}
