import { addCalendarDays, listDates, toInstantRange, type DateRange } from '../../lib/dates';
import { processSlices, splitIntoSlices } from '../../lib/slices';
import type { Report } from '../../reports/kit/document';
import { createSubtask, type TaskOptions } from '../../reports/kit/task';
import { renderVisitSummary } from '../../reports/renderVisitSummary';
import type { VisitData } from '../../reports/reportData';
import type { VisitOptions } from '../../reports/visitOptions';
import { listAppointments, listUpcomingAppointments } from '../appointments/appointments.service';
import { listDialysisDays } from '../dialysis.service';
import { listFluidDays } from '../fluid.service';
import { listDoses } from '../medications/dose.service';
import { listActiveMedications } from '../medications/medication.service';
import type { Runtime } from '../runtime';
import { getVitalsTrends, listTargetWeightsIn } from '../vitals/trends.service';
import { getVisitLabs } from './labLines';
import { getPaper, getReportContext, getTransplantData, UPCOMING_APPOINTMENT_COUNT } from './reportSources';

const DAYS_PER_SLICE = 15;
/** The share of the total time that reading takes. Rendering takes the rest. */
const READ_FRACTION = 0.6;

type DailyLogs = Pick<VisitData, 'dialysisDays' | 'fluidDays' | 'readings' | 'doses'>;

function splitRange(range: DateRange): DateRange[] {
  return splitIntoSlices(listDates(range), DAYS_PER_SLICE).map((dates) => ({
    start: dates[0] ?? range.start,
    end: dates.at(-1) ?? range.end,
  }));
}

/** Reads the collections that gain records every day. */
async function readDailyLogs(runtime: Runtime, range: DateRange, task: TaskOptions): Promise<DailyLogs> {
  const slices: DailyLogs[] = [];
  await processSlices(
    splitRange(range),
    (slice) =>
      slices.push({
        dialysisDays: listDialysisDays(runtime, slice),
        fluidDays: listFluidDays(runtime, slice),
        readings: runtime.records.list('vitalReading', toInstantRange(slice)),
        doses: listDoses(runtime, slice),
      }),
    task,
  );
  return {
    dialysisDays: slices.flatMap((slice) => slice.dialysisDays),
    fluidDays: slices.flatMap((slice) => slice.fluidDays),
    readings: slices.flatMap((slice) => slice.readings),
    doses: slices.flatMap((slice) => slice.doses),
  };
}

/** Works in slices, so that a range of years does not block the UI. */
export async function createVisitSummary(
  runtime: Runtime,
  { range, sections }: VisitOptions,
  task: TaskOptions = {},
): Promise<Report> {
  const dailyLogs = await readDailyLogs(runtime, range, createSubtask(task, 0, READ_FRACTION));
  return renderVisitSummary(
    {
      ...getReportContext(runtime),
      ...dailyLogs,
      range,
      sections,
      trends: getVitalsTrends(runtime, range),
      targetWeights: listTargetWeightsIn(runtime, range),
      ...getVisitLabs(runtime, range),
      medications: listActiveMedications(runtime),
      transplant: getTransplantData(runtime),
      transplantEvents: runtime.records.list('transplantEvent', {
        from: range.start,
        to: addCalendarDays(range.end, 1),
      }),
      appointments: listAppointments(runtime, range),
      upcomingAppointments: listUpcomingAppointments(runtime, UPCOMING_APPOINTMENT_COUNT),
    },
    getPaper(runtime),
    createSubtask(task, READ_FRACTION, 1),
  );
}
