import { flagLabResult, isOutOfRange, type FlaggedLabResult } from '../../domain/labs/flags';
import type { LabTest } from '../../domain/labs/lab';
import { t } from '../../i18n';
import { formatLabFlag, formatLabRange, formatLabResult } from '../../i18n/formatLabs';
import type { CalendarDate, DateRange } from '../../lib/dates';
import type { LabLine, VisitData } from '../../reports/reportData';
import { listLabHistories, listLatestLabResults } from '../labs/labResults.service';
import { getLabModality, listStoredLabTests } from '../labs/labTests.service';
import type { Runtime } from '../runtime';

function toLabLine({ id, name }: LabTest, result: FlaggedLabResult): LabLine {
  const { drawnAt, range, unit, flag, timing, note } = result;
  return {
    name: timing ? t(`reports.pdf.labs.timing.${timing}`, { name }) : name,
    date: drawnAt,
    value: formatLabResult(result),
    range: formatLabRange(id, range, unit),
    flag: flag && isOutOfRange(flag) ? formatLabFlag(flag) : undefined,
    note,
  };
}

export function listLatestLabLines(runtime: Runtime): LabLine[] {
  return listLatestLabResults(runtime).map(({ test, latest }) => toLabLine(test, latest));
}

function findLineBefore(runtime: Runtime, test: LabTest, date: CalendarDate): LabLine | undefined {
  const result = runtime.records.getNewest('labResult', { group: test.id, to: date });
  return result && toLabLine(test, flagLabResult(result, test, getLabModality(runtime)));
}

export function getVisitLabs(runtime: Runtime, range: DateRange): Pick<VisitData, 'labs' | 'latestLabs'> {
  const histories = listLabHistories(runtime, range);
  const linesByTest = histories.map(({ test, results }) => results.map((result) => toLabLine(test, result)));
  const earlierLines = listStoredLabTests(runtime)
    .filter(({ id }) => !histories.some(({ test }) => test.id === id))
    .flatMap((test) => findLineBefore(runtime, test, range.start) ?? []);
  return {
    labs: linesByTest.flat(),
    latestLabs: [...linesByTest.flatMap((lines) => lines.slice(0, 1)), ...earlierLines],
  };
}
