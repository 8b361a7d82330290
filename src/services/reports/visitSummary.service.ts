import { addCalendarDays, toInstantRange } from '../../lib/dates';
import type { Report } from '../../reports/kit/document';
import { renderVisitSummary } from '../../reports/renderVisitSummary';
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

export function createVisitSummary(runtime: Runtime, { range, sections }: VisitOptions): Report {
  const { records } = runtime;
  return renderVisitSummary(
    {
      ...getReportContext(runtime),
      range,
      sections,
      dialysisDays: listDialysisDays(runtime, range),
      fluidDays: listFluidDays(runtime, range),
      readings: records.list('vitalReading', toInstantRange(range)),
      trends: getVitalsTrends(runtime, range),
      targetWeights: listTargetWeightsIn(runtime, range),
      ...getVisitLabs(runtime, range),
      medications: listActiveMedications(runtime),
      doses: listDoses(runtime, range),
      transplant: getTransplantData(runtime),
      transplantEvents: records.list('transplantEvent', {
        from: range.start,
        to: addCalendarDays(range.end, 1),
      }),
      appointments: listAppointments(runtime, range),
      upcomingAppointments: listUpcomingAppointments(runtime, UPCOMING_APPOINTMENT_COUNT),
    },
    getPaper(runtime),
  );
}
