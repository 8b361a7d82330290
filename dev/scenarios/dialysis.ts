import type { SessionDraft } from '../../src/domain/dialysis/session';
import { calculateUfMl } from '../../src/domain/dialysis/ultrafiltration';
import { getWeekday, MINUTE_MS, toLocalDate, type CalendarDate } from '../../src/lib/dates';
import { roundToDecimals } from '../../src/lib/formatNumbers';
import type { Scenario } from './scenario';

const EXCHANGES = [
  { time: '07:00', solution: '1.5%', minDrainMl: 1950, maxDrainMl: 2200 },
  { time: '12:00', solution: '1.5%', minDrainMl: 2100, maxDrainMl: 2250 },
  { time: '17:25', solution: '2.5%', minDrainMl: 2200, maxDrainMl: 2400 },
  { time: '21:30', solution: '2.5%', minDrainMl: 2150, maxDrainMl: 2350 },
];

const HEMODIALYSIS_SCHEDULES = {
  homeHd: { weekdays: [0, 1, 2, 4, 5], time: '09:30', durationMin: 165, minGainKg: 0.9, maxGainKg: 1.6 },
  clinicHd: { weekdays: [1, 3, 5], time: '07:15', durationMin: 240, minGainKg: 1.6, maxGainKg: 2.8 },
};

const RINSE_BACK_ML = 300;

function pickStart({ pickNumber }: Scenario, date: CalendarDate, time: string): string {
  return new Date(toLocalDate(date, time).getTime() + pickNumber(0, 25, 5) * MINUTE_MS).toISOString();
}

function createExchanges(scenario: Scenario, date: CalendarDate): SessionDraft[] {
  return EXCHANGES.map(({ time, solution, minDrainMl, maxDrainMl }) => ({
    kind: 'pdManual',
    startAt: pickStart(scenario, date, time),
    solution,
    fillMl: 2000,
    drainMl: scenario.pickNumber(minDrainMl, maxDrainMl, 10),
    effluent: 'clear',
  }));
}

function createCyclerNight(scenario: Scenario, date: CalendarDate): SessionDraft {
  const { pickNumber } = scenario;
  return {
    kind: 'pdCycler',
    startAt: pickStart(scenario, date, '21:50'),
    totalVolumeMl: 10_000,
    cycles: 5,
    durationMin: pickNumber(480, 530, 5),
    initialDrainMl: pickNumber(1250, 1650, 10),
    ufMl: pickNumber(1, 20) === 1 ? pickNumber(-180, -40) : pickNumber(480, 1050),
    effluent: 'clear',
  };
}

function createHemodialysis(
  scenario: Scenario,
  date: CalendarDate,
  kind: 'homeHd' | 'clinicHd',
): SessionDraft[] {
  const { weekdays, time, durationMin, minGainKg, maxGainKg } = HEMODIALYSIS_SCHEDULES[kind];
  if (!weekdays.includes(getWeekday(date))) return [];
  const postWeightKg = scenario.pickNumber(71, 71.6, 0.1);
  const lossKg = scenario.pickNumber(minGainKg, maxGainKg, 0.1);
  return [
    {
      kind,
      startAt: pickStart(scenario, date, time),
      preWeightKg: roundToDecimals(postWeightKg + lossKg, 1),
      postWeightKg,
      durationMin,
      ufMl: Math.round(lossKg * 1000) + RINSE_BACK_ML,
      accessSite: 'fistula',
      notes: scenario.pickNumber(1, 8) === 1 ? 'Leg cramps in the last half hour.' : undefined,
    },
  ];
}

function createSessions(scenario: Scenario, date: CalendarDate): SessionDraft[] {
  if (scenario.modality === 'pdManual') return createExchanges(scenario, date);
  if (scenario.modality === 'pdCycler') return [createCyclerNight(scenario, date)];
  return createHemodialysis(scenario, date, scenario.modality);
}

export function seedDialysis(scenario: Scenario): void {
  const { dates, today, now, isHeavyUse, pickNumber, saveRecord } = scenario;
  for (const date of dates) {
    const isGap = !isHeavyUse && date !== today && pickNumber(1, 40) === 1;
    if (isGap) continue;
    for (const session of createSessions(scenario, date)) {
      const endMs = Date.parse(session.startAt) + (session.durationMin ?? 0) * MINUTE_MS;
      if (endMs <= now.getTime()) saveRecord('dialysisSession', { ...session, ufMl: calculateUfMl(session) });
    }
  }
}
