import { t } from '../../i18n';
import { countDaysBetween, type CalendarDate, type DateRange } from '../../lib/dates';
import type { Tile } from '../kit/overview';
import type { FigureSection, PagedTableSection, TableSection } from '../kit/section';

/** What one selectable section adds to the visit summary. */
export interface VisitPart {
  /** A sentence after the modality. It is on the first page, like `tiles` and `panel`. */
  intro?: string;
  tiles?: Tile[];
  panel?: TableSection;
  charts?: FigureSection[];
  /** Short tables, which follow the charts. */
  tables?: PagedTableSection[];
  /** Tables with a row for each entry, which come last. */
  logs?: PagedTableSection[];
  loggedDates?: CalendarDate[];
}

/** "28 of 30 days logged" */
export function formatLoggedDays(dates: readonly CalendarDate[], { start, end }: DateRange): string {
  return t('reports.pdf.loggedDays', {
    loggedCount: new Set(dates).size,
    count: countDaysBetween(start, end) + 1,
  });
}

/** "Weight, kg" */
export function formatTitleWithUnit(title: string, unit: string): string {
  return t('reports.pdf.titleWithUnit', { title, unit });
}
