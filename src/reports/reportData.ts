import type { Appointment } from '../domain/appointments/appointment';
import type { CareContact } from '../domain/careTeam/careContact';
import type { DialysisDay } from '../domain/dialysis/ultrafiltration';
import type { FluidTotal } from '../domain/fluid/fluid';
import type { Dose } from '../domain/medications/dose';
import type { Medication } from '../domain/medications/medication';
import type { Measures, Profile } from '../domain/profile/profile';
import type { Draft } from '../domain/record';
import type { TransplantEvent } from '../domain/transplant/event';
import type { ListingChange, ListingStatus } from '../domain/transplant/listing';
import type { PraEntry } from '../domain/transplant/pra';
import type { Transplant } from '../domain/transplant/transplant';
import type { WaitingTime } from '../domain/transplant/waitingTime';
import type { BloodPressure, VitalReading } from '../domain/vitals/reading';
import type { TargetWeight } from '../domain/vitals/targetWeight';
import type { VitalsTrends } from '../domain/vitals/trends';
import type { Weight } from '../domain/vitals/weights';
import type { CalendarDate, DateRange, Instant } from '../lib/dates';
import type { VisitSection } from './visitOptions';

export interface ReportContext {
  profile: Profile;
  measures: Measures;
  today: CalendarDate;
}

/** A lab result in the wording of the Labs screens. */
export interface LabLine {
  name: string;
  date: CalendarDate;
  /** With its unit. */
  value: string;
  range: string | undefined;
  /** "High" or "Low". `undefined` inside the range, and for a test with none. */
  flag: string | undefined;
  note?: string;
}

export interface TransplantData {
  status: ListingStatus;
  currentChange?: ListingChange;
  waitingTime?: WaitingTime;
  /** Newest first. */
  praEntries: readonly PraEntry[];
  /** Expired or due soon. */
  checklistItems: readonly { title: string; validUntil: CalendarDate }[];
  /** Present when an antibody sample is overdue or due soon. */
  sampleDueOn: CalendarDate | undefined;
  pendingTransfusions: readonly TransplantEvent[];
}

export interface SnapshotData extends ReportContext {
  /** Newest first, like `fluidDays`. */
  dialysisDays: readonly DialysisDay[];
  fluidDays: readonly FluidTotal[];
  fluidToday: FluidTotal;
  weight: Weight | undefined;
  /** The target on the day of `weight`. */
  targetWeightKg: number | undefined;
  bloodPressure: (BloodPressure & { takenAt: Instant }) | undefined;
  /** Supplies the latest pulse and temperature. */
  recentTrends: VitalsTrends;
  /** The latest result of each test. */
  latestLabs: readonly LabLine[];
  medications: readonly Medication[];
  appointments: readonly Appointment[];
  transplant: TransplantData;
  center: Draft<Transplant>;
  contacts: readonly CareContact[];
}

/** Lists are ordered oldest first. */
export interface VisitData extends ReportContext {
  range: DateRange;
  sections: readonly VisitSection[];
  dialysisDays: readonly DialysisDay[];
  fluidDays: readonly FluidTotal[];
  readings: readonly VitalReading[];
  trends: VitalsTrends;
  targetWeights: readonly TargetWeight[];
  /** The results in `range`, grouped by test, newest first. */
  labs: readonly LabLine[];
  /** Each test's last result in `range`, or before it for a test with none in it. */
  latestLabs: readonly LabLine[];
  /** Active today. */
  medications: readonly Medication[];
  doses: readonly Dose[];
  transplant: TransplantData;
  transplantEvents: readonly TransplantEvent[];
  appointments: readonly Appointment[];
  upcomingAppointments: readonly Appointment[];
}
