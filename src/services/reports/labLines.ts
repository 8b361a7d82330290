import { isOutOfRange, type FlaggedLabResult } from '../../domain/labs/flags';
import type { LabTest } from '../../domain/labs/lab';
import { t } from '../../i18n';
import { formatLabFlag, formatLabRange, formatLabResult } from '../../i18n/formatLabs';
import type { DateRange } from '../../lib/dates';
import type { LabLine, VisitData } from '../../reports/reportData';
import { listLabHistories, listLatestLabResults } from '../labs/labResults.service';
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

export function getVisitLabs(runtime: Runtime, range: DateRange): Pick<VisitData, 'labs' | 'latestLabs'> {
  const linesByTest = listLabHistories(runtime, range).map(({ test, results }) =>
    results.map((result) => toLabLine(test, result)),
  );
  const earlierLines = listLatestLabLines(runtime).filter(({ date }) => date < range.start);
  return {
    labs: linesByTest.flat(),
    latestLabs: [...linesByTest.flatMap((lines) => lines.slice(0, 1)), ...earlierLines],
  };
}
