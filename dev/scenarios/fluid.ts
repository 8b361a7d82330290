import { toLocalDate } from '../../src/lib/dates';
import type { Scenario } from './scenario';

const DRINK_TIMES = ['07:20', '09:05', '10:45', '12:35', '14:40', '16:30', '18:45', '20:50'];
const DRINK_SIZES_ML = [50, 100, 150, 150, 200, 250, 250, 250];

export function seedFluid({ dates, today, now, isHeavyUse, pickNumber, saveRecord }: Scenario): void {
  for (const date of dates) {
    const isGap = !isHeavyUse && date !== today && pickNumber(1, 25) === 1;
    if (isGap) continue;
    for (const time of DRINK_TIMES) {
      const at = toLocalDate(date, time);
      if (at > now || (!isHeavyUse && pickNumber(1, 10) === 1)) continue;
      const ml = DRINK_SIZES_ML[pickNumber(0, DRINK_SIZES_ML.length - 1)] ?? 100;
      saveRecord('fluidEntry', { at: at.toISOString(), ml, source: 'app' });
    }
  }
}
