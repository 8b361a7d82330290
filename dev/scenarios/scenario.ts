import type { DialysisKind } from '../../src/domain/profile/profile';
import type { Draft } from '../../src/domain/record';
import type { CalendarDate } from '../../src/lib/dates';
import type { Runtime } from '../../src/services/runtime';
import type { CollectionName, RecordOf } from '../../src/storage/collections';

/** What each area's seed function receives. A seed writes nothing dated after `now`, apart from plans. */
export interface Scenario {
  runtime: Runtime;
  modality: DialysisKind;
  now: Date;
  today: CalendarDate;
  /** The days of the history, oldest first. The last one is `today`. */
  dates: readonly CalendarDate[];
  /** Every day has 8 drinks, 4 exchanges, 2 vital readings and 20 doses, with no gaps. */
  isHeavyUse: boolean;
  /** Returns a seeded pseudo-random multiple of `step` from `min` to `max`. */
  pickNumber(min: number, max: number, step?: number): number;
  /** Saves with no write check. */
  saveRecord<Name extends CollectionName>(name: Name, draft: Draft<RecordOf<Name>>): RecordOf<Name>;
}
