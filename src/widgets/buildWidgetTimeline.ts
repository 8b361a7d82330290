import type { FluidTotal } from '../domain/fluid/fluid';
import type { WidgetCard, WidgetEntry, WidgetTimeline } from '../domain/widgets/widget';
import { groupBy } from '../lib/collections';
import {
  listDates,
  toCalendarDate,
  toInstantRange,
  toLocalDate,
  type CalendarDate,
  type DateRange,
  type Instant,
} from '../lib/dates';
import type { Measure } from '../lib/measures';
import {
  buildAppointmentCard,
  buildDoseCard,
  buildFluidCard,
  buildOpenAppCard,
  type FluidLogging,
  type WidgetAppointment,
  type WidgetDose,
} from './widgetCards';

export interface WidgetFacts {
  now: Instant;
  /** The days that the timeline covers, starting today. */
  range: DateRange;
  isSetUp: boolean;
  showsDetails: boolean;
  fluidToday: FluidTotal;
  fluidLogging: FluidLogging;
  drinkMeasure: Measure;
  /** Pending doses in time order. A dose leaves the widget at its `missedAt`. */
  doses: readonly (WidgetDose & { missedAt: Instant })[];
  /** In start order. */
  appointments: readonly WidgetAppointment[];
}

function buildFluidCardOn(facts: WidgetFacts, date: CalendarDate): WidgetCard {
  const { fluidToday } = facts;
  const total = date === fluidToday.date ? fluidToday : { date, totalMl: 0, limitMl: fluidToday.limitMl };
  return buildFluidCard(total, facts.drinkMeasure, facts.fluidLogging);
}

/** The entries of one day share `fluidCard`, which is the costliest to format. */
function buildCards(
  facts: WidgetFacts,
  at: Instant,
  fluidCard = buildFluidCardOn(facts, toCalendarDate(at)),
): WidgetEntry['cards'] {
  const { showsDetails } = facts;
  const nextDoseTime = facts.doses.find(({ missedAt }) => missedAt > at)?.scheduledAt;
  const nextDoses = facts.doses.filter(({ scheduledAt }) => scheduledAt === nextDoseTime);
  const nextAppointment = facts.appointments.find(({ endAt }) => endAt > at);
  return {
    FluidToday: fluidCard,
    NextDose: buildDoseCard(nextDoses, at, showsDetails),
    NextAppointment: buildAppointmentCard(nextAppointment, at, showsDetails),
  };
}

function buildOpenAppEntry(facts: WidgetFacts, at: Instant, reason: 'outdated' | 'notSetUp'): WidgetEntry {
  const { FluidToday, NextDose, NextAppointment } = buildCards(facts, at);
  return {
    at,
    cards: {
      FluidToday: buildOpenAppCard(FluidToday, reason),
      NextDose: buildOpenAppCard(NextDose, reason),
      NextAppointment: buildOpenAppCard(NextAppointment, reason),
    },
  };
}

/**
 * Returns an entry for now and for each later moment at which a widget changes: a midnight, a dose time, a
 * dose becoming missed, an appointment ending. The last entry asks the patient to open the app.
 */
export function buildWidgetTimeline(facts: WidgetFacts): WidgetTimeline {
  const { now, range } = facts;
  if (!facts.isSetUp) return [buildOpenAppEntry(facts, now, 'notSetUp')];

  const end = toInstantRange(range).to;
  const changeTimes = new Set([
    ...listDates(range).map((date) => toLocalDate(date).toISOString()),
    ...facts.doses.flatMap(({ scheduledAt, missedAt }) => [scheduledAt, missedAt]),
    ...facts.appointments.map(({ endAt }) => endAt),
  ]);
  const laterTimes = [...changeTimes].filter((time) => time > now && time < end).sort();
  return [
    { at: now, cards: buildCards(facts, now) },
    ...[...groupBy(laterTimes, toCalendarDate)].flatMap(([date, times]) => {
      const fluidCard = buildFluidCardOn(facts, date);
      return times.map((at) => ({ at, cards: buildCards(facts, at, fluidCard) }));
    }),
    buildOpenAppEntry(facts, end, 'outdated'),
  ];
}
