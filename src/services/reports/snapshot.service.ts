import { getRangeEndingOn, toCalendarDate } from '../../lib/dates';
import type { Report } from '../../reports/kit/document';
import { renderSnapshot } from '../../reports/renderSnapshot';
import { listUpcomingAppointments } from '../appointments/appointments.service';
import { listCareContacts } from '../careTeam.service';
import { listRecentDialysisDays } from '../dialysis.service';
import { getFluidToday, listRecentFluidDays } from '../fluid.service';
import { listActiveMedications } from '../medications/medication.service';
import type { Runtime } from '../runtime';
import { getTransplant } from '../transplant/listing.service';
import { getLatestBloodPressure, getLatestWeight } from '../vitals/latest.service';
import { getTargetWeightOn, getVitalsTrends } from '../vitals/trends.service';
import { listLatestLabLines } from './labLines';
import { getPaper, getReportContext, getTransplantData, UPCOMING_APPOINTMENT_COUNT } from './reportSources';

const RECENT_DAY_COUNT = 3;
/** Enough sessions to span `RECENT_DAY_COUNT` days of manual exchanges. */
const RECENT_SESSION_COUNT = 18;
const RECENT_VITALS_DAY_COUNT = 30;

export function createSnapshot(runtime: Runtime): Report {
  const context = getReportContext(runtime);
  const { today } = context;
  const weight = getLatestWeight(runtime);
  return renderSnapshot(
    {
      ...context,
      dialysisDays: listRecentDialysisDays(runtime, RECENT_SESSION_COUNT).slice(0, RECENT_DAY_COUNT),
      fluidDays: listRecentFluidDays(runtime, RECENT_DAY_COUNT),
      fluidToday: getFluidToday(runtime),
      weight,
      targetWeightKg: weight && getTargetWeightOn(runtime, toCalendarDate(weight.takenAt))?.weightKg,
      bloodPressure: getLatestBloodPressure(runtime),
      recentTrends: getVitalsTrends(runtime, getRangeEndingOn(today, RECENT_VITALS_DAY_COUNT)),
      latestLabs: listLatestLabLines(runtime),
      medications: listActiveMedications(runtime),
      appointments: listUpcomingAppointments(runtime, UPCOMING_APPOINTMENT_COUNT),
      transplant: getTransplantData(runtime),
      center: getTransplant(runtime),
      contacts: listCareContacts(runtime),
    },
    getPaper(runtime),
  );
}
