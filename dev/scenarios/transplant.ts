import type { DialysisKind } from '../../src/domain/profile/profile';
import type { ListingChange } from '../../src/domain/transplant/listing';
import { addCalendarDays } from '../../src/lib/dates';
import { updateProfile } from '../../src/services/profile.service';
import { saveListingChange, updateTransplant } from '../../src/services/transplant/listing.service';
import type { Scenario } from './scenario';

type SeededChange = Pick<ListingChange, 'status' | 'hold' | 'waitingTimeStart' | 'note'> & {
  daysAgo: number;
};

export function seedTransplant({ runtime, modality, today }: Scenario): void {
  const timelines: Record<DialysisKind, SeededChange[]> = {
    pdManual: [
      { status: 'evaluating', daysAgo: 875, note: 'Referred by my nephrologist' },
      {
        status: 'active',
        daysAgo: 679,
        waitingTimeStart: { basis: 'dialysisStart', date: addCalendarDays(today, -953) },
      },
    ],
    pdCycler: [{ status: 'evaluating', daysAgo: 96 }],
    homeHd: [
      { status: 'evaluating', daysAgo: 610 },
      {
        status: 'active',
        daysAgo: 455,
        waitingTimeStart: { basis: 'centerConfirmed', date: addCalendarDays(today, -702) },
      },
      {
        status: 'onHold',
        daysAgo: 27,
        hold: {
          reason: 'Foot infection',
          liftCondition: 'Finish antibiotics and send the podiatrist’s letter',
          followUpOn: addCalendarDays(today, 3),
        },
      },
    ],
    clinicHd: [
      { status: 'evaluating', daysAgo: 640 },
      {
        status: 'active',
        daysAgo: 470,
        waitingTimeStart: { basis: 'listingDate', date: addCalendarDays(today, -470) },
      },
      { status: 'onHold', daysAgo: 210, hold: { reason: 'Travel abroad' } },
      { status: 'active', daysAgo: 188 },
    ],
  };

  for (const { daysAgo, ...change } of timelines[modality]) {
    saveListingChange(runtime, { ...change, statusChangedAt: addCalendarDays(today, -daysAgo) });
  }
  updateProfile(runtime, { bloodType: 'O+', allergies: 'Penicillin' });
  updateTransplant(runtime, {
    coordinatorId: 'coordinator',
    centerName: 'Lakeside Transplant Center',
    centerPhone: '(202) 555-0199',
    centerAddress: '400 Shore Drive, Lakeside',
  });
}
